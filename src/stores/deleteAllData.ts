import { Keyboard } from 'react-native';

import type { Services } from '@/src/services/services';

import { showDialog } from './dialogStore';
import { eraseJournal } from './persistence/journalPersistence';
import { dismissSupportOffer } from './supportOfferStore';
import { showToast } from './toastStore';

/** Reports through a dialog or toast, because erasing the journal unmounts the calling screen. */
export async function deleteAllData(
  services: Services,
  onJournalErased?: () => void,
): Promise<void> {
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
