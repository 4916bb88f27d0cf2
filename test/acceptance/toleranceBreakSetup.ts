import { createBreak } from '@/test/support/factories';
import { renderApp } from '@/test/support/renderApp';

export const DAY_FOUR_BREAK = createBreak({ startDate: '2027-01-07', checkedDays: ['2027-01-07'] });

export function renderBreaks(...breaks) {
  return renderApp({ path: '/break', journal: { breaks } });
}
