import { useWindowDimensions } from 'react-native';

/** Returns true if the window is narrower than `minWidth` multiplied by the font scale. */
export function useIsNarrowWindow(minWidth: number): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < minWidth * fontScale;
}
