import type { ReactElement } from 'react';

import { HomeLinks } from '@/src/components/home/HomeLinks';
import { SessionsSummary } from '@/src/components/home/SessionsSummary';
import { TodayCard } from '@/src/components/home/TodayCard';
import { YesterdayCard } from '@/src/components/home/YesterdayCard';
import { TabScreen } from '@/src/components/ui/TabScreen';
import { formatWeekdayDate } from '@/src/lib/dates/formatDates';
import { selectGreeting } from '@/src/lib/home/selectGreeting';
import { useNow, useToday } from '@/src/stores/clockStore';

export function HomeTab(): ReactElement {
  const today = useToday();
  const now = useNow();

  return (
    <TabScreen title={selectGreeting(now.getHours())} caption={formatWeekdayDate(today, today)}>
      <TodayCard />
      <YesterdayCard />
      <SessionsSummary />
      <HomeLinks />
    </TabScreen>
  );
}
