import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const COMPACT_MAX_HEIGHT = 700;
const COMPACT_MIN_FONT_SCALE = 1.5;
const MIN_ANIMATION_SIZE = 128;
const MAX_ANIMATION_SIZE = 400;
const HORIZONTAL_MARGIN = 80;
/** The height of the crisis bar, header, controls and spacing, and of the text at a scale of 1. */
const RESERVED_HEIGHTS = {
  compact: { fixed: 300, text: 110 },
  regular: { fixed: 340, text: 120 },
};

type PlayerMetrics = {
  animationSize: number;
  isCompact: boolean;
  /** True if a long cue needs the whole height, so that an animation would push it out of view. */
  isFilledByText: boolean;
};

/** Sizes the animation from the window, not from the text, so that it holds still between cues. */
export function usePlayerMetrics(): PlayerMetrics {
  const { width, height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const safeHeight = height - insets.top - insets.bottom;
  const isCompact = safeHeight < COMPACT_MAX_HEIGHT || fontScale >= COMPACT_MIN_FONT_SCALE;
  const { fixed, text } = RESERVED_HEIGHTS[isCompact ? 'compact' : 'regular'];
  const availableHeight = safeHeight - fixed - text * fontScale ** 2;
  const availableSize = Math.min(availableHeight, width - HORIZONTAL_MARGIN, MAX_ANIMATION_SIZE);
  return {
    animationSize: Math.max(availableSize, MIN_ANIMATION_SIZE),
    isCompact,
    isFilledByText: availableHeight <= 0,
  };
}
