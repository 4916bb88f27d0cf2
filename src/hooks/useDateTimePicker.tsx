import type { PickerRequest } from '@/src/services/dateTimePicker';
import { showDialog } from '@/src/stores/dialogStore';

import { useServices } from './useServices';

type PickDateTime = (request: PickerRequest & { title: string }) => Promise<Date | null>;

/** Returns a function that asks for a date, a time or both, and resolves to null on cancel. */
export function useDateTimePicker(): PickDateTime {
  const { dateTimePicker } = useServices();

  return async ({ title, ...request }) => {
    if (dateTimePicker.presentation === 'dialog') return dateTimePicker.pickValue(request);

    let value = request.initialValue;
    const actionId = await showDialog({
      title,
      content: <dateTimePicker.Picker {...request} onChange={(nextValue) => (value = nextValue)} />,
      actions: [
        { id: 'done', label: 'Done' },
        { id: 'cancel', label: 'Cancel', variant: 'plain' },
      ],
    });
    return actionId === 'done' ? value : null;
  };
}
