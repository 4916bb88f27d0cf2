import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

const COLLAPSE_OFFSET = 56;

type CollapsingTitle = {
  isCollapsed: boolean;
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
};

/** Tracks whether a scroll view has moved its large title out of view. */
export function useCollapsingTitle(): CollapsingTitle {
  const [isCollapsed, setIsCollapsed] = useState(false);
  return {
    isCollapsed,
    onScroll: (event) => setIsCollapsed(event.nativeEvent.contentOffset.y > COLLAPSE_OFFSET),
  };
}
