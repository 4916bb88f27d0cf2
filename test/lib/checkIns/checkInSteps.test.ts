import { canAdvanceFromStep, getInitialStepIndex } from '@/src/lib/checkIns/checkInSteps';
import { EMPTY_ANSWERS } from '@/src/types/checkIn';
import { createCheckIn } from '@/test/support/factories';

test.each([
  ['no check-in', 0, undefined],
  ['a draft', 5, createCheckIn({ status: 'draft', step: 5 })],
  ['a draft past an unrated cluster', 1, createCheckIn({ status: 'draft', avoidance: null })],
  ['a complete check-in', 7, createCheckIn({ step: 2 })],
])('%s opens at step index %i', (_, stepIndex, checkIn) => {
  expect(getInitialStepIndex(checkIn)).toBe(stepIndex);
});

test('only the four cluster steps require an answer', () => {
  const stepIndexes = [0, 1, 2, 3, 4, 5, 6, 7];

  expect(stepIndexes.filter((index) => !canAdvanceFromStep(EMPTY_ANSWERS, index))).toEqual([
    0, 1, 2, 3,
  ]);
});

test('a rating of 0 is an answer', () => {
  expect(canAdvanceFromStep({ ...EMPTY_ANSWERS, intrusion: 0 }, 0)).toBe(true);
});
