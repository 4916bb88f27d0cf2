import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { OptionTouchable } from './OptionTouchable';
import { Text } from './Text';

type Props = {
  label: string;
  role: 'checkbox' | 'radio' | 'button';
  isSelected?: boolean;
  onPress: () => void;
  /** Defaults to `label`, and must contain it. */
  accessibilityLabel?: string;
};

export function Chip({
  label,
  role,
  isSelected = false,
  onPress,
  accessibilityLabel,
}: Props): ReactElement {
  return (
    <OptionTouchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      isSelected={isSelected}
      onPress={onPress}
      className={`min-h-11 min-w-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-[22px] border px-4 py-2 ${isSelected ? 'border-primary bg-primary-container' : 'border-border bg-surface'}`}
    >
      {isSelected && <Icon name="checkmark" size={16} color="onPrimaryContainer" />}
      <Text
        variant="bodyMedium"
        color={isSelected ? 'onPrimaryContainer' : 'foreground'}
        className="shrink"
      >
        {label}
      </Text>
    </OptionTouchable>
  );
}
