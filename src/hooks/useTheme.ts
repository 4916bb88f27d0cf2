import { createContext, use } from 'react';

import { PALETTES, type ColorScheme, type Palette } from '@/src/constants/theme';

export const ColorSchemeContext = createContext<ColorScheme>('light');

/** Returns color values for what cannot take a class name: icons, SVG, charts, native controls. */
export function useTheme(): { scheme: ColorScheme; colors: Palette } {
  const scheme = use(ColorSchemeContext);
  return { scheme, colors: PALETTES[scheme] };
}
