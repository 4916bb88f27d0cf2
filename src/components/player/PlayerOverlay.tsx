import type { ReactElement } from 'react';

export function PlayerOverlay(): ReactElement | null {
  return null;
}
