import { act, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import { PALETTES } from '@/src/constants/theme';
import * as timelineModule from '@/src/lib/coping/timeline';
import { copingRunStore } from '@/src/stores/copingRunStore';
import { openPlayer } from '@/src/stores/playerStore';
import { getButton, getHeading, getRadio, queryButton } from '@/test/support/queries';
import { advanceTime, renderApp } from '@/test/support/renderApp';

// Reduced motion is on throughout: these tests also show that no tool depends on its animation.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn(() => Promise.resolve()) }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
}));

const mockWakeLocks = new Set();
jest.mock('expo-keep-awake', () => ({
  useKeepAwake: function useKeepAwake() {
    jest.requireActual('react').useEffect(() => {
      const lock = {};
      mockWakeLocks.add(lock);
      return () => void mockWakeLocks.delete(lock);
    }, []);
  },
}));

beforeEach(() => jest.clearAllMocks());

function getSpokenTexts() {
  return jest.mocked(Speech.speak).mock.calls.map(([text]) => text);
}

async function renderFinishedBreathing() {
  const app = await renderApp({ path: '/breathe' });
  await advanceTime(120_000);
  await advanceTime(1_000);
  return app;
}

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

  test.each([
    [true, [['light'], ['soft']]],
    [false, []],
  ])('with hapticsEnabled %s, a breath plays %j', async (hapticsEnabled, expectedCalls) => {
    const { user } = await renderApp({ settings: { hapticsEnabled } });

    await user.press(getButton('Breathe Now'));
    await advanceTime(4_000);

    expect(jest.mocked(Haptics.impactAsync).mock.calls).toEqual(expectedCalls);
  });

  test('keeps the screen awake only while playing', async () => {
    const { user } = await renderApp({ path: '/breathe' });
    expect(mockWakeLocks.size).toBe(1);

    await user.press(getButton('Pause'));

    expect(mockWakeLocks.size).toBe(0);
  });
});

describe('speech', () => {
  test('is off until it is turned on', async () => {
    await renderApp({ path: '/breathe' });

    await advanceTime(4_000);

    expect(getSpokenTexts()).toEqual([]);
  });

  test('is remembered after a restart', async () => {
    const { user, restartApp } = await renderApp({ path: '/breathe' });
    await user.press(getButton('Turn spoken guidance on'));

    await restartApp('/ground');

    expect(getSpokenTexts()).toEqual(['Breathe in', expect.stringMatching(/^Feel your feet/)]);
  });

  test.each(['Pause', 'Close', 'Skip', 'Turn spoken guidance off'])(
    'stops on %s',
    async (label) => {
      const { user } = await renderApp({
        path: '/ground',
        settings: { spokenGuidanceEnabled: true },
      });
      jest.mocked(Speech.stop).mockClear();

      await user.press(getButton(label));

      expect(Speech.stop).toHaveBeenCalledTimes(1);
    },
  );

  test('gives way to a screen reader, which announces every cue', async () => {
    const { user, services } = await renderApp({
      fakeOptions: { screenReader: 'on' },
      settings: { spokenGuidanceEnabled: true },
    });

    await user.press(getButton('Breathe Now'));
    await advanceTime(4_000);

    expect(services.screenReader.announcements.slice(-2)).toEqual([
      'Breathe in',
      'Breathe out. Your eyes can stay open. Stop any time you like.',
    ]);
    expect(getSpokenTexts()).toEqual([]);
  });

  test('a sleep tool finishes in silence and lets the screen turn off', async () => {
    const { user, services } = await renderApp({
      path: '/coping',
      settings: { spokenGuidanceEnabled: true },
    });
    await user.press(getButton(/^After a nightmare/));
    await advanceTime(160_000);
    jest.mocked(Speech.speak).mockClear();
    services.screenReader.announcements.length = 0;

    await advanceTime(10_000);
    await advanceTime(10_000);

    expect(getHeading('Rest now')).toBeOnTheScreen();
    expect([...getSpokenTexts(), ...services.screenReader.announcements]).toEqual([]);
    expect(mockWakeLocks.size).toBe(0);
  });
});

describe('the last screen', () => {
  test('End logs the run as not completed', async () => {
    const { user } = await renderApp({ path: '/breathe' });
    await advanceTime(30_000);

    await user.press(getButton('End'));
    await user.press(getButton('Done'));

    expect(queryButton('Done')).toBeNull();
    expect(copingRunStore.getData()).toMatchObject([{ completed: false, outcome: null }]);
  });

  test('Keep going continues an ended run from its position', async () => {
    const { user } = await renderApp({ path: '/breathe' });
    await advanceTime(30_000);
    await user.press(getButton('End'));

    await user.press(getButton('Keep going'));

    expect(screen.getByText('1:30 left')).toBeOnTheScreen();
  });

  test('Keep going repeats a finished run, which stays completed', async () => {
    const { user } = await renderFinishedBreathing();

    await user.press(getButton('Keep going'));
    expect(screen.getByText('2:00 left')).toBeOnTheScreen();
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
