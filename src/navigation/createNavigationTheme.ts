import { DefaultTheme, type Theme } from '@react-navigation/native';

import { PALETTES, type ColorScheme } from '@/src/constants/theme';

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const colors = PALETTES[scheme];
  return {
    dark: scheme === 'dark',
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.foreground,
      border: colors.border,
      notification: colors.danger,
    },
  };
}
