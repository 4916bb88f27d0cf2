import { groupRows } from '@/src/lib/labels/rows/groupRows';
import { createFramedLine, createLines } from '@/test/support/labelLines';

const groupTexts = (lines) => groupRows(lines).map((row) => row.map(({ text }) => text));

test('keeps the order of lines without frames, and splits them at wide gaps', () => {
  expect(groupTexts(createLines('THC  20%', 'CBD'))).toEqual([['THC', '20%'], ['CBD']]);
});

test('orders framed lines by position, whatever their order in the input', () => {
  const lines = [
    createFramedLine('1%', 300, 40),
    createFramedLine('20%', 300, 0),
    createFramedLine('CBD', 0, 40),
    createFramedLine('THC', 0, 0),
  ];

  expect(groupTexts(lines)).toEqual([
    ['THC', '20%'],
    ['CBD', '1%'],
  ]);
});

test.each([0.07, -0.07])('keeps the rows of a photo with slope %f together', (slope) => {
  const expected = [
    ['THCA', '21%'],
    ['CBD', '1%'],
    ['CBG', '2%'],
    ['CBN', '3%'],
  ];
  const lines = expected.flatMap((texts, rowIndex) =>
    texts.map((text, columnIndex) => {
      const [x, y] = [columnIndex * 400, rowIndex * 36];
      return createFramedLine(text, x - slope * y, y + slope * x);
    }),
  );

  expect(groupTexts(lines)).toEqual(expected);
});

test('joins fragments that are one space apart', () => {
  const lines = [createFramedLine('THC', 58, 0), createFramedLine('Total', 0, 0)];

  expect(groupTexts(lines)).toEqual([['Total THC']]);
});

test('ignores the frames of a sideways photo', () => {
  const lines = ['THC 20%', 'CBD 1%'].map((text, index) => ({
    text,
    frame: { x: 100 - index * 30, y: 0, width: 20, height: 90 },
  }));

  expect(groupTexts(lines)).toEqual([['THC 20%'], ['CBD 1%']]);
});
