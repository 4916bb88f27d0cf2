import { cleanLines, normalizePotencyText } from '@/src/lib/labels/normalizeText';
import { createLines } from '@/test/support/labelLines';

test.each([
  ['T0TAL THE', 'total thc'],
  ['Tolal C8D', 'total cbd'],
  ['TH Ca', 'thca'],
  ['Δ9-THC', 'd9-thc'],
  ['Terpènes', 'terpenes'],
  ['1O.l2%', '10.12%'],
  ['17,5 %', '17.5 %'],
  ['17. 52 %', '17.52 %'],
  ['1,000 mg', '1000 mg'],
  ['17.52 96', '17.52%'],
  ['17.5296', '17.52%'],
  ['025%', '0.25%'],
  ['Smg', '5mg'],
  ['30 mI', '30 ml'],
  ['175 mglg', '175 mg/g'],
])('normalizes %j to %j', (text, expected) => {
  expect(normalizePotencyText(text)).toBe(expected);
});

test('drops blank lines and splits at line breaks', () => {
  expect(cleanLines(createLines(' ', 'THC\n20%'))).toEqual(createLines('THC', '20%'));
});

test('unifies dashes and full-width characters, and keeps case and accents', () => {
  expect(cleanLines(createLines('Rosé™ — （H）'))).toEqual(createLines('Rosé - (H)'));
});
