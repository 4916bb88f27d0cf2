import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import { planReminders } from '@/src/lib/reminders/planReminders';
import { deviceNotifications } from '@/src/services/notifications';
import { NOW } from '@/test/support/factories';

let mockDevice;

jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications/build/Notifications.types'),
  ...jest.requireActual('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: (handler) => (mockDevice.handler = handler),
  getPermissionsAsync: async () => mockDevice.permission,
  requestPermissionsAsync: async () => mockDevice.events.push('prompt'),
  async setNotificationChannelAsync(_channelId, { importance }) {
    mockDevice.events.push('channel');
    return { importance: mockDevice.channelImportance ?? importance };
  },
  async scheduleNotificationAsync(request) {
    if (mockDevice.isScheduleFailing) throw new Error('Failed to schedule notification');
    mockDevice.requests.set(request.identifier, request);
    return request.identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...mockDevice.requests.values()],
  cancelScheduledNotificationAsync: async (identifier) => mockDevice.requests.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockDevice.requests.clear(),
  dismissAllNotificationsAsync: async () => mockDevice.events.push('dismiss'),
  getLastNotificationResponse: () => mockDevice.lastResponse,
  clearLastNotificationResponse: () => (mockDevice.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    mockDevice.listeners.add(listener);
    return { remove: () => mockDevice.listeners.delete(listener) };
  },
}));

const DAILY_TRIGGERS = [{ type: 'daily', hour: 20, minute: 0 }];
const SKIP_TODAY_TRIGGERS = planReminders(
  { isEnabled: true, time: '20:00', isCheckInComplete: true },
  new Date(NOW),
);

function listScheduledTriggers() {
  return [...mockDevice.requests.values()].map(({ trigger }) => trigger);
}

function tapNotification() {
  mockDevice.lastResponse = { actionIdentifier: 'default' };
  mockDevice.listeners.forEach((listener) => listener(mockDevice.lastResponse));
}

beforeEach(() => {
  mockDevice = {
    permission: { status: 'granted', granted: true, canAskAgain: true },
    requests: new Map(),
    listeners: new Set(),
    events: [],
    lastResponse: null,
  };
});

describe('the schedule', () => {
  test('has neutral text', async () => {
    await deviceNotifications.replaceReminders(DAILY_TRIGGERS);

    expect([...mockDevice.requests.values()]).toMatchObject([
      { content: { title: 'Evenkeel', body: 'Have two minutes for today?' } },
    ]);
  });

  test('holds every planned trigger, on the reminder channel', async () => {
    await deviceNotifications.replaceReminders(SKIP_TODAY_TRIGGERS);

    expect(listScheduledTriggers()).toEqual(
      SKIP_TODAY_TRIGGERS.map((trigger) => ({ ...trigger, channelId: 'daily-reminder' })),
    );
  });

  test('is that of the last of two overlapping calls', async () => {
    await Promise.all([
      deviceNotifications.replaceReminders(SKIP_TODAY_TRIGGERS),
      deviceNotifications.replaceReminders(DAILY_TRIGGERS),
    ]);

    expect(listScheduledTriggers()).toMatchObject(DAILY_TRIGGERS);
  });

  test('survives a failed rebuild', async () => {
    await deviceNotifications.replaceReminders(DAILY_TRIGGERS);
    mockDevice.isScheduleFailing = true;

    await expect(deviceNotifications.replaceReminders(SKIP_TODAY_TRIGGERS)).rejects.toThrow();

    expect(listScheduledTriggers()).toMatchObject(DAILY_TRIGGERS);
  });

  test('is empty after clearAll, even with a rebuild in progress', async () => {
    await Promise.all([
      deviceNotifications.replaceReminders(SKIP_TODAY_TRIGGERS),
      deviceNotifications.clearAll(),
    ]);

    expect(listScheduledTriggers()).toEqual([]);
    expect(mockDevice.events).toContain('dismiss');
  });

  test('shows no banner over the crisis bar in the foreground', async () => {
    await deviceNotifications.replaceReminders(DAILY_TRIGGERS);

    expect(await mockDevice.handler.handleNotification()).toMatchObject({
      shouldShowBanner: false,
      shouldShowList: true,
    });
  });
});

describe('permission', () => {
  test.each([
    [{ status: 'granted', granted: true }, true],
    [{ status: 'undetermined', granted: false }, false],
    [{ status: 'denied', granted: false }, false],
    [{ status: 'denied', granted: true }, false],
  ])('%j counts as %s', async (permission, expected) => {
    mockDevice.permission = permission;

    expect(await deviceNotifications.hasPermission()).toBe(expected);
  });

  test('is missing on Android while the channel is turned off', async () => {
    mockDevice.channelImportance = ExpoNotifications.AndroidImportance.NONE;

    expect(await deviceNotifications.hasPermission()).toBe(Platform.OS !== 'android');
  });

  test('is requested, after the Android channel exists, while the system can ask', async () => {
    mockDevice.permission = { status: 'denied', granted: false, canAskAgain: true };

    await deviceNotifications.requestPermission();

    expect(mockDevice.events).toEqual(
      Platform.select({ ios: ['prompt'], android: ['channel', 'prompt'] }),
    );
  });

  test('is not requested once the system can no longer ask', async () => {
    mockDevice.permission = { status: 'denied', granted: false, canAskAgain: false };

    await deviceNotifications.requestPermission();

    expect(mockDevice.events).not.toContain('prompt');
  });
});

describe('a tap', () => {
  test('that launched the app reaches only the first subscription', () => {
    const listener = jest.fn();
    tapNotification();

    deviceNotifications.subscribeToTaps(listener)();
    deviceNotifications.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('during a subscription is not repeated for the next one', () => {
    const listener = jest.fn();
    const unsubscribe = deviceNotifications.subscribeToTaps(listener);

    tapNotification();
    unsubscribe();
    deviceNotifications.subscribeToTaps(listener);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
