import { breakStore, startBreak } from '@/src/stores/breakStore';

test('a second break does not start while one is active', () => {
  startBreak({ goalDays: 7, startDate: '2027-01-10' });

  startBreak({ goalDays: 21, startDate: '2027-01-11' });

  expect(breakStore.getData()).toMatchObject([{ goalDays: 7, status: 'active' }]);
});
