import type { ReactElement, ReactNode } from 'react';
import { type AccessibilityProps, View } from 'react-native';

import type { ColorRole } from '@/src/constants/theme';
import { useIsNarrowWindow } from '@/src/hooks/useIsNarrowWindow';

import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = AccessibilityProps & {
  title: string;
  subtitle?: string;
  titleColor?: ColorRole;
  /** Decorative: it gives its space to enlarged text. */
  leading?: ReactNode;
  /** Shown at the end of the title, and below it when space is short. */
  accessory?: ReactNode;
  /** Defaults to a chevron on a pressable row. Pass null for nothing. */
  trailing?: ReactNode;
  onPress?: () => void;
};

/** At a font scale of 1. In a narrower window `leading` is omitted, so that words do not break. */
const MIN_LEADING_WINDOW_WIDTH = 240;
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
  const isNarrowWindow = useIsNarrowWindow(MIN_LEADING_WINDOW_WIDTH);

  const content = (
    <>
      {!isNarrowWindow && leading}
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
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
