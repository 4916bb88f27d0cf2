import { formatMoodAndSleep, formatSleep, formatTriggers } from '@/src/lib/checkIns/formatAnswers';
import { listTriggers } from '@/src/lib/triggers/listTriggers';
import { EMPTY_ANSWERS } from '@/src/types/checkIn';

test.each([
  [{}, ''],
  [{ sleepHours: 0 }, '0 hours'],
  [{ sleepHours: 1 }, '1 hour'],
  [{ sleepHours: 5.5, sleepQuality: 2, hadNightmares: true }, '5.5 hours · Poor · Nightmares'],
])('formatSleep formats %j as "%s"', (answers, expected) => {
  expect(formatSleep({ ...EMPTY_ANSWERS, ...answers })).toBe(expected);
});

test.each([
  [{}, ''],
  [{ mood: 1, sleepHours: 0 }, 'Mood very low · Slept 0 hours'],
])('formatMoodAndSleep formats %j as "%s"', (answers, expected) => {
  expect(formatMoodAndSleep({ ...EMPTY_ANSWERS, ...answers })).toBe(expected);
});

test.each([
  [{ triggerNote: '  ' }, ''],
  [{ triggerIds: ['unknown', 'crowds'] }, 'Crowds'],
  [{ triggerIds: ['crowds', 'work'], triggerNote: ' Long day ' }, 'Crowds, Work\nLong day'],
])('formatTriggers formats %j as %j', (answers, expected) => {
  expect(formatTriggers({ ...EMPTY_ANSWERS, ...answers }, listTriggers([]))).toBe(expected);
});
