import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { formatElapsedTime, formatFullDate, formatTime } from '@/src/lib/dates/formatDates';
import { getTimestampDate, getTimestampTime } from '@/src/lib/dates/localDate';
import { useNow } from '@/src/stores/clockStore';
import { useSetting } from '@/src/stores/settingsStore';

export function LastBackupCard(): ReactElement {
  const lastBackupAt = useSetting('lastBackupAt');
  const now = useNow();

  return (
    <RowGroup>
      {lastBackupAt === null ? (
        <ListRow
          title="No backup yet"
          subtitle="Your journal is only on this phone. Phone backups don’t include it."
          leading={<IconTile icon="phone-portrait" tone="caution" />}
        />
      ) : (
        <ListRow
          title={`Last backup ${formatElapsedTime(lastBackupAt, now)}`}
          subtitle={`${formatFullDate(getTimestampDate(lastBackupAt))} at ${formatTime(getTimestampTime(lastBackupAt))}`}
          leading={<IconTile icon="archive" />}
        />
      )}
    </RowGroup>
  );
}
