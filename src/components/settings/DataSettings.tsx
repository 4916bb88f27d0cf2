import type { ReactElement } from 'react';

import { AppLockRow } from '@/src/components/lock/AppLockRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { useLastBackupLabel } from '@/src/hooks/useLastBackupLabel';

import { LinkRow } from './LinkRow';

export function DataSettings(): ReactElement {
  const lastBackupLabel = useLastBackupLabel();

  return (
    <RowGroup>
      <AppLockRow />
      <LinkRow
        title="Back up and export"
        subtitle={lastBackupLabel}
        icon="archive"
        routeName="Backup"
      />
      <LinkRow title="Restore from a backup" icon="refresh" routeName="Restore" />
      <LinkRow title="Delete all data" icon="trash" tone="danger" routeName="DeleteAll" />
    </RowGroup>
  );
}
