import type { ReactElement } from 'react';
import { View } from 'react-native';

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
  return (
    <View className="flex-row items-center gap-3">
      <IconButton
        icon="remove"
        variant="tile"
        label={decreaseLabel}
        isDisabled={!onDecrease}
        onPress={() => onDecrease?.()}
      />
      <Text variant="section" aria-live="polite" className="flex-1 text-center">
        {valueText}
      </Text>
      <IconButton
        icon="add"
        variant="tile"
        label={increaseLabel}
        isDisabled={!onIncrease}
        onPress={() => onIncrease?.()}
      />
    </View>
  );
}
