import { resolveTotal } from '@/src/lib/labels/potency/resolveTotal';

test.each([
  ['a printed total wins', { total: 18.6, plain: 1, acid: 20 }, 18.6],
  ['a plain row beside both parts is the total', { plain: 18.6, acid: 20, delta9: 1 }, 18.6],
  ['a plain row near the converted acid is the total', { plain: 18.6, acid: 20 }, 18.6],
  ['a small plain row is the neutral part', { plain: 1, acid: 20 }, 18.54],
  ['the parts are added', { delta9: 1, acid: 20 }, 18.54],
  ['an acid alone is converted', { acid: 20 }, 17.54],
  ['both parts replace an unusable total', { total: null, delta9: 1, acid: 20 }, 18.54],
  ['one part does not replace an unusable total', { total: null, plain: 1 }, null],
  ['an unusable acid leaves no total', { plain: 1, acid: null }, null],
  ['parts that contradict the total leave none', { total: 78.6, delta9: 1, acid: 20 }, null],
  ['no reading leaves no total', {}, null],
])('%s', (_title, readings, expected) => {
  expect(resolveTotal(readings)).toBe(expected);
});
