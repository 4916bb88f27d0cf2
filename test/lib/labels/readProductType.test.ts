import { readProductType } from '@/src/lib/labels/readProductType';
import { createRows } from '@/test/support/labelLines';

test.each([
  ['lndica', 'indica'],
  ['Night Owl (l)', 'indica'],
  ['SATIVA DOMINANT', 'sativa'],
  ['Indica-dominant hybrid', 'hybrid'],
  ['60% Indica / 40% Sativa', 'hybrid'],
  ['Indications: none', null],
  ['Ingredient(s): Cannabis sativa extract', null],
])('reads %j as %s', (text, expected) => {
  expect(readProductType(createRows(text))).toBe(expected);
});
