import { screen } from '@testing-library/react-native';

import { copingRunStore } from '@/src/stores/copingRunStore';
import { getButton, getHeading, getRadio } from '@/test/support/queries';
import { advanceTime, renderApp } from '@/test/support/renderApp';

// Without animation frames, two minutes of fake time pass quickly.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

async function renderFinishedBreathing() {
  const app = await renderApp({ path: '/breathe' });
  await advanceTime(120_000);
  await advanceTime(1_000);
  return app;
}

test('End logs the run as not completed', async () => {
  const { user } = await renderApp({ path: '/breathe' });
  await advanceTime(30_000);

  await user.press(getButton('End'));

  expect(copingRunStore.getData()).toMatchObject([{ completed: false, outcome: null }]);
});

test('Done closes the player', async () => {
  const { user } = await renderFinishedBreathing();

  await user.press(getButton('Done'));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('Keep going continues an ended run from its position', async () => {
  const { user } = await renderApp({ path: '/breathe' });
  await advanceTime(30_000);
  await user.press(getButton('End'));

  await user.press(getButton('Keep going'));

  expect(screen.getByText('1:30 left')).toBeOnTheScreen();
});

test('Keep going repeats a finished run', async () => {
  const { user } = await renderFinishedBreathing();

  await user.press(getButton('Keep going'));

  expect(screen.getByText('2:00 left')).toBeOnTheScreen();
});

test('a repeated run stays completed', async () => {
  const { user } = await renderFinishedBreathing();

  await user.press(getButton('Keep going'));
  await user.press(getButton('Close'));

  expect(copingRunStore.getData()).toMatchObject([{ completed: true }]);
});

test('Breathe Now logs a new run once the last one is finished', async () => {
  const { user } = await renderFinishedBreathing();

  await user.press(getButton('Breathe Now'));

  expect(copingRunStore.getData()).toMatchObject([{ completed: true }, { completed: false }]);
});

test.each(['Better', 'Same', 'Worse'])('%s is stored with the run', async (label) => {
  const { user, restartApp } = await renderFinishedBreathing();

  await user.press(getRadio(label));
  await restartApp();

  expect(copingRunStore.getData()).toMatchObject([
    { completed: true, outcome: label.toLowerCase() },
  ]);
});

test('Worse offers another tool', async () => {
  const { user } = await renderFinishedBreathing();
  await user.press(getRadio('Worse'));

  await user.press(getButton('Try five senses'));

  expect(getHeading('Feel your feet')).toBeOnTheScreen();
});

test('Worse offers the crisis line', async () => {
  const { user, services } = await renderFinishedBreathing();
  await user.press(getRadio('Worse'));

  await user.press(getButton('Call 9 8 8, then press 1'));

  expect(services.crisisLinks.requestedUrls).toEqual(['tel:988']);
});
