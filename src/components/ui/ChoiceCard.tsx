import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { OptionTouchable } from './OptionTouchable';
import { Text } from './Text';

const REGULAR_CLASS = 'min-h-14 gap-2 px-2.5 py-2.5 min-[360px]:gap-3 min-[360px]:px-3.5';
const DENSE_CLASS = 'gap-1.5 py-1 pl-1 pr-1 min-[360px]:gap-3 min-[360px]:pr-3';

type Props = {
  title: string;
  description?: string;
  leading?: ReactNode;
  /** Reduces the padding, so that more options fit in a short window. */
  isDense?: boolean;
  isSelected: boolean;
  onPress: () => void;
};

/** A full-width radio option. Its parent has the role `radiogroup`. */
export function ChoiceCard({
  title,
  description,
  leading,
  isDense = false,
  isSelected,
  onPress,
}: Props): ReactElement {
  return (
    <OptionTouchable
      aria-label={description ? `${title}, ${description}` : title}
      isSelected={isSelected}
      onPress={onPress}
      className={`flex-row items-center rounded-card border ${isDense ? DENSE_CLASS : REGULAR_CLASS} ${isSelected ? 'border-primary bg-primary-container' : 'border-border bg-surface'}`}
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
        size={isDense ? 20 : 26}
        color={isSelected ? 'primary' : 'outline'}
      />
    </OptionTouchable>
  );
}
