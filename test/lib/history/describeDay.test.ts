import { describeDay } from '@/src/lib/history/describeDay';
import { EMPTY_DAY } from '@/src/lib/history/groupEntriesByDate';
import {
  createCheckIn,
  createCheckInWithSeverity,
  createSession,
  TODAY,
} from '@/test/support/factories';

const DATE = '2027-01-05';

test.each([
  ['no check-in', {}],
  ['unfinished check-in', { checkIn: createCheckIn({ date: DATE, status: 'draft' }) }],
  ['severity 0 of 16', { checkIn: createCheckInWithSeverity(DATE, 0) }],
  ['no check-in, 2 sessions', { sessions: [createSession(), createSession()] }],
])('describes a day with "%s"', (expected, entries) => {
  expect(describeDay(DATE, { ...EMPTY_DAY, ...entries }, TODAY)).toBe(
    `Tuesday, January 5, ${expected}`,
  );
});
