import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { ToastHost } from '@/src/components/app/ToastHost';
import { emergencyCardStore } from '@/src/stores/emergencyCardStore';
import { showToast } from '@/src/stores/toastStore';
import { getButton } from '@/test/support/queries';
import { pressAndroidBack, renderApp } from '@/test/support/renderApp';

/** Launches a fresh install and continues to `stepNumber`. */
async function renderStep(stepNumber) {
  const app = await renderApp({ arrange: ({ storage }) => storage.values.clear() });
  for (let index = 1; index < stepNumber; index++) {
    await app.user.press(getButton('Continue'));
  }
  return app;
}

test('check 1: four onboarding steps lead to Home, with no check-in and the crisis bar', async () => {
  const { user } = await renderStep(4);
  expect(screen.getByLabelText('Step 4 of 4')).toBeOnTheScreen();

  await user.press(getButton('Finish'));

  expect(screen.getByText('No check-in today')).toBeOnTheScreen();
  for (const name of [/^Call the/, /^Text the/, /^Chat with/, 'Breathe Now', 'Ground Me Now']) {
    expect(getButton(name)).toBeOnTheScreen();
  }
});

test('a finished onboarding is not shown again', async () => {
  const { user, restartApp } = await renderStep(4);
  await user.press(getButton('Finish'));

  await restartApp();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('a double tap on Continue does not skip the crisis line', async () => {
  const { user } = await renderStep(1);

  await user.press(getButton('Continue'));
  await user.pressWithoutWaiting(getButton('Continue'));

  expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
});

test('a double tap on Continue does not press a control of the next step', async () => {
  const { user } = await renderStep(1);

  await user.press(getButton('Continue'));
  await user.pressWithoutWaiting(getButton('Test the call button'));

  expect(screen.queryByText('What Call does')).not.toBeOnTheScreen();
});

test('a double tap on Back returns by one step', async () => {
  const { user } = await renderStep(4);

  await user.press(getButton('Back'));
  await user.pressWithoutWaiting(getButton('Back'));

  expect(screen.getByLabelText('Step 3 of 4')).toBeOnTheScreen();
});

test('a toast is shown above the footer', async () => {
  await renderStep(1);
  fireEvent(getButton('Continue'), 'layout', { nativeEvent: { layout: { height: 130 } } });

  act(() => showToast('Deleted'));

  const positionedViews = screen
    .UNSAFE_getByType(ToastHost)
    .findAll(({ props }) => props.style?.bottom);
  expect(positionedViews[0].props.style.bottom).toBeGreaterThan(130);
});

test('Back returns to the previous step', async () => {
  const { user } = await renderStep(3);

  if (Platform.OS === 'android') await pressAndroidBack();
  else await user.press(getButton('Back'));

  expect(screen.getByLabelText('Step 2 of 4')).toBeOnTheScreen();
});

test('leaving the restore screen returns to the first step', async () => {
  const { user } = await renderStep(1);
  await user.press(getButton('Restore from a backup'));

  await user.press(getButton('Back'));

  expect(screen.getByLabelText('Step 1 of 4')).toBeOnTheScreen();
});

test('the call test opens the dialer only after a second choice', async () => {
  const { user, services } = await renderStep(2);

  await user.press(getButton('Test the call button'));
  expect(services.crisisLinks.requestedUrls).toEqual([]);

  await user.press(getButton('Open my dialer'));
  expect(services.crisisLinks.requestedUrls).toEqual(['tel:988']);
});

test('skipping the reminder asks for no permission', async () => {
  const { services } = await renderStep(4);

  expect(services.notifications.permissionRequestCount).toBe(0);
});

test('turning the reminder on asks for permission and schedules it', async () => {
  const { user, services } = await renderStep(3);

  await user.press(screen.getByRole('switch', { name: /^Daily reminder/ }));

  expect(services.notifications).toMatchObject({
    permissionRequestCount: 1,
    scheduledTriggers: [{ type: 'daily', hour: 20, minute: 0 }],
  });
});

test('the emergency card survives a force-quit during onboarding', async () => {
  const { user, restartApp } = await renderStep(4);
  await user.type(screen.getByLabelText('What calms me'), 'My dog');

  await restartApp();

  expect(emergencyCardStore.getData().calmingMethods).toBe('My dog');
});
