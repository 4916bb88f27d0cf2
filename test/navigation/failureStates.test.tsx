import { act, screen } from '@testing-library/react-native';

import { showDialog } from '@/src/stores/dialogStore';
import { sessionStore } from '@/src/stores/sessionStore';
import { createSession } from '@/test/support/factories';
import { getButton } from '@/test/support/queries';
import { advanceTime, renderApp, setAppState } from '@/test/support/renderApp';

const WRITE_FAILURE_NOTICE = 'Some changes aren’t saved yet';

jest.mock('@/src/screens/modals/HistoryScreen', () => ({
  HistoryScreen() {
    throw new Error('Injected render error');
  },
}));

function renderAfterRenderError() {
  // React reports an error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  return renderApp({ path: '/history' });
}

function FailingContent() {
  throw new Error('Injected render error');
}

async function renderAfterDialogError() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const app = await renderApp();
  await act(async () => void showDialog({ title: '', content: <FailingContent />, actions: [] }));
  return app;
}

const FAILURE_STATES = [
  [
    'while the journal is loading',
    () =>
      renderApp({ arrange: ({ storage }) => (storage.getAllKeys = () => new Promise(() => {})) }),
    () => screen.getByLabelText('Opening your journal'),
  ],
  [
    'after a failed load',
    () => renderApp({ fakeOptions: { storage: 'read-error' } }),
    () => screen.getByText('Your journal didn’t open'),
  ],
  [
    'after a render error',
    renderAfterRenderError,
    () => screen.getByText('Something went wrong on that screen'),
  ],
  [
    'after a render error in a dialog',
    renderAfterDialogError,
    () => screen.getByText('Something went wrong'),
  ],
];

afterEach(() => jest.restoreAllMocks());

describe.each(FAILURE_STATES)('%s', (_state, renderState, getStateElement) => {
  test('Call, Text and Chat open the crisis line', async () => {
    const { user, services } = await renderState();
    expect(getStateElement()).toBeOnTheScreen();

    for (const name of [/^Call the/, /^Text the/, /^Chat with/]) await user.press(getButton(name));

    expect(services.crisisLinks.requestedUrls).toEqual([
      'tel:988',
      'sms:838255',
      'https://www.veteranscrisisline.net/get-help-now/chat/',
    ]);
  });

  test.each(['Breathe Now', 'Ground Me Now'])('%s starts the player', async (name) => {
    const { user } = await renderState();

    await user.press(getButton(name));

    expect(getButton('Pause')).toBeOnTheScreen();
  });
});

test('Try again returns to Home after a render error', async () => {
  const { user } = await renderAfterRenderError();

  await user.press(getButton('Try again'));

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a newer storage format asks for an update', async () => {
  await renderApp({ fakeOptions: { storage: 'newer-format' } });

  expect(screen.getByText('Update Evenkeel to open your journal')).toBeOnTheScreen();
});

test('a quarantined month is named in a notice', async () => {
  await renderApp({ fakeOptions: { storage: 'corrupt' } });

  expect(screen.getByText(/sessions from January 2020/)).toBeOnTheScreen();
});

describe('a failed write', () => {
  async function renderWithFailedWrite() {
    const app = await renderApp({ fakeOptions: { storage: 'write-error' } });
    await act(async () => sessionStore.saveRecord(createSession()));
    return app;
  }

  test('shows a brief message', async () => {
    await renderWithFailedWrite();

    expect(screen.getByText(/didn’t save to your phone/)).toBeOnTheScreen();
  });

  test('keeps a notice on screen', async () => {
    await renderWithFailedWrite();

    await advanceTime(60_000);

    expect(screen.getByText(WRITE_FAILURE_NOTICE)).toBeOnTheScreen();
  });

  test('is retried on foreground', async () => {
    const { services } = await renderWithFailedWrite();
    services.storage.isWriteFailing = () => false;

    await setAppState('active');

    expect(services.storage.values.has('sessions/2027-01')).toBe(true);
    expect(screen.queryByText(WRITE_FAILURE_NOTICE)).not.toBeOnTheScreen();
  });
});

test.each([
  ['is shown once the session is stored', undefined, 1],
  ['is not shown while writes fail', 'write-error', 0],
])('"Session saved" %s', async (_description, storage, expectedCount) => {
  const { user } = await renderApp({
    journal: { sessions: [createSession()] },
    fakeOptions: { storage },
  });
  await user.press(getButton(/^Same as last/));
  await user.press(screen.getByRole('radio', { name: 'A lot' }));

  await user.press(getButton('Save session'));

  expect(screen.queryAllByText('Session saved')).toHaveLength(expectedCount);
});
