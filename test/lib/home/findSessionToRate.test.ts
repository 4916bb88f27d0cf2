import { findSessionToRate } from '@/src/lib/home/findSessionToRate';
import { createSession, TODAY } from '@/test/support/factories';

test('returns the latest unrated session', () => {
  const latest = createSession({ helped: null, startedAt: '2027-01-09T22:00:00-08:00' });
  const earlier = createSession({ helped: null, startedAt: '2027-01-09T08:00:00-08:00' });

  expect(findSessionToRate([latest, earlier, createSession()], TODAY, null)).toBe(latest);
});

test.each([
  ['2027-01-08T00:00:00-08:00', true],
  ['2027-01-07T23:59:00-08:00', false],
])('a session started at %s is recent: %s', (startedAt, isRecent) => {
  const session = createSession({ helped: null, startedAt });

  expect(findSessionToRate([session], TODAY, null) === session).toBe(isRecent);
});

test('keeps returning the session that was just rated', () => {
  const session = createSession({ helped: 3 });

  expect(findSessionToRate([session], TODAY, session.id)).toBe(session);
});
