import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupFields } from '@/src/components/backup/BackupFields';
import { BackupFooter } from '@/src/components/backup/BackupFooter';
import { CsvExportRow } from '@/src/components/backup/CsvExportRow';
import { LastBackupCard } from '@/src/components/backup/LastBackupCard';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { useBackupForm } from '@/src/hooks/useBackupForm';
import { useCheckIns } from '@/src/stores/checkInStore';
import { useSessions } from '@/src/stores/sessionStore';

export function BackupScreen(): ReactElement {
  const navigation = useNavigation();
  const form = useBackupForm();
  const { scrollRef } = form.scroller;
  const checkInCount = useCheckIns().length;
  const sessionCount = useSessions().length;

  return (
    <StackScreen
      title="Back up and export"
      scrollRef={scrollRef}
      footer={<BackupFooter form={form} />}
    >
      <BackupFields form={form}>
        <LastBackupCard />
      </BackupFields>
      <Section title="Restore">
        <RowGroup>
          <ListRow
            title="Restore from a backup"
            subtitle="Adds what this phone is missing"
            leading={<IconTile icon="refresh" />}
            onPress={() => navigation.navigate('Restore')}
          />
        </RowGroup>
      </Section>
      <Section
        title="Spreadsheets"
        description="CSV files for Excel, Numbers or Sheets. They have no password and can’t be restored."
      >
        <RowGroup>
          <CsvExportRow storeName="checkIns" recordCount={checkInCount} />
          <CsvExportRow storeName="sessions" recordCount={sessionCount} />
        </RowGroup>
      </Section>
    </StackScreen>
  );
}
