import type { ReactElement } from 'react';

import { BackupFields } from '@/src/components/backup/BackupFields';
import { BackupFooter } from '@/src/components/backup/BackupFooter';
import { Notice } from '@/src/components/ui/Notice';
import { useBackupForm } from '@/src/hooks/useBackupForm';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { useCheckIns } from '@/src/stores/checkInStore';
import { useSessions } from '@/src/stores/sessionStore';

import { RecoveryLayout } from './RecoveryLayout';

type Props = { isPartial: boolean; onBack: () => void };

/** Reads only the number of records, since a record may be what caused a render error. */
export function RecoveryBackup({ isPartial, onBack }: Props): ReactElement {
  const form = useBackupForm();
  const { scrollRef } = form.scroller;
  const checkInsLabel = formatCount(useCheckIns().length, 'check-in');
  const sessionsLabel = formatCount(useSessions().length, 'session');

  return (
    <RecoveryLayout
      title="Backup"
      onBack={onBack}
      scrollRef={scrollRef}
      footer={<BackupFooter form={form} />}
    >
      <BackupFields form={form}>
        <Notice
          tone={isPartial ? 'caution' : 'primary'}
          icon={isPartial ? 'warning' : 'archive'}
          title={`${checkInsLabel} and ${sessionsLabel} could be read`}
          message={
            isPartial
              ? 'What couldn’t be read won’t be in this backup, so keep any earlier backup too.'
              : 'The backup holds these and the rest of your journal.'
          }
        />
      </BackupFields>
    </RecoveryLayout>
  );
}
