import { selectGreeting } from '@/src/lib/home/selectGreeting';

test.each([
  [3, 'Hello'],
  [5, 'Good morning'],
  [12, 'Good afternoon'],
  [17, 'Good evening'],
])('hour %i is greeted with "%s"', (hour, greeting) => {
  expect(selectGreeting(hour)).toBe(greeting);
});
