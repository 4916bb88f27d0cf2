import { groupEntriesByDate, listTimedEntries } from '@/src/lib/history/groupEntriesByDate';
import { createCheckIn, createCopingRun, createSession, NOW } from '@/test/support/factories';

const EMPTY_JOURNAL = { checkIns: [], sessions: [], copingRuns: [] };

test('groups the three kinds of entry under their date', () => {
  const [checkIn, session, copingRun] = [createCheckIn(), createSession(), createCopingRun()];
  const journal = { checkIns: [checkIn], sessions: [session], copingRuns: [copingRun] };

  expect([...groupEntriesByDate(journal, '2027-01')]).toEqual([
    ['2027-01-10', { checkIn, sessions: [session], copingRuns: [copingRun] }],
  ]);
});

test('leaves out other months', () => {
  const journal = { ...EMPTY_JOURNAL, checkIns: [createCheckIn()], sessions: [createSession()] };

  expect(groupEntriesByDate(journal, '2026-12').size).toBe(0);
});

test('a session belongs to its local start date, whenever it was logged', () => {
  const sessions = [createSession({ startedAt: '2026-12-31T23:30:00-08:00', createdAt: NOW })];

  const entriesByDate = groupEntriesByDate({ ...EMPTY_JOURNAL, sessions }, '2026-12');

  expect([...entriesByDate.keys()]).toEqual(['2026-12-31']);
});

test('orders a day’s sessions and coping runs together by start time', () => {
  const evening = createSession({ startedAt: '2027-01-09T20:00:00-08:00' });
  const morning = createSession({ startedAt: '2027-01-09T08:00:00-08:00' });
  const noon = createCopingRun({ startedAt: '2027-01-09T12:00:00-08:00' });

  const entries = listTimedEntries({ sessions: [evening, morning], copingRuns: [noon] });

  expect(entries).toEqual([morning, noon, evening]);
});
