import { useState } from 'react';

import { deleteAllData } from '@/src/stores/deleteAllData';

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
