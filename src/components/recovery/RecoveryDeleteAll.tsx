import type { ReactElement } from 'react';

import { DeleteAllButton } from '@/src/components/backup/DeleteAllButton';
import { DeleteAllFields } from '@/src/components/backup/DeleteAllFields';
import { Notice } from '@/src/components/ui/Notice';
import { useDeleteAllForm } from '@/src/hooks/useDeleteAllForm';

import { RecoveryLayout } from './RecoveryLayout';

type Props = { isPartial: boolean; onJournalErased?: () => void; onBack: () => void };

export function RecoveryDeleteAll({ isPartial, onJournalErased, onBack }: Props): ReactElement {
  const form = useDeleteAllForm(onJournalErased);
  const { scrollRef } = form.scroller;

  return (
    <RecoveryLayout
      title="Delete all data"
      onBack={onBack}
      scrollRef={scrollRef}
      footer={<DeleteAllButton form={form} />}
    >
      <DeleteAllFields form={form}>
        {isPartial && (
          <Notice
            tone="caution"
            icon="warning"
            message="This also erases the part that couldn’t be read, which a backup made now leaves out. Restarting or updating Evenkeel may still open it."
          />
        )}
      </DeleteAllFields>
    </RecoveryLayout>
  );
}
