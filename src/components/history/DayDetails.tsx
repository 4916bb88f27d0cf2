import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SessionRow } from '@/src/components/sessions/SessionRow';
import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { formatWeekdayDate } from '@/src/lib/dates/formatDates';
import type { DayEntries } from '@/src/lib/history/groupEntriesByDate';

import { CheckInRow } from './CheckInRow';
import { CopingRunRow } from './CopingRunRow';
import { DeleteCheckInButton } from './DeleteCheckInButton';

type Props = { date: string; today: string; entries: DayEntries };

export function DayDetails({ date, today, entries }: Props): ReactElement {
  const navigation = useNavigation();
  const { checkIn, sessions, copingRuns } = entries;

  return (
    <Section variant="overline" title={formatWeekdayDate(date, today)}>
      <RowGroup>
        <CheckInRow checkIn={checkIn} onPress={() => navigation.navigate('CheckIn', { date })} />
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            session={session}
            onPress={() => navigation.navigate('SessionEditor', { sessionId: session.id })}
          />
        ))}
        {copingRuns.map((copingRun) => (
          <CopingRunRow key={copingRun.id} copingRun={copingRun} />
        ))}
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
