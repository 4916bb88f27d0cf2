import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { DeleteAllButton } from '@/src/components/backup/DeleteAllButton';
import { DeleteAllFields } from '@/src/components/backup/DeleteAllFields';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { useDeleteAllForm } from '@/src/hooks/useDeleteAllForm';
import { useLastBackupLabel } from '@/src/hooks/useLastBackupLabel';

export function DeleteAllScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useDeleteAllForm();
  const { scrollRef } = form.scroller;
  const lastBackupLabel = useLastBackupLabel();

  return (
    <StackScreen
      title="Delete all data"
      scrollRef={scrollRef}
      footer={<DeleteAllButton form={form} />}
    >
      <DeleteAllFields form={form}>
        <RowGroup>
          <ListRow
            title="Make a backup first"
            subtitle={lastBackupLabel}
            leading={<IconTile icon="archive" />}
            onPress={() => navigation.navigate('Backup')}
          />
        </RowGroup>
      </DeleteAllFields>
    </StackScreen>
  );
}
