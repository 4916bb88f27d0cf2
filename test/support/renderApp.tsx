import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AppState, BackHandler, Linking, type AppStateStatus } from 'react-native';

import { createFakeServices, type FakeServices } from '@/dev/fakes/createFakeServices';
import type { FakeOptions } from '@/dev/fakes/fakeOptions';
import { serializeJournal } from '@/dev/scenarios/serializeJournal';
import { App } from '@/src/App';
import { DOUBLE_TAP_WINDOW_MS } from '@/src/constants/time';
import { closeJournal } from '@/src/stores/persistence/journalPersistence';
import type { Journal } from '@/src/types/journal';
import { DEFAULT_SETTINGS, type Settings } from '@/src/types/settings';

import { isGuarded } from './doubleTapGuards';
import { NOW } from './factories';
import { resetMemoryStores } from './zustandMock';

type RenderOptions = {
  /** The link that launches the app. */
  path?: string;
  /** Stored records. The journal is onboarded unless `settings` says otherwise. */
  journal?: Partial<Omit<Journal, 'settings'>>;
  settings?: Partial<Settings>;
  fakeOptions?: FakeOptions;
  /** Runs before launch, to arrange the fakes. */
  arrange?: (services: FakeServices) => void;
  now?: string;
};

const appStateListeners = new Set<(status: AppStateStatus) => void>();
const urlListeners = new Set<(event: { url: string }) => void>();
const backListeners = new Set<() => boolean | null | undefined>();

function mockListeners<Listener>(emitter: object, listeners: Set<Listener>, eventName: string) {
  listeners.clear();
  Object.assign(emitter, {
    addEventListener(name: string, listener: Listener) {
      if (name === eventName) listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  });
}

async function launchApp(services: FakeServices, path?: string) {
  closeJournal();
  resetMemoryStores();
  mockListeners(AppState, appStateListeners, 'change');
  mockListeners(Linking, urlListeners, 'url');
  mockListeners(BackHandler, backListeners, 'hardwareBackPress');
  Object.assign(AppState, { currentState: 'active' });
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(path ? `evenkeel:/${path}` : null);

  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(0);
}

function createUser() {
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return {
    ...user,
    /** A deliberate tap, which waits for any double-tap guard to end. */
    async press(element) {
      if (isGuarded(element)) await advanceTime(DOUBLE_TAP_WINDOW_MS);
      if (isGuarded(element)) throw new Error('The element is guarded after DOUBLE_TAP_WINDOW_MS');
      await user.press(element);
    },
    /** The second tap of a double tap, which a double-tap guard intercepts. */
    async pressWithoutWaiting(element) {
      if (!isGuarded(element)) await user.press(element);
    },
  };
}

/** Launches the whole app on fake services and fake timers, and waits until the journal is open. */
export async function renderApp(options: RenderOptions = {}) {
  const { path, journal, settings, fakeOptions, arrange, now = NOW } = options;
  jest.useFakeTimers({ now: new Date(now) });
  const services = createFakeServices(
    { crisis: 'opened', ...fakeOptions },
    serializeJournal({
      ...journal,
      settings: { ...DEFAULT_SETTINGS, onboarded: true, ...settings },
    }),
  );
  arrange?.(services);
  await launchApp(services, path);

  return {
    services,
    user: createUser(),
    /** Simulates a force-quit and a launch: only what reached storage survives. */
    async restartApp(restartPath?: string) {
      screen.unmount();
      await launchApp(services, restartPath);
    },
  };
}

/** Runs the timers of the next `durationMs`, and the promises and renders that follow from them. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(status: AppStateStatus) {
  Object.assign(AppState, { currentState: status });
  await act(async () => [...appStateListeners].forEach((listener) => listener(status)));
}

/** Suspends the app, with no timer running, and returns to it at `timestamp`. */
export async function suspendAppUntil(timestamp: string) {
  await setAppState('background');
  jest.setSystemTime(new Date(timestamp));
  await setAppState('active');
}

export async function openLink(path: string) {
  await act(async () => urlListeners.forEach((listener) => listener({ url: `evenkeel:/${path}` })));
}

/** Returns true if the app handled the press. Listeners exist on the Android preset only. */
export async function pressAndroidBack() {
  return act(async () => [...backListeners].reverse().some((listener) => listener()));
}
