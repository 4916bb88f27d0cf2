import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorRole } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANT_STYLES = {
  primary: { containerClass: 'bg-primary', color: 'onPrimary' },
  secondary: { containerClass: 'bg-primary-container', color: 'onPrimaryContainer' },
  /** For use on a `primary` or tinted background. */
  inverse: { containerClass: 'bg-surface', color: 'primary' },
  danger: { containerClass: 'bg-danger-container', color: 'danger' },
  plain: { containerClass: 'bg-transparent', color: 'primary' },
} satisfies Record<string, { containerClass: string; color: ColorRole }>;

const SIZE_CLASSES = {
  regular: 'min-h-13 rounded-button px-3',
  compact: 'min-h-11 rounded-tile px-3',
  pill: 'min-h-11 rounded-full px-4',
};

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_STYLES;
  size?: keyof typeof SIZE_CLASSES;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Defaults to `label`, and must contain it. */
  accessibilityLabel?: string;
  className?: string;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel,
  className = '',
}: Props): ReactElement {
  const { colors } = useTheme();
  const { containerClass, color } = isDisabled
    ? { containerClass: 'bg-surface-muted', color: 'foregroundMuted' as const }
    : VARIANT_STYLES[variant];

  return (
    <Touchable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 py-2 ${SIZE_CLASSES[size]} ${containerClass} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} color={color} />}
      <Text variant="bodyStrong" color={color} className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}
