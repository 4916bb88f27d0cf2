import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { formatWeekdayDate } from '@/src/lib/dates/formatDates';
import { hasEntryBefore } from '@/src/lib/home/hasEntryBefore';
import { useCheckIn, useCheckIns } from '@/src/stores/checkInStore';
import { useToday } from '@/src/stores/clockStore';
import { useSessions } from '@/src/stores/sessionStore';

/** Offers yesterday's check-in if it is a draft, or is missing from an older journal. */
export function YesterdayCard(): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const yesterday = addDaysToDate(today, -1);
  const checkIn = useCheckIn(yesterday);
  const isJournalOlder = hasEntryBefore(yesterday, useCheckIns(), useSessions());

  const isOffered = checkIn ? checkIn.status === 'draft' : isJournalOlder;
  if (!isOffered) return null;

  return (
    <RowGroup>
      <ListRow
        title={checkIn ? 'Finish yesterday' : 'Add yesterday'}
        subtitle={`Check-in for ${formatWeekdayDate(yesterday, today)}`}
        leading={<IconTile icon="time" tone="caution" />}
        onPress={() => navigation.navigate('CheckIn', { date: yesterday })}
      />
    </RowGroup>
  );
}
