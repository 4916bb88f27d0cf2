import { listEducationCards } from '@/src/lib/breaks/listEducationCards';

test.each([
  [-5, 'Before you start'],
  [0, 'Before you start'],
  [1, 'Day 1'],
  [2, 'Days 2 to 6'],
  [6, 'Days 2 to 6'],
  [7, 'Days 7 to 14'],
  [15, 'Days 15 to 27'],
  [28, 'Day 28 and after'],
  [120, 'Day 28 and after'],
])('on day %i the first card is "%s"', (dayNumber, expectedLabel) => {
  expect(listEducationCards(dayNumber)[0].label).toBe(expectedLabel);
});

test.each([0, 4, 90])('day %i lists each of the 11 cards once', (dayNumber) => {
  const cards = listEducationCards(dayNumber);

  expect(cards).toHaveLength(11);
  expect(new Set(cards).size).toBe(11);
});
