import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/ui/IconButton';
import { SubScreen } from '@/src/components/ui/SubScreen';
import { formatBreakDates } from '@/src/lib/breaks/breakHistory';
import { formatCheckedDays } from '@/src/lib/breaks/breakProgress';
import { breakStore } from '@/src/stores/breakStore';
import { useToday } from '@/src/stores/clockStore';
import { confirmDestructiveAction } from '@/src/stores/dialogStore';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { BreakComparisonSection } from './BreakComparisonSection';
import { BreakRing } from './BreakRing';

type Props = { pastBreak: ToleranceBreak; onClose: () => void };

export function PastBreakView({ pastBreak, onClose }: Props): ReactElement {
  const today = useToday();

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: 'Delete this break?',
      message: `The break, with ${formatCheckedDays(pastBreak)}, will be gone for good. Your check-ins and sessions stay.`,
      confirmLabel: 'Delete break',
    });
    if (!isConfirmed) return;
    breakStore.removeRecord(pastBreak);
    onClose();
  }

  return (
    <SubScreen
      title="Past break"
      onExit={onClose}
      action={
        <IconButton
          icon="trash-outline"
          label="Delete this break"
          onPress={() => void confirmDelete()}
        />
      }
    >
      <BreakRing
        toleranceBreak={pastBreak}
        title={pastBreak.status === 'completed' ? 'Completed' : 'Ended'}
        caption={formatBreakDates(pastBreak, today)}
      />
      <BreakComparisonSection toleranceBreak={pastBreak} />
    </SubScreen>
  );
}
