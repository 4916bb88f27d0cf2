import type { ReactElement } from 'react';

export function BreakHomeRow(): ReactElement | null {
  return null;
}
