import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SessionRow } from '@/src/components/sessions/SessionRow';
import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { formatWeekdayDate } from '@/src/lib/dates/formatDates';
import { listTimedEntries, type DayEntries } from '@/src/lib/history/groupEntriesByDate';

import { CheckInRow } from './CheckInRow';
import { CopingRunRow } from './CopingRunRow';
import { DeleteCheckInButton } from './DeleteCheckInButton';

type Props = { date: string; today: string; entries: DayEntries };

export function DayDetails({ date, today, entries }: Props): ReactElement {
  const navigation = useNavigation();
  const { checkIn } = entries;

  return (
    <Section variant="overline" title={formatWeekdayDate(date, today)}>
      <RowGroup>
        <CheckInRow checkIn={checkIn} onPress={() => navigation.navigate('CheckIn', { date })} />
        {listTimedEntries(entries).map((entry) =>
          'toolId' in entry ? (
            <CopingRunRow key={entry.id} copingRun={entry} />
          ) : (
            <SessionRow
              key={entry.id}
              session={entry}
              onPress={() => navigation.navigate('SessionEditor', { sessionId: entry.id })}
            />
          ),
        )}
      </RowGroup>
      <ButtonRow>
        <Button
          label="Log a session"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('SessionEditor', { date })}
        />
        {checkIn && <DeleteCheckInButton checkIn={checkIn} />}
      </ButtonRow>
    </Section>
  );
}
