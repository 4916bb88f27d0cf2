import type { ReactElement } from 'react';

import type { IconName } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import type { Tone } from '@/src/components/ui/tones';

const MOOD_TILES: Record<number, { icon: IconName; tone: Tone }> = {
  1: { icon: 'rainy', tone: 'info' },
  2: { icon: 'cloudy', tone: 'info' },
  3: { icon: 'partly-sunny', tone: 'neutral' },
  4: { icon: 'sunny-outline', tone: 'primary' },
  5: { icon: 'sunny', tone: 'primary' },
};

export function MoodTile({ mood }: { mood: number | null }): ReactElement {
  const tile = mood === null ? undefined : MOOD_TILES[mood];
  return <IconTile icon="remove" tone="neutral" {...tile} />;
}
