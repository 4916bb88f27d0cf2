import { compareTriggers } from '@/src/lib/insights/compareTriggers';
import { selectRatedDays } from '@/src/lib/insights/selectRecords';
import { listTriggers } from '@/src/lib/triggers/listTriggers';
import { createCheckInWithSeverity } from '@/test/support/factories';

const JANUARY = { startDate: '2027-01-01', endDate: '2027-01-31' };
const TRIGGERS = listTriggers([]);
const CHECK_INS = [
  createCheckInWithSeverity('2026-12-31', 16, { triggerIds: ['crowds'] }),
  createCheckInWithSeverity('2027-01-01', 12, { triggerIds: ['crowds', 'driving'] }),
  createCheckInWithSeverity('2027-01-02', 9, { triggerIds: ['driving'] }),
  createCheckInWithSeverity('2027-01-03', 3),
  createCheckInWithSeverity('2027-01-04', 16, { triggerIds: ['crowds'], status: 'draft' }),
];
const DAYS = selectRatedDays(CHECK_INS, JANUARY);

test('each trigger has the mean severity of the days with and without it, most frequent first', () => {
  expect(compareTriggers(DAYS, TRIGGERS)).toEqual([
    {
      triggerId: 'driving',
      label: 'Driving',
      withTrigger: { meanSeverity: 10.5, dayCount: 2 },
      withoutTrigger: { meanSeverity: 3, dayCount: 1 },
    },
    {
      triggerId: 'crowds',
      label: 'Crowds',
      withTrigger: { meanSeverity: 12, dayCount: 1 },
      withoutTrigger: { meanSeverity: 6, dayCount: 2 },
    },
  ]);
});

test('only the most frequent triggers are returned', () => {
  expect(compareTriggers(DAYS, TRIGGERS, 1)).toMatchObject([{ label: 'Driving' }]);
});

test('an id without a trigger is skipped', () => {
  const checkIn = createCheckInWithSeverity('2027-01-01', 4, { triggerIds: ['unknown'] });

  expect(compareTriggers(selectRatedDays([checkIn], JANUARY), TRIGGERS)).toEqual([]);
});
