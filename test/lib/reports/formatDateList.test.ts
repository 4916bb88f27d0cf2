import { formatDateList } from '@/src/lib/reports/formatDateList';

test.each([
  [['2027-01-05'], 'Jan 5'],
  [['2027-01-05', '2027-01-07'], 'Jan 5, 7'],
  [['2027-01-05', '2027-01-06'], 'Jan 5–6'],
  [['2027-01-01', '2027-01-03', '2027-01-04', '2027-01-05', '2027-01-09'], 'Jan 1, 3–5, 9'],
  [['2026-12-30', '2026-12-31', '2027-01-01'], 'Dec 30–31; Jan 1'],
  [['2026-01-20', '2027-01-05'], 'Jan 20; Jan 5'],
])('formats %j as "%s"', (dates, expectedText) => {
  expect(formatDateList(dates)).toBe(expectedText);
});
