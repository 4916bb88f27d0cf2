import { CONDITIONS, EFFECTS, SIDE_EFFECTS } from '@/src/constants/content';

const benefitIds = EFFECTS.filter(({ kind }) => kind === 'benefit').map(({ id }) => id);

test('there are 12 conditions', () => {
  expect(CONDITIONS).toHaveLength(12);
});

test.each(CONDITIONS)('$name has 4 to 8 effects', ({ effectIds }) => {
  expect([4, 5, 6, 7, 8]).toContain(effectIds.length);
});

test('each benefit belongs to exactly one condition', () => {
  expect(CONDITIONS.flatMap(({ effectIds }) => effectIds).sort()).toEqual([...benefitIds].sort());
});

test('the side effects include panic, anger and feeling unsafe', () => {
  expect(SIDE_EFFECTS.map(({ label }) => label)).toEqual(
    expect.arrayContaining(['Panic', 'Anger/irritability', 'Felt unsafe']),
  );
});
