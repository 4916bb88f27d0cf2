import { authenticateAsync, getEnrolledLevelAsync } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { deviceAuthentication } from '@/src/services/authentication';

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(),
  authenticateAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
}));

const { enableProtection, disableProtection } = Platform.select({
  ios: {
    enableProtection: ScreenCapture.enableAppSwitcherProtectionAsync,
    disableProtection: ScreenCapture.disableAppSwitcherProtectionAsync,
  },
  android: {
    enableProtection: ScreenCapture.preventScreenCaptureAsync,
    disableProtection: ScreenCapture.allowScreenCaptureAsync,
  },
});

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(1);
});

test('a device with only a passcode authenticates, with the passcode fallback left on', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await deviceAuthentication.authenticate('Unlock')).toBe('authenticated');
  expect(authenticateAsync).toHaveBeenCalledWith({ promptMessage: 'Unlock' });
});

test('a device without a passcode is not prompted', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(0);

  expect(await deviceAuthentication.authenticate('Unlock')).toBe('notEnrolled');
  expect(authenticateAsync).not.toHaveBeenCalled();
});

test.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['not_enrolled', 'notEnrolled'],
  ['passcode_not_set', 'notEnrolled'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
  ['unknown: -1004, Not interactive', 'failed'],
])('the error "%s" is reported as %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await deviceAuthentication.authenticate('Unlock')).toBe(expected);
});

test('a native exception is a failure', async () => {
  jest.mocked(authenticateAsync).mockRejectedValue(new Error('Missing activity'));

  expect(await deviceAuthentication.authenticate('Unlock')).toBe('failed');
});

test('app switcher protection is turned on with the call of the platform', async () => {
  await deviceAuthentication.setAppSwitcherProtection(true);

  expect(enableProtection).toHaveBeenCalledTimes(1);
});

test('app switcher protection is turned off even if the native call rejects', async () => {
  disableProtection.mockRejectedValueOnce(new Error('Missing activity'));

  await deviceAuthentication.setAppSwitcherProtection(false);

  expect(disableProtection).toHaveBeenCalledTimes(1);
});
