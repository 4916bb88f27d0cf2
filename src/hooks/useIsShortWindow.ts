import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Below this height, an illustration pushes a screen's actions out of view. */
const DEFAULT_MIN_HEIGHT = 640;

/** Returns true if the safe area is shorter than `minHeight` multiplied by the font scale. */
export function useIsShortWindow(minHeight = DEFAULT_MIN_HEIGHT): boolean {
  const { height, fontScale } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom < minHeight * fontScale;
}
