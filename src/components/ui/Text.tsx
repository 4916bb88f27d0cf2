import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { ColorRole } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

const VARIANT_CLASSES = {
  display: 'font-bold text-display',
  title: 'font-bold text-title tracking-[-0.5px]',
  heading: 'font-bold text-heading tracking-[-0.3px]',
  section: 'font-semibold text-section',
  body: 'font-regular text-body',
  bodyMedium: 'font-medium text-body',
  bodyStrong: 'font-semibold text-body',
  caption: 'font-regular text-caption',
  captionStrong: 'font-semibold text-caption',
  label: 'font-regular text-label',
  labelStrong: 'font-semibold text-label',
  overline: 'font-semibold text-label uppercase tracking-[0.6px]',
  bar: 'font-semibold text-[12px] leading-[16px]',
  barCaption: 'font-regular text-[12px] leading-[16px]',
};

export type TextVariant = keyof typeof VARIANT_CLASSES;

// Large type needs less enlargement, and the fixed bars must leave room for the content.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.5,
  heading: 1.6,
  bar: 1.2,
  barCaption: 1.2,
};

type Props = TextProps & { variant?: TextVariant; color?: ColorRole };

export function Text({
  variant = 'body',
  color = 'foreground',
  className = '',
  style,
  ...props
}: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...props}
    />
  );
}
