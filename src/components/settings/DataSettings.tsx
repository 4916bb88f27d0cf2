import type { ReactElement } from 'react';

import { AppLockRow } from '@/src/components/lock/AppLockRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { formatFullDate } from '@/src/lib/dates/formatDates';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import { useSetting } from '@/src/stores/settingsStore';

import { LinkRow } from './LinkRow';

export function DataSettings(): ReactElement {
  const lastBackupAt = useSetting('lastBackupAt');

  return (
    <RowGroup>
      <AppLockRow />
      <LinkRow
        title="Back up and export"
        subtitle={
          lastBackupAt
            ? `Last backup ${formatFullDate(getTimestampDate(lastBackupAt))}`
            : 'No backup yet'
        }
        icon="archive"
        routeName="Backup"
      />
      <LinkRow title="Restore from a backup" icon="refresh" routeName="Restore" />
      <LinkRow title="Delete all data" icon="trash" tone="danger" routeName="DeleteAll" />
    </RowGroup>
  );
}
