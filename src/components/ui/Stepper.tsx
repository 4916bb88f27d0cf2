import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useScreenReader';

import { IconButton } from './IconButton';
import { Text } from './Text';

type Props = {
  valueText: string;
  decreaseLabel: string;
  increaseLabel: string;
  /** Omit a handler to disable its button. */
  onDecrease?: () => void;
  onIncrease?: () => void;
};

export function Stepper({
  valueText,
  decreaseLabel,
  increaseLabel,
  onDecrease,
  onIncrease,
}: Props): ReactElement {
  // `aria-live` has no effect on iOS. The initial value would interrupt the screen's announcement.
  const [wasPressed, setWasPressed] = useState(false);
  useAnnouncement(wasPressed ? valueText : null);

  function changeValue(onChange: (() => void) | undefined): void {
    setWasPressed(true);
    onChange?.();
  }

  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="remove"
        variant="tile"
        label={decreaseLabel}
        isDisabled={!onDecrease}
        onPress={() => changeValue(onDecrease)}
      />
      <Text variant="section" className="flex-1 text-center">
        {valueText}
      </Text>
      <IconButton
        icon="add"
        variant="tile"
        label={increaseLabel}
        isDisabled={!onIncrease}
        onPress={() => changeValue(onIncrease)}
      />
    </View>
  );
}
