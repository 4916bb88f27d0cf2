import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { AppLockRow } from '@/src/components/lock/AppLockRow';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { formatFullDate } from '@/src/lib/dates/formatDates';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import { useSetting } from '@/src/stores/settingsStore';

export function DataSettings(): ReactElement {
  const navigation = useNavigation();
  const lastBackupAt = useSetting('lastBackupAt');

  return (
    <RowGroup>
      <AppLockRow />
      <ListRow
        title="Back up and export"
        subtitle={
          lastBackupAt
            ? `Last backup ${formatFullDate(getTimestampDate(lastBackupAt))}`
            : 'No backup yet'
        }
        leading={<IconTile icon="download" />}
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        title="Restore from a backup"
        leading={<IconTile icon="refresh" />}
        onPress={() => navigation.navigate('Restore')}
      />
      <ListRow
        title="Delete all data"
        titleColor="danger"
        leading={<IconTile icon="trash" tone="danger" />}
        onPress={() => navigation.navigate('DeleteAll')}
      />
    </RowGroup>
  );
}
