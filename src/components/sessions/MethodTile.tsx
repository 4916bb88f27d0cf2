import type { ReactElement } from 'react';

import type { IconName } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import type { Tone } from '@/src/components/ui/tones';
import type { Method } from '@/src/types/session';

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
