import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { SubScreen } from '@/src/components/ui/SubScreen';
import { formatCheckedDays } from '@/src/lib/breaks/breakProgress';
import { formatWeekdayDate } from '@/src/lib/dates/formatDates';
import { endBreak, resetBreak } from '@/src/stores/breakStore';
import { useToday } from '@/src/stores/clockStore';
import { showDialog } from '@/src/stores/dialogStore';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

/** Nothing is lost by either action, so the dialog has no destructive styling. */
async function confirmBreakAction(title: string, message: string, label: string): Promise<boolean> {
  const actionId = await showDialog({
    title,
    message,
    actions: [
      { id: 'confirm', label },
      { id: 'cancel', label: 'Keep this break', variant: 'plain' },
    ],
  });
  return actionId === 'confirm';
}

type Props = { activeBreak: ToleranceBreak; onEnd: () => void; onClose: () => void };

export function BreakOptionsView({ activeBreak, onEnd, onClose }: Props): ReactElement {
  const today = useToday();
  const historyNote = `This break moves to Past breaks with ${formatCheckedDays(activeBreak)}.`;

  async function confirmReset(): Promise<void> {
    const message = `${historyNote} A new ${activeBreak.goalDays}-day break starts today.`;
    if (!(await confirmBreakAction('Reset this break?', message, 'Reset break'))) return;
    resetBreak(activeBreak);
    onClose();
  }

  async function confirmEnd(): Promise<void> {
    const message = `${historyNote} You can start another whenever you like.`;
    if (!(await confirmBreakAction('End this break?', message, 'End break'))) return;
    endBreak(activeBreak);
    onEnd();
  }

  return (
    <SubScreen title="Break options" onExit={onClose}>
      <RowGroup>
        <ListRow
          title="Goal"
          subtitle={formatCheckedDays(activeBreak)}
          leading={<IconTile icon="hourglass" />}
        />
        <ListRow
          title="Start date"
          subtitle={formatWeekdayDate(activeBreak.startDate, today)}
          leading={<IconTile icon="calendar" />}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          title="Reset"
          subtitle="Same goal, starting today"
          leading={<IconTile icon="refresh" tone="info" />}
          onPress={() => void confirmReset()}
        />
        <ListRow
          title="End"
          subtitle="Your checked days are kept"
          leading={<IconTile icon="stop" tone="neutral" />}
          onPress={() => void confirmEnd()}
        />
      </RowGroup>
    </SubScreen>
  );
}
