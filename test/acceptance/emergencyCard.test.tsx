import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { PALETTES } from '@/src/constants/theme';
import { EMPTY_EMERGENCY_CARD } from '@/src/types/emergencyCard';
import { pressButtons, swipeBack } from '@/test/support/gestures';
import { getButton } from '@/test/support/queries';
import { openLink, pressAndroidBack, renderApp, suspendAppUntil } from '@/test/support/renderApp';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const PNG_BASE64 = 'iVBORw0KGgo=';
const OTHER_HEADINGS = /What calms me|Please don’t|Who to call|Conditions|Medications/;

function renderCard(fields = {}, options = {}) {
  const emergencyCard = { ...EMPTY_EMERGENCY_CARD, ...fields };
  return renderApp({ path: '/emergency-card', journal: { emergencyCard }, ...options });
}

beforeEach(() => jest.mocked(captureRef).mockReset().mockResolvedValue(PNG_BASE64));

describe('with only a safe place filled in', () => {
  async function fillSafePlace() {
    const app = await renderCard();
    await pressButtons(app.user, 'Fill in my card');
    await app.user.type(screen.getByLabelText('My safe place'), 'The back porch');
    await app.user.type(screen.getByLabelText('Medications'), '  ');
    await pressButtons(app.user, 'Done');
    return app;
  }

  test('check 10: the shared PDF shows it and no blank headings', async () => {
    const { user, services } = await fillSafePlace();

    await pressButtons(user, 'Share PDF');

    const [{ contents: html }] = services.fileSharing.sharedFiles;
    expect(html).toMatch(/My safe place.*The back porch/);
    expect(html).not.toMatch(OTHER_HEADINGS);
  });

  test('check 10: the preview that is shared as an image shows it and no blank headings', async () => {
    const { user, services } = await fillSafePlace();

    await pressButtons(user, 'Share image');

    expect(screen.getByText('The back porch')).toBeOnTheScreen();
    expect(screen.queryByText(OTHER_HEADINGS)).not.toBeOnTheScreen();
    expect(services.fileSharing.sharedFiles).toEqual([
      {
        fileName: 'emergency-card.png',
        mimeType: 'image/png',
        contents: PNG_BASE64,
        encoding: 'base64',
      },
    ]);
  });
});

test('markup, emoji and line breaks survive a force-quit and show as typed', async () => {
  const text = '<script>alert("hi")</script> 🐕‍🦺\n\nCold  water';
  const { user, restartApp } = await renderCard();
  await pressButtons(user, 'Fill in my card');

  await user.paste(screen.getByLabelText('What calms me'), text);
  await restartApp('/emergency-card');

  expect(screen.getByText(text, { normalizer: (shownText) => shownText })).toBeOnTheScreen();
});

test('a field stops at its length limit', async () => {
  const { user } = await renderCard({ name: 'a'.repeat(59) });
  await pressButtons(user, 'Edit card');

  await user.type(screen.getByLabelText('Your name'), 'bc');

  expect(screen.getByLabelText('Your name')).toHaveDisplayValue(`${'a'.repeat(59)}b`);
});

test('an incomplete phone number gets an error once the field is left', async () => {
  const { user } = await renderCard();
  await pressButtons(user, 'Fill in my card');
  await user.type(screen.getByLabelText('Contact phone'), '555', { skipBlur: true });
  expect(screen.queryByText(/can’t dial it/)).not.toBeOnTheScreen();

  fireEvent(screen.getByLabelText('Contact phone'), 'blur');

  expect(screen.getByText(/can’t dial it/)).toBeOnTheScreen();
});

test('the card carries the crisis line', async () => {
  await renderCard({ name: 'Sam' });

  expect(screen.getByText('Call 988, then press 1 · Text 838255')).toBeOnTheScreen();
});

test('the card is light in the dark theme', async () => {
  await renderCard({ safePlace: 'The back porch' }, { settings: { theme: 'dark' } });

  expect(screen.getByText('Emergency card')).toHaveStyle({ color: PALETTES.dark.foreground });
  expect(screen.getByText('The back porch')).toHaveStyle({ color: PALETTES.light.foreground });
});

test('the image is captured in full and leaves no temporary file', async () => {
  const { user } = await renderCard({ name: 'Sam' });

  await pressButtons(user, 'Share image');

  expect(jest.mocked(captureRef).mock.calls[0][1]).toEqual({
    format: 'png',
    result: 'base64',
    useRenderInContext: true,
  });
});

test('further taps share nothing while a share is pending', async () => {
  jest.mocked(captureRef).mockReturnValue(new Promise(() => {}));
  const { user, services } = await renderCard({ name: 'Sam' });

  await pressButtons(user, 'Share image', 'Share image', 'Share PDF');

  expect(captureRef).toHaveBeenCalledTimes(1);
  expect(services.fileSharing.sharedFiles).toEqual([]);
});

test('an image that is finished while the app is locked is shared only after unlocking', async () => {
  let finishCapture;
  jest.mocked(captureRef).mockReturnValue(new Promise((resolve) => (finishCapture = resolve)));
  const { user, services } = await renderCard(
    { name: 'Sam' },
    { settings: { appLockEnabled: true } },
  );
  await pressButtons(user, 'Unlock', 'Share image');

  await suspendAppUntil('2027-01-10T10:00:00-08:00');
  await act(async () => finishCapture(PNG_BASE64));
  expect(services.fileSharing.sharedFiles).toEqual([]);

  await pressButtons(user, 'Unlock');
  expect(services.fileSharing.sharedFiles).toHaveLength(1);
});

test('a double tap shares once, even if the share sheet resolves at once', async () => {
  const { user, services } = await renderCard({ name: 'Sam' });

  await user.press(getButton('Share PDF'));
  await user.press(getButton('Share PDF'));

  expect(services.fileSharing.sharedFiles).toHaveLength(1);
});

test.each([
  ['Share image', { share: 'failed' }, /^The image couldn’t be shared/],
  ['Share PDF', { print: 'failed' }, /^The PDF couldn’t be shared/],
])('a failure of %s is shown and can be retried', async (buttonName, fakeOptions, message) => {
  const { user } = await renderCard({ name: 'Sam' }, { fakeOptions });

  await pressButtons(user, buttonName);

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(getButton(buttonName)).toBeEnabled();
});

test('a link leaves the editor', async () => {
  const { user } = await renderCard({ name: 'Sam' });
  await pressButtons(user, 'Edit card');

  await openLink('/coping');

  expect(getButton(/^Box breathing/)).toBeOnTheScreen();
});

if (Platform.OS === 'ios') {
  test('a back swipe leaves the editor for the preview', async () => {
    const { user } = await renderCard({ name: 'Sam' });
    await pressButtons(user, 'Edit card');

    await swipeBack();

    expect(getButton('Share image')).toBeOnTheScreen();
  });
}

if (Platform.OS === 'android') {
  test('the back button leaves the editor for the preview', async () => {
    const { user } = await renderCard({ name: 'Sam' });
    await pressButtons(user, 'Edit card');

    await pressAndroidBack();

    expect(getButton('Share image')).toBeOnTheScreen();
  });
}
