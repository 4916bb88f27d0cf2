import * as fc from 'fast-check';

import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { listSessionItems } from '@/src/lib/sessions/listSessionItems';
import { createSession } from '@/test/support/factories';

test('lists the newest session first and marks the bounds of each day', () => {
  const sessions = [
    createSession({ id: 'evening', startedAt: '2027-01-09T20:00:00-08:00' }),
    createSession({ id: 'today', startedAt: '2027-01-10T08:00:00-08:00' }),
    createSession({ id: 'backdated', startedAt: '2027-01-09T07:00:00-08:00' }),
  ];

  expect(listSessionItems(sessions, null, 10)).toMatchObject([
    { session: { id: 'today' }, isFirstOfDay: true, isLastOfDay: true },
    { session: { id: 'evening' }, isFirstOfDay: true, isLastOfDay: false },
    { session: { id: 'backdated' }, isFirstOfDay: false, isLastOfDay: true },
  ]);
});

test('orders a day by instant when its sessions have different offsets', () => {
  const sessions = [
    createSession({ id: 'later', startedAt: '2027-01-09T10:00:00-08:00' }),
    createSession({ id: 'earlier', startedAt: '2027-01-09T11:00:00-05:00' }),
  ];

  expect(listSessionItems(sessions, null, 10)[0]?.session.id).toBe('later');
});

test('returns only a page of a long journal', () => {
  const sessions = Array.from({ length: 500 }, (_, index) =>
    createSession({ startedAt: `${addDaysToDate('2025-01-01', index)}T08:00:00Z` }),
  );

  expect(listSessionItems(sessions, null, 20)).toHaveLength(20);
});

test('a page is a prefix of the whole list, whatever the storage order', () => {
  const dayOffsetsArbitrary = fc.array(fc.nat(30), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(dayOffsetsArbitrary, fc.integer({ min: 1, max: 20 }), (dayOffsets, minCount) => {
      const sessions = dayOffsets.map((offset) =>
        createSession({ startedAt: `${addDaysToDate('2026-12-01', offset)}T08:00:00Z` }),
      );
      const page = listSessionItems(sessions, null, minCount);

      expect(page.length).toBeGreaterThanOrEqual(Math.min(minCount, sessions.length));
      expect(page).toEqual(listSessionItems(sessions, null, 1000).slice(0, page.length));
    }),
    { seed: 1 },
  );
});
