import type { ReactElement } from 'react';

import type { Method } from '@/src/types/session';

import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import type { Tone } from './tones';

const METHOD_TILES: Record<Method, { icon: IconName; tone: Tone }> = {
  'flower-smoke': { icon: 'flame', tone: 'caution' },
  vape: { icon: 'cloud', tone: 'primary' },
  concentrate: { icon: 'diamond', tone: 'caution' },
  edible: { icon: 'cube', tone: 'caution' },
  tincture: { icon: 'water', tone: 'info' },
  topical: { icon: 'hand-left', tone: 'info' },
  other: { icon: 'ellipsis-horizontal', tone: 'neutral' },
};

export function MethodTile({ method }: { method: Method }): ReactElement {
  return <IconTile {...METHOD_TILES[method]} />;
}
