import { groupRows } from '@/src/lib/labels/rows/groupRows';
import { readMeasurements } from '@/src/lib/labels/potency/readMeasurements';
import { createFramedLine, createLines } from '@/test/support/labelLines';

function describeMeasurements(lines) {
  return readMeasurements(groupRows(lines))
    .map(({ analyte, amount, unit, basis }) => `${analyte} ${amount} ${unit ?? ''} ${basis ?? ''}`)
    .map((description) => description.trim())
    .join(', ');
}

const describeTexts = (...texts) => describeMeasurements(createLines(...texts));

test.each([
  ['Total Potential THC', 'thcTotal'],
  ['THC (Total)', 'thcTotal'],
  ['Total THC / THC total', 'thcTotal'],
  ['Total THC (THCA x 0.877 + D9)', 'thcTotal'],
  ['THC-A', 'thcAcid'],
  ['Delta 9 THC', 'thcDelta9'],
  ['A9-THC', 'thcDelta9'],
  ['CBDa', 'cbdAcid'],
  ['Total Terpenoids', 'terpenes'],
  ['THCV', 'other'],
  ['Δ8-THC', 'other'],
  ['Limonene', 'other'],
  ['Total Cannabinoids', 'cannabinoids'],
])('reads %j as %s', (label, expected) => {
  expect(describeTexts(`${label}: 2%`)).toBe(`${expected} 2 percent`);
});

test.each([
  ['.4%', '0.4 percent'],
  ['210 mg/g', '210 mgPerGram'],
  ['ND', '0'],
  ['<LOQ', '0'],
  ['<0.1%', '0 percent'],
  ['19% ± 10%', '19 percent'],
  ['18-24%', 'null percent'],
  ['Not Tested', 'null'],
  ['09%', 'null percent'],
  ['0.196', 'null'],
])('reads the value %j as %s', (value, expected) => {
  expect(describeTexts(`THC: ${value}`)).toBe(`thc ${expected}`);
});

test.each([
  ['labels first', ['THC 20% CBD 1%']],
  ['values first', ['20% THC | 1% CBD']],
  ['no spaces', ['THC:20%CBD:1%']],
  ['parallel lists', ['THC/CBD 20% / 1%']],
  ['values below', ['THC', '20%', 'CBD', '1%']],
  ['values above', ['20%', 'THC', '1%', 'CBD']],
  ['a header row', ['THC CBD', '20% 1%']],
  ['one column after the other', ['THC', 'CBD', '20%', '1%']],
])('pairs a layout with %s', (_layout, texts) => {
  expect(describeTexts(...texts)).toBe('thc 20 percent, cbd 1 percent');
});

test.each([
  [['5mg THC per piece | 50mg THC per bag']],
  [['Per serving: THC 5 mg', 'Per package: THC 50 mg']],
  [['THC per unit 5 mg', 'THC per package 50 mg']],
  [['5mg THC', 'per serving', '50mg THC', 'per package']],
  [['Per serving  Per package', 'THC  5 mg  50 mg']],
  [['Each 0.5 mL dose contains:', 'THC 5 mg', 'Per bottle:', 'THC 50 mg']],
  [['mg/serving', 'mg/package', 'THC', '5', '50']],
])('tells the serving from the package in %j', (texts) => {
  expect(describeTexts(...texts)).toBe('thc 5 mg serving, thc 50 mg package');
});

test('reads the amount per piece after a piece count', () => {
  expect(describeTexts('50mg THC | 10 pieces | 5mg each')).toBe('thc 50 mg, thc 5 mg serving');
});

test('does not apply a serving size to the amount on another row', () => {
  expect(describeTexts('THC 100 mg', 'Serving size: 1 piece')).toBe('thc 100 mg');
});

test.each([
  'High THC, Low CBD 3%',
  '2:1 CBD:THC',
  'Total THC = (THCa * 0.877) + D9-THC',
  'Contains less than 0.3% THC by dry weight basis',
])('reads no measurement in %j', (text) => {
  expect(describeTexts(text)).toBe('');
});

test('does not take the first terpene of a list for the total', () => {
  expect(describeTexts('Terpenes: 0.6% Limonene')).toBe('other 0.6 percent');
});

test('pairs nothing when a list title could own the first value below it', () => {
  expect(describeTexts('Terpenes', '0.8%', 'Myrcene', '0.4%', 'Limonene')).toBe(
    'terpenes null, other null, other null',
  );
});

test('pairs nothing when a column has lost a value', () => {
  expect(describeTexts('THC', 'CBD', '1%')).toBe('thc null, cbd null');
});

test('uses frames to find the header of a value whose neighbor is lost', () => {
  const lines = [
    createFramedLine('THC', 0, 0),
    createFramedLine('CBD', 300, 0),
    createFramedLine('1%', 300, 30),
  ];

  expect(describeMeasurements(lines)).toBe('cbd 1 percent, thc null');
});
