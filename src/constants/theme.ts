import tokens from './tokens.json';

export type ColorScheme = keyof typeof tokens.colors;
export type Palette = (typeof tokens.colors)['light'];
/** A palette entry that holds one color. The two severity scales hold five each. */
export type ColorRole = Exclude<keyof Palette, 'severity' | 'onSeverity'>;

export const PALETTES: Record<ColorScheme, Palette> = tokens.colors;
export const FONT_FAMILIES = tokens.fontFamily;
export const TYPE_SCALE = tokens.typeScale;
export const TRANSITION_DURATION_MS = 200;
