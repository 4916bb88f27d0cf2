import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { SubScreen } from '@/src/components/ui/SubScreen';
import { formatBreakDates } from '@/src/lib/breaks/breakHistory';
import { formatCheckedDays } from '@/src/lib/breaks/breakProgress';
import { joinDetails } from '@/src/lib/text/joinDetails';
import { useToday } from '@/src/stores/clockStore';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

type Props = {
  pastBreaks: ToleranceBreak[];
  onSelect: (breakId: string) => void;
  onClose: () => void;
};

export function BreakHistoryView({ pastBreaks, onSelect, onClose }: Props): ReactElement {
  const today = useToday();

  return (
    <SubScreen title="Past breaks" onExit={onClose}>
      <RowGroup>
        {pastBreaks.map((pastBreak) => {
          const isCompleted = pastBreak.status === 'completed';
          return (
            <ListRow
              key={pastBreak.id}
              title={formatBreakDates(pastBreak, today)}
              subtitle={joinDetails([
                isCompleted ? 'Completed' : 'Ended',
                formatCheckedDays(pastBreak),
              ])}
              leading={
                isCompleted ? (
                  <IconTile icon="checkmark" />
                ) : (
                  <IconTile icon="hourglass" tone="neutral" />
                )
              }
              onPress={() => onSelect(pastBreak.id)}
            />
          );
        })}
      </RowGroup>
    </SubScreen>
  );
}
