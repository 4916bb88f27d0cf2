import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { findSessionToRate } from '@/src/lib/home/findSessionToRate';
import { findLatestSession } from '@/src/lib/sessions/findLatestSession';
import { useToday } from '@/src/stores/clockStore';
import { rateSession, useSessions } from '@/src/stores/sessionStore';
import { showSavedToast } from '@/src/stores/showSavedToast';
import type { Session } from '@/src/types/session';

import { RecentSessionCard } from './RecentSessionCard';

/** The last session, a recent one that awaits its rating, and the ways to log another. */
export function SessionsSummary(): ReactElement {
  const navigation = useNavigation();
  const sessions = useSessions();
  const today = useToday();
  const isFocused = useIsFocused();

  // An answered question stays until Home is left, so that nothing moves under a double tap.
  const [ratedSessionId, setRatedSessionId] = useState<string | null>(null);
  if (!isFocused && ratedSessionId !== null) setRatedSessionId(null);

  const lastSession = findLatestSession(sessions);
  const sessionToRate = findSessionToRate(sessions, today, ratedSessionId);

  function saveRating(session: Session, helped: number): void {
    setRatedSessionId(session.id);
    rateSession(session, helped);
    showSavedToast('Rating saved');
  }

  return (
    <>
      {lastSession && (
        <RecentSessionCard
          title="Last session"
          session={lastSession}
          onRate={sessionToRate === lastSession ? saveRating : undefined}
        />
      )}
      {sessionToRate && sessionToRate !== lastSession && (
        <RecentSessionCard title="Earlier session" session={sessionToRate} onRate={saveRating} />
      )}
      <ButtonRow>
        <Button
          label="Log a session"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('SessionEditor')}
        />
        {lastSession && (
          <Button
            label="Same as last"
            icon="repeat"
            variant="secondary"
            onPress={() =>
              navigation.navigate('SessionEditor', { repeatSessionId: lastSession.id })
            }
          />
        )}
      </ButtonRow>
    </>
  );
}
