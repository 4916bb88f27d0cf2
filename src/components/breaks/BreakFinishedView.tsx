import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { SubScreen } from '@/src/components/ui/SubScreen';
import { formatCheckedDays, hasElapsedDays } from '@/src/lib/breaks/breakProgress';
import { saveDayCheck } from '@/src/stores/breakStore';
import { useToday } from '@/src/stores/clockStore';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { BreakComparisonSection } from './BreakComparisonSection';
import { LowerToleranceNotice } from './LowerToleranceNotice';

type Props = {
  finishedBreak: ToleranceBreak;
  /** The date whose check completed the break. Absent for a break that was ended. */
  lastCheckedDate?: string;
  onClose: () => void;
};

/** Shown once, when a break completes or is ended. */
export function BreakFinishedView({
  finishedBreak,
  lastCheckedDate,
  onClose,
}: Props): ReactElement {
  const today = useToday();
  const isCompleted = finishedBreak.status === 'completed';
  const hasDays = hasElapsedDays(finishedBreak, today);

  function undoCheck(date: string): void {
    saveDayCheck(finishedBreak, { date, isChecked: false });
    onClose();
  }

  return (
    <SubScreen
      title={isCompleted ? 'Break complete' : 'Break ended'}
      exitButton="close"
      onExit={onClose}
      footer={<Button label="Done" onPress={onClose} />}
    >
      <EmptyState
        title={isCompleted ? 'You reached your goal' : 'Saved in Past breaks'}
        message={formatCheckedDays(finishedBreak)}
      />
      {hasDays && <LowerToleranceNotice />}
      {lastCheckedDate !== undefined && (
        <Button
          label="Undo last check"
          icon="arrow-undo"
          variant="plain"
          size="compact"
          onPress={() => undoCheck(lastCheckedDate)}
        />
      )}
      {hasDays && <BreakComparisonSection toleranceBreak={finishedBreak} />}
    </SubScreen>
  );
}
