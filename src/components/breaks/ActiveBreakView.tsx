import type { ReactElement } from 'react';

import { IconButton } from '@/src/components/ui/IconButton';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { SubScreen } from '@/src/components/ui/SubScreen';
import { useHaptics } from '@/src/hooks/useHaptics';
import { formatBreakDay, getDayNumber } from '@/src/lib/breaks/breakProgress';
import type { DayCheck } from '@/src/lib/breaks/breakRules';
import { listEducationCards } from '@/src/lib/breaks/listEducationCards';
import { formatWeekdayDate } from '@/src/lib/dates/formatDates';
import { saveDayCheck } from '@/src/stores/breakStore';
import { useToday } from '@/src/stores/clockStore';
import { openCravingHelp } from '@/src/stores/cravingPromptStore';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { BreakComparisonSection } from './BreakComparisonSection';
import { BreakDaysCard } from './BreakDaysCard';
import { BreakRing } from './BreakRing';
import { EducationSection } from './EducationSection';
import { PastBreaksLink } from './PastBreaksLink';

type Props = {
  activeBreak: ToleranceBreak;
  onComplete: (lastCheckedDate: string) => void;
  onOpenOptions: () => void;
  onOpenHistory: () => void;
};

export function ActiveBreakView({
  activeBreak,
  onComplete,
  onOpenOptions,
  onOpenHistory,
}: Props): ReactElement {
  const today = useToday();
  const playHaptic = useHaptics();
  const { startDate } = activeBreak;
  const hasStarted = startDate <= today;

  function handleDayCheck(dayCheck: DayCheck): void {
    playHaptic('select');
    if (saveDayCheck(activeBreak, dayCheck).status === 'completed') onComplete(dayCheck.date);
  }

  return (
    <SubScreen
      title="Tolerance break"
      action={
        <IconButton icon="ellipsis-horizontal" label="Break options" onPress={onOpenOptions} />
      }
    >
      <BreakRing
        toleranceBreak={activeBreak}
        title={formatBreakDay(startDate, today)}
        caption={hasStarted ? undefined : formatWeekdayDate(startDate, today)}
      />
      <BreakDaysCard activeBreak={activeBreak} today={today} onDayCheck={handleDayCheck} />
      <RowGroup>
        <ListRow
          title="Having a craving?"
          subtitle="Ride it out, one minute at a time"
          leading={<IconTile icon="pulse" tone="caution" />}
          onPress={openCravingHelp}
        />
      </RowGroup>
      <EducationSection
        title="What to expect"
        cards={listEducationCards(getDayNumber(startDate, today))}
      />
      {hasStarted && <BreakComparisonSection toleranceBreak={activeBreak} />}
      <PastBreaksLink onPress={onOpenHistory} />
    </SubScreen>
  );
}
