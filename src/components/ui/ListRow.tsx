import type { ReactElement, ReactNode } from 'react';
import { View, type AccessibilityProps } from 'react-native';

import type { ColorRole } from '@/src/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = AccessibilityProps & {
  title: string;
  subtitle?: string;
  titleColor?: ColorRole;
  leading?: ReactNode;
  /** Shown at the end of the title, and below it when space is short. */
  accessory?: ReactNode;
  /** Defaults to a chevron on a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
};

const ROW_CLASS = 'min-h-14 flex-row items-center gap-3 py-3';

export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  accessory,
  trailing,
  onPress,
  ...accessibilityProps
}: Props): ReactElement {
  const content = (
    <>
      {leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="bodyStrong" color={titleColor} className="max-w-full">
            {title}
          </Text>
          {accessory}
        </View>
        {subtitle ? (
          <Text variant="caption" color="foregroundMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" color="foregroundMuted" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View className={ROW_CLASS}>{content}</View>;

  return (
    <Touchable
      role="button"
      aria-label={subtitle ? `${title}, ${subtitle}` : title}
      onPress={() => onPress()}
      className={ROW_CLASS}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}
