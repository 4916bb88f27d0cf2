import { colorScheme as nativeColorScheme } from 'nativewind';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';

import type { ColorScheme } from '@/src/constants/theme';
import { useIsSleepToolOpen } from '@/src/stores/playerStore';
import { useSetting } from '@/src/stores/settingsStore';

/**
 * Resolves the theme setting, and applies it to native views such as the keyboard and pickers.
 * The result is dark while a sleep tool is open, so that the crisis bar and status bar dim with it.
 */
export function useAppColorScheme(): ColorScheme {
  const theme = useSetting('theme');
  const isSleepToolOpen = useIsSleepToolOpen();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(() => nativeColorScheme.set(theme), [theme]);

  if (isSleepToolOpen) return 'dark';
  return theme === 'system' ? systemScheme : theme;
}
