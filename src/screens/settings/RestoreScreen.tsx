import { useState, type ReactElement } from 'react';

import { RestoreFileStep } from '@/src/components/backup/RestoreFileStep';
import { RestorePasswordStep } from '@/src/components/backup/RestorePasswordStep';
import { RestorePreviewStep } from '@/src/components/backup/RestorePreviewStep';
import { RestoreResultStep, type RestoreOutcome } from '@/src/components/backup/RestoreResultStep';
import type { ParseResult } from '@/src/lib/backup/parseBackup';
import { previewRestore, type RestorePreview } from '@/src/lib/backup/previewRestore';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import type { Backup, EncryptedBackup, RestoreError } from '@/src/types/backup';

type Step =
  | { name: 'file'; error: RestoreError | null }
  | { name: 'password'; encryptedBackup: EncryptedBackup }
  | { name: 'preview'; backup: Backup; preview: RestorePreview }
  | { name: 'result'; outcome: RestoreOutcome };

function getNextStep(result: ParseResult): Step {
  switch (result.status) {
    case 'failed':
      return { name: 'file', error: result.error };
    case 'encrypted':
      return { name: 'password', encryptedBackup: result.encryptedBackup };
    case 'valid':
      return {
        name: 'preview',
        backup: result.backup,
        preview: previewRestore(getJournal(), result.backup.journal),
      };
  }
}

/** Also mounted during onboarding, where going back is the only possible navigation. */
export function RestoreScreen(): ReactElement {
  const [step, setStep] = useState<Step>({ name: 'file', error: null });
  const handleResult = (result: ParseResult): void => setStep(getNextStep(result));

  switch (step.name) {
    case 'file':
      return <RestoreFileStep error={step.error} onResult={handleResult} />;
    case 'password':
      return <RestorePasswordStep encryptedBackup={step.encryptedBackup} onResult={handleResult} />;
    case 'preview':
      return (
        <RestorePreviewStep
          backup={step.backup}
          preview={step.preview}
          onRestored={(outcome) => setStep({ name: 'result', outcome })}
        />
      );
    case 'result':
      return <RestoreResultStep outcome={step.outcome} />;
  }
}
