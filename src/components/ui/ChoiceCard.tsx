import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { OptionTouchable } from './OptionTouchable';
import { Text } from './Text';

type Props = {
  title: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

/** A full-width radio option. Its parent has the role `radiogroup`. */
export function ChoiceCard({
  title,
  description,
  leading,
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <OptionTouchable
      aria-label={description ? `${title}, ${description}` : title}
      isSelected={isSelected}
      onPress={onPress}
      className={`min-h-14 flex-row items-center gap-2 rounded-card border px-2.5 py-2.5 min-[360px]:gap-3 min-[360px]:px-3.5 ${isSelected ? 'border-primary bg-primary-container' : 'border-border bg-surface'}`}
    >
      {leading}
      <View className="flex-1">
        <Text variant="bodyStrong" color={isSelected ? 'onPrimaryContainer' : 'foreground'}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="foregroundMuted">
            {description}
          </Text>
        ) : null}
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        size={26}
        color={isSelected ? 'primary' : 'outline'}
      />
    </OptionTouchable>
  );
}
