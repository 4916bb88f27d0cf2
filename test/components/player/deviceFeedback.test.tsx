import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';

import { getButton, getHeading } from '@/test/support/queries';
import { advanceTime, renderApp } from '@/test/support/renderApp';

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

  test('is off with a screen reader', async () => {
    const { user } = await renderApp({
      fakeOptions: { screenReader: 'on' },
      settings: { spokenGuidanceEnabled: true },
    });

    await user.press(getButton('Breathe Now'));
    await advanceTime(4_000);

    expect(getSpokenTexts()).toEqual([]);
  });

  test('a sleep tool finishes in silence', async () => {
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
  });
});

test('a screen reader announces every cue', async () => {
  const { user, services } = await renderApp({ fakeOptions: { screenReader: 'on' } });

  await user.press(getButton('Breathe Now'));
  await advanceTime(4_000);

  expect(services.screenReader.announcements.slice(-2)).toEqual([
    'Breathe in',
    'Breathe out. Your eyes can stay open. Stop any time you like.',
  ]);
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

test('lets the screen turn off when a tool finishes', async () => {
  await renderApp({ path: '/breathe' });

  await advanceTime(120_000);

  expect(mockWakeLocks.size).toBe(0);
});
