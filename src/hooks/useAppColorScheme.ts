import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { ColorScheme } from '@/src/constants/theme';
import { useSetting } from '@/src/stores/settingsStore';

/** Resolves the theme setting, and applies it to native views such as the keyboard and pickers. */
export function useAppColorScheme(): ColorScheme {
  const theme = useSetting('theme');
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => nativeColorScheme.set(theme), [theme]);

  return theme === 'system' ? systemScheme : theme;
}
