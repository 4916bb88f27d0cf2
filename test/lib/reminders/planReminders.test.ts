import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';

import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { planReminders } from '@/src/lib/reminders/planReminders';

const REMINDER = { isEnabled: true, time: '20:00', isCheckInComplete: false };
const COMPLETED_REMINDER = { ...REMINDER, isCheckInComplete: true };

/** Returns the moment at which the system would fire `trigger` on `day`, or null. */
function getFireTime(trigger, day) {
  if (trigger.type === 'date') {
    return trigger.date.toDateString() === day.toDateString() ? trigger.date : null;
  }
  if (trigger.type === 'weekly' && trigger.weekday !== Number(format(day, 'e'))) return null;
  return new Date(day.getFullYear(), day.getMonth(), day.getDate(), trigger.hour, trigger.minute);
}

/** Lists the local times that fire in the `dayCount` days from `timestamp`, with no new launch. */
function listFireTimes(reminder, timestamp, dayCount = 60) {
  const now = new Date(timestamp);
  const triggers = planReminders(reminder, now);
  return Array.from({ length: dayCount }, (_, index) => addDays(now, index))
    .flatMap((day) => triggers.map((trigger) => getFireTime(trigger, day)))
    .filter((moment) => moment !== null && moment > now)
    .map((moment) => format(moment, 'yyyy-MM-dd HH:mm'));
}

function listDailyTimes(firstDate, dayCount, time = '20:00') {
  return Array.from(
    { length: dayCount },
    (_, index) => `${addDaysToDate(firstDate, index)} ${time}`,
  );
}

// In 2027, US daylight saving time starts on March 14 and ends on November 7.
describe.each([
  ['the start of DST, from a Sunday', '2027-02-14', '2027-02-15'],
  ['the start of DST, from a Saturday', '2027-03-13', '2027-03-14'],
  ['the start of DST, from that day', '2027-03-14', '2027-03-15'],
  ['the end of DST, from a Wednesday', '2027-10-13', '2027-10-14'],
  ['the end of DST, from that day', '2027-11-07', '2027-11-08'],
])('over 60 days across %s', (_period, today, tomorrow) => {
  test('fires every day from today while the check-in is open', () => {
    expect(listFireTimes(REMINDER, `${today}T09:00`)).toEqual(listDailyTimes(today, 60));
  });

  test('skips only today once the check-in is complete', () => {
    expect(listFireTimes(COMPLETED_REMINDER, `${today}T09:00`)).toEqual(
      listDailyTimes(tomorrow, 59),
    );
  });

  test('fires every day from tomorrow after a check-in later than the reminder', () => {
    expect(listFireTimes(COMPLETED_REMINDER, `${today}T23:30`)).toEqual(
      listDailyTimes(tomorrow, 59),
    );
  });
});

test('a time that DST removes fires an hour later on that day', () => {
  const reminder = { ...COMPLETED_REMINDER, time: '02:30' };

  expect(listFireTimes(reminder, '2027-03-07T01:00', 9).slice(-3)).toEqual([
    '2027-03-13 02:30',
    '2027-03-14 03:30',
    '2027-03-15 02:30',
  ]);
});

test('misses no day in 26 weeks without a launch', () => {
  expect(listFireTimes(COMPLETED_REMINDER, '2027-01-10T09:00', 183)).toEqual(
    listDailyTimes('2027-01-11', 182),
  );
});

test('still fires on six days of the week after a year without a launch', () => {
  const fireTimes = listFireTimes(COMPLETED_REMINDER, '2027-01-10T09:00', 372);

  expect(fireTimes.filter((time) => time >= '2028-01-10')).toEqual(listDailyTimes('2028-01-10', 6));
});

test('uses 32 of the 64 triggers that iOS allows', () => {
  expect(planReminders(COMPLETED_REMINDER, new Date('2027-01-10T09:00'))).toHaveLength(32);
});

test('uses one daily trigger when there is nothing left to skip', () => {
  expect(planReminders(COMPLETED_REMINDER, new Date('2027-01-10T20:00'))).toEqual([
    { type: 'daily', hour: 20, minute: 0 },
  ]);
});

test('plans nothing while the reminder is off', () => {
  expect(planReminders({ ...REMINDER, isEnabled: false }, new Date('2027-01-10T09:00'))).toEqual(
    [],
  );
});
