import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { listPastBreaks } from '@/src/lib/breaks/breakHistory';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { useBreaks } from '@/src/stores/breakStore';

/** Renders nothing until there is a past break. */
export function PastBreaksLink({ onPress }: { onPress: () => void }): ReactElement | null {
  const breakCount = listPastBreaks(useBreaks()).length;
  if (breakCount === 0) return null;

  return (
    <RowGroup>
      <ListRow
        title="Past breaks"
        subtitle={formatCount(breakCount, 'break')}
        leading={<IconTile icon="time" tone="info" />}
        onPress={onPress}
      />
    </RowGroup>
  );
}
