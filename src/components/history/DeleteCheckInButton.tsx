import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { formatFullDate } from '@/src/lib/dates/formatDates';
import { checkInStore } from '@/src/stores/checkInStore';
import { confirmDestructiveAction } from '@/src/stores/dialogStore';
import { showSavedToast } from '@/src/stores/showSavedToast';
import type { CheckIn } from '@/src/types/checkIn';

export function DeleteCheckInButton({ checkIn }: { checkIn: CheckIn }): ReactElement {
  async function deleteCheckIn(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Delete this check-in?',
      message: `Your ratings, mood, sleep and triggers for ${formatFullDate(checkIn.date)} will be gone for good. That day’s sessions stay.`,
      confirmLabel: 'Delete check-in',
    });
    if (!isConfirmed) return;
    checkInStore.removeRecord(checkIn);
    showSavedToast('Check-in deleted');
  }

  return <Button label="Delete check-in" variant="danger" onPress={() => void deleteCheckIn()} />;
}
