import type { ReminderTrigger } from '@/src/lib/reminders/planReminders';
import type { Notifications } from '@/src/services/notifications';

import type { FakeOptions } from './fakeOptions';

export type FakeNotifications = Notifications & {
  /** Assign these to change what the system does next. */
  isPermitted: boolean;
  isScheduleFailing: boolean;
  scheduledTriggers: ReminderTrigger[];
  deliveredCount: number;
  permissionRequestCount: number;
  systemSettingsOpenCount: number;
  /** Taps a delivered reminder. Without a subscriber the tap is kept for the next one. */
  tapReminder(): void;
};

/** Delivers nothing. Options: `notifications=denied|schedule-error`. */
export function createFakeNotifications(options: FakeOptions): FakeNotifications {
  let tapListener: (() => void) | null = null;
  let hasPendingTap = false;

  function updateState(changes: Partial<FakeNotifications>): Promise<void> {
    Object.assign(fake, changes);
    return Promise.resolve();
  }

  const fake: FakeNotifications = {
    isPermitted: options.notifications !== 'denied',
    isScheduleFailing: options.notifications === 'schedule-error',
    scheduledTriggers: [],
    deliveredCount: 0,
    permissionRequestCount: 0,
    systemSettingsOpenCount: 0,
    hasPermission: () => Promise.resolve(fake.isPermitted),
    requestPermission: () =>
      updateState({ permissionRequestCount: fake.permissionRequestCount + 1 }),
    openSystemSettings: () =>
      updateState({ systemSettingsOpenCount: fake.systemSettingsOpenCount + 1 }),
    replaceReminders: (triggers) =>
      fake.isScheduleFailing
        ? Promise.reject(new Error('Scheduling failed'))
        : updateState({ scheduledTriggers: triggers }),
    dismissDelivered: () => updateState({ deliveredCount: 0 }),
    clearAll: () => updateState({ scheduledTriggers: [], deliveredCount: 0 }),
    tapReminder() {
      hasPendingTap = tapListener === null;
      tapListener?.();
    },
    subscribeToTaps(listener) {
      tapListener = listener;
      if (hasPendingTap) fake.tapReminder();
      return () => (tapListener = null);
    },
  };
  return fake;
}
