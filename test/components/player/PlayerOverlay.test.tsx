import { act, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { PALETTES } from '@/src/constants/theme';
import * as timelineModule from '@/src/lib/coping/timeline';
import { copingRunStore } from '@/src/stores/copingRunStore';
import { openPlayer } from '@/src/stores/playerStore';
import { getButton, getHeading } from '@/test/support/queries';
import { advanceTime, renderApp } from '@/test/support/renderApp';

// Reduced motion is on throughout: these tests also show that no tool depends on its animation.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
test.each([
  ['Slow breathing', null, 2],
  ['Five senses', null, 3],
  ['Box breathing', null, 3],
  ['After a nightmare', null, 3],
  ['Muscle relaxation', 'Tense and release', 8],
  ['Muscle relaxation', 'Release only', 8],
  ['Sleep visualization', 'A still lake', 7],
  ['Sleep visualization', 'Snow at a cabin', 7],
  ['Sleep visualization', 'Rain on a porch', 7],
  ['Urge surfing', null, 5],
])('%s (%s) plays to its end in the stated %i minutes', async (toolName, scriptName, minutes) => {
  const { user } = await renderApp({ path: '/coping' });
  await user.press(getButton(new RegExp(`^${toolName}.* ${minutes} min$`)));
  if (scriptName) await user.press(getButton(new RegExp(`^${scriptName}`)));

  for (let index = 0; index < minutes * 4 - 1; index++) await advanceTime(15_000);
  await advanceTime(14_000);
  expect(screen.getByText('0:01 left')).toBeOnTheScreen();
  await advanceTime(1_000);

  expect(getButton('Keep going')).toBeOnTheScreen();
  expect(copingRunStore.getData()).toMatchObject([{ completed: true }]);
});

describe('guidance', () => {
  test('shows the craving prompt with the opening step', async () => {
    await renderApp();

    await act(async () => openPlayer({ toolId: 'urge-surfing', prompt: 'Drink some water.' }));

    expect(screen.getByText('Drink some water.')).toBeOnTheScreen();
  });

  test('announces the craving prompt', async () => {
    const { services } = await renderApp({ fakeOptions: { screenReader: 'on' } });

    await act(async () => openPlayer({ toolId: 'urge-surfing', prompt: 'Drink some water.' }));

    expect(services.screenReader.announcements.at(-1)).toBe(
      'Drink some water. Your eyes can stay open, and you can stop any time.',
    );
  });

  test('a sleep tool darkens the crisis bar in the light theme', async () => {
    const { user } = await renderApp({ path: '/coping', settings: { theme: 'light' } });

    await user.press(getButton(/^After a nightmare/));

    expect(screen.getByText('Call')).toHaveStyle({ color: PALETTES.dark.danger });
  });

  test('shows today’s date after a nightmare', async () => {
    const { user } = await renderApp({ path: '/coping' });
    await user.press(getButton(/^After a nightmare/));

    await advanceTime(80_000);

    expect(screen.getByText('Sunday, January 10, 2027')).toBeOnTheScreen();
  });

  test('a double tap on Skip this area skips one whole area', async () => {
    const { user } = await renderApp({ path: '/coping' });
    await user.press(getButton(/^Muscle relaxation/));
    await user.press(getButton(/^Tense and release/));
    await advanceTime(50_000);
    expect(getHeading('Hands')).toBeOnTheScreen();

    await user.press(getButton('Skip this area'));
    await user.press(getButton('Skip this area'));

    expect(getHeading('Arms')).toBeOnTheScreen();
  });
});

describe('with 200% text on a small phone', () => {
  const initialWindow = Dimensions.get('window');

  beforeEach(() =>
    Dimensions.set({ window: { ...initialWindow, width: 320, height: 568, fontScale: 2 } }),
  );
  afterAll(() => Dimensions.set({ window: initialWindow }));

  test.each([
    ['/ground', 0],
    ['/breathe', 1],
  ])('%s shows %i animations above its text', async (path, expectedCount) => {
    await renderApp({ path });

    expect(screen.queryAllByRole('progressbar')).toHaveLength(expectedCount);
  });
});

describe('after a render error', () => {
  let spies: jest.SpyInstance[];

  beforeEach(() => {
    spies = [
      jest.spyOn(console, 'error').mockImplementation(() => {}),
      jest.spyOn(timelineModule, 'getCueAt').mockImplementation(() => {
        throw new Error('Render failure');
      }),
    ];
  });
  afterEach(() => spies.forEach((spy) => spy.mockRestore()));

  test('still guides a breath', async () => {
    await renderApp({ path: '/ground' });
    expect(getHeading('Breathe in')).toBeOnTheScreen();

    await advanceTime(4_000);

    expect(getHeading('Breathe out')).toBeOnTheScreen();
  });

  test('can be closed', async () => {
    const { user } = await renderApp({ path: '/ground' });

    await user.press(getButton('Close'));

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
