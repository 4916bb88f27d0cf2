import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SessionRow } from '@/src/components/sessions/SessionRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { formatRelativeDate } from '@/src/lib/dates/formatDates';
import { countSideEffects, isPrioritySideEffect } from '@/src/lib/whatHelps/computeWhatHelps';
import { useToday } from '@/src/stores/clockStore';
import type { Session } from '@/src/types/session';

import { SideEffectBadges } from './SideEffectBadges';

type Props = { date: string; sessions: Session[]; onOpen: (session: Session) => void };

/** The sessions of one day. Its badges show on which days panic, anger or felt unsafe occurred. */
export function DayListItem({ date, sessions, onOpen }: Props): ReactElement {
  const today = useToday();
  return (
    <View className="pt-3">
      <Section title={formatRelativeDate(date, today)} variant="overline">
        <SideEffectBadges sideEffects={countSideEffects(sessions).filter(isPrioritySideEffect)} />
        <RowGroup>
          {sessions.map((session) => (
            <SessionRow key={session.id} session={session} onPress={() => onOpen(session)} />
          ))}
        </RowGroup>
      </Section>
    </View>
  );
}
