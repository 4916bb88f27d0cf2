import { hasEntryBefore } from '@/src/lib/home/hasEntryBefore';
import { createCheckIn, createSession } from '@/test/support/factories';

const DATE = '2027-01-09';

test('an earlier check-in counts', () => {
  expect(hasEntryBefore(DATE, [createCheckIn({ date: '2027-01-08' })], [])).toBe(true);
});

test('an earlier session counts by its local date', () => {
  const session = createSession({ startedAt: '2027-01-08T23:30:00-08:00' });

  expect(hasEntryBefore(DATE, [], [session])).toBe(true);
});

test('entries on the date itself do not count', () => {
  const session = createSession({ startedAt: `${DATE}T00:00:00-08:00` });

  expect(hasEntryBefore(DATE, [createCheckIn({ date: DATE })], [session])).toBe(false);
});
