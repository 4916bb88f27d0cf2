import type { ComponentProps, ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { IconTile } from '@/src/components/ui/IconTile';

/** At a font scale of 1. In a narrower window, words break between the tile and a switch. */
const MIN_WINDOW_WIDTH = 240;

/** A row's decorative tile, which gives its space to enlarged text. */
export function RowIcon(props: ComponentProps<typeof IconTile>): ReactElement | null {
  const { width, fontScale } = useWindowDimensions();
  return width >= MIN_WINDOW_WIDTH * fontScale ? <IconTile {...props} /> : null;
}
