import * as Linking from 'expo-linking';
import * as Sms from 'expo-sms';
import * as WebBrowser from 'expo-web-browser';

import { deviceCrisisLinks } from '@/src/services/crisisLinks';

jest.mock('expo-linking', () => ({ openURL: jest.fn(), canOpenURL: async () => false }));
jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock('expo-web-browser', () => ({
  openBrowserAsync: jest.fn(),
  WebBrowserResultType: { LOCKED: 'locked' },
}));

beforeEach(() => {
  jest.resetAllMocks();
  Linking.openURL.mockResolvedValue(true);
  Sms.isAvailableAsync.mockResolvedValue(true);
  Sms.sendSMSAsync.mockResolvedValue({ result: 'unknown' });
});

test('opens the dialer although canOpenURL is false', async () => {
  await deviceCrisisLinks.openDialer('988');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:988');
});

test('reports a rejected call as unavailable', async () => {
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  expect(await deviceCrisisLinks.openDialer('988')).toBe('unavailable');
});

test('composes a text with the preset message', async () => {
  await deviceCrisisLinks.composeText('838255', 'Hello');

  expect(Sms.sendSMSAsync).toHaveBeenCalledWith('838255', 'Hello');
});

test.each([
  ['is unavailable', () => Sms.isAvailableAsync.mockResolvedValue(false)],
  ['rejects', () => Sms.sendSMSAsync.mockRejectedValue(new Error('Already in progress'))],
])('opens an sms: URL when the composer %s', async (_failure, arrangeFailure) => {
  arrangeFailure();

  await deviceCrisisLinks.composeText('838255', 'Hello');

  expect(Linking.openURL).toHaveBeenCalledWith('sms:838255');
});

test('reports a text as unavailable when the sms: URL fails too', async () => {
  Sms.isAvailableAsync.mockResolvedValue(false);
  Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));

  expect(await deviceCrisisLinks.composeText('838255', 'Hello')).toBe('unavailable');
});

test('treats the iOS browser result "cancel" as opened', async () => {
  WebBrowser.openBrowserAsync.mockResolvedValue({ type: 'cancel' });

  expect(await deviceCrisisLinks.openChat('https://example.test/')).toBe('opened');
});

test('reports chat as unavailable when the iOS browser is locked', async () => {
  WebBrowser.openBrowserAsync.mockResolvedValue({ type: 'locked' });

  expect(await deviceCrisisLinks.openChat('https://example.test/')).toBe('unavailable');
});

test('reports chat as unavailable without a browser', async () => {
  WebBrowser.openBrowserAsync.mockRejectedValue(new Error('No matching browser activity'));

  expect(await deviceCrisisLinks.openChat('https://example.test/')).toBe('unavailable');
});
