import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { Services } from '@/src/services/services';
import { showDialog } from '@/src/stores/dialogStore';
import { eraseJournal } from '@/src/stores/persistence/journalPersistence';
import { dismissSupportOffer } from '@/src/stores/supportOfferStore';
import { showToast } from '@/src/stores/toastStore';

import { useExclusiveTask } from './useExclusiveTask';
import { useScrollToField } from './useScrollToField';
import { useServices } from './useServices';

export const CONFIRMATION_WORD = 'DELETE';

export type DeleteAllForm = {
  confirmation: string;
  error: string | null;
  isBusy: boolean;
  setConfirmation: (confirmation: string) => void;
  submitForm: () => void;
  scroller: ReturnType<typeof useScrollToField<'confirmation'>>;
};

/** `onJournalErased` runs once storage is empty, even if another part of the deletion fails. */
export function useDeleteAllForm(onJournalErased?: () => void): DeleteAllForm {
  const services = useServices();
  const { isRunning, startTask } = useExclusiveTask(() => deleteAllData(services, onJournalErased));
  const [confirmation, setConfirmation] = useState('');
  const [error, setError] = useState<string | null>(null);
  const scroller = useScrollToField<'confirmation'>();

  return {
    confirmation,
    error,
    isBusy: isRunning,
    scroller,
    setConfirmation(newConfirmation) {
      setConfirmation(newConfirmation);
      setError(null);
    },
    submitForm() {
      if (confirmation.trim().toUpperCase() === CONFIRMATION_WORD) return startTask();
      setError(`Nothing was deleted. Type the word ${CONFIRMATION_WORD} first.`);
      scroller.scrollToField('confirmation');
    },
  };
}

/** Reports through a dialog or toast, because erasing the journal unmounts the calling screen. */
async function deleteAllData(services: Services, onJournalErased?: () => void): Promise<void> {
  Keyboard.dismiss();
  dismissSupportOffer();
  const isJournalErased = await eraseJournal();
  if (isJournalErased) onJournalErased?.();

  const remainingLabels = await clearDeviceData(services);
  if (!isJournalErased) remainingLabels.unshift('part of your journal');
  if (remainingLabels.length === 0) return showToast('Everything was deleted from this phone.');

  const actionId = await showDialog({
    title: 'Not everything was deleted',
    message: `Still on this phone: ${remainingLabels.join(', ')}. If trying again doesn’t work, uninstall Evenkeel to remove the rest.`,
    actions: [
      { id: 'retry', label: 'Try again', variant: 'danger' },
      { id: 'close', label: 'Close', variant: 'plain' },
    ],
  });
  if (actionId === 'retry') await deleteAllData(services, onJournalErased);
}

/** Runs every step, whichever fail, and returns the user-facing labels of what remains. */
async function clearDeviceData(services: Services): Promise<string[]> {
  const steps: [label: string, clearData: () => Promise<void> | void][] = [
    ['reminders', () => services.notifications.clearAll()],
    ['copies of files you shared', () => services.fileSharing.removeExports(0)],
    ['unfinished PDFs', () => services.pdfPrinter.clearCache()],
    ['label photos', () => services.photos.clearCache()],
  ];
  const remainingLabels: string[] = [];
  for (const [label, clearData] of steps) {
    try {
      await clearData();
    } catch {
      remainingLabels.push(label);
    }
  }
  return remainingLabels;
}
