import type { ReactElement } from 'react';

import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { SubScreen } from '@/src/components/ui/SubScreen';
import { useHaptics } from '@/src/hooks/useHaptics';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { formatBreakDay, getDayNumber } from '@/src/lib/breaks/breakProgress';
import { isDayCheckable, type DayCheck } from '@/src/lib/breaks/breakRules';
import { listEducationCards } from '@/src/lib/breaks/listEducationCards';
import { formatWeekdayDate } from '@/src/lib/dates/formatDates';
import { saveDayCheck } from '@/src/stores/breakStore';
import { useToday } from '@/src/stores/clockStore';
import { openCravingHelp } from '@/src/stores/cravingPromptStore';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { BreakComparisonSection } from './BreakComparisonSection';
import { BreakRing } from './BreakRing';
import { BreakWeekPager } from './BreakWeekPager';
import { EducationSection } from './EducationSection';
import { PastBreaksLink } from './PastBreaksLink';
import { TodayCheckButton } from './TodayCheckButton';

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
  // In a short window the end of the card is out of view, so its button moves to the footer.
  const isShortWindow = useIsShortWindow();
  const { startDate } = activeBreak;
  const hasStarted = startDate <= today;

  function handleDayCheck(dayCheck: DayCheck): void {
    playHaptic('select');
    if (saveDayCheck(activeBreak, dayCheck).status === 'completed') onComplete(dayCheck.date);
  }

  const isTodayChecked = activeBreak.checkedDays.includes(today);
  const checkButton = (isTodayChecked || isDayCheckable(activeBreak, today, today)) && (
    <TodayCheckButton
      isChecked={isTodayChecked}
      onCheck={() => handleDayCheck({ date: today, isChecked: true })}
    />
  );

  return (
    <SubScreen
      title="Tolerance break"
      action={
        <IconButton icon="ellipsis-horizontal" label="Break options" onPress={onOpenOptions} />
      }
      footer={isShortWindow && checkButton}
    >
      <BreakRing
        toleranceBreak={activeBreak}
        title={formatBreakDay(startDate, today)}
        caption={hasStarted ? undefined : formatWeekdayDate(startDate, today)}
      />
      <Card>
        {/* The key returns the pager to the current week when the date changes. */}
        <BreakWeekPager
          key={today}
          activeBreak={activeBreak}
          today={today}
          onDayCheck={handleDayCheck}
        />
        {!isShortWindow && checkButton}
      </Card>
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
