import * as Linking from 'expo-linking';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { ReminderTrigger } from '@/src/lib/reminders/planReminders';
import { REMINDER_CONTENT } from '@/src/lib/reminders/reminderContent';

export interface Notifications {
  /** Resolves to true if the system would show a reminder. It never prompts. */
  hasPermission(): Promise<boolean>;
  /** Shows the system prompt, if the system still allows one. */
  requestPermission(): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** Replaces the whole schedule. Calls take effect in the order in which they were made. */
  replaceReminders(triggers: ReminderTrigger[]): Promise<void>;
  dismissDelivered(): Promise<void>;
  /** Cancels every scheduled notification and dismisses the delivered ones. */
  clearAll(): Promise<void>;
  /**
   * Calls `listener` once per tap, starting with a tap that came before the subscription, such as
   * the one that launched the app. Returns a function that removes `listener`.
   */
  subscribeToTaps(listener: () => void): () => void;
}

const CHANNEL_ID = 'daily-reminder';

/** A banner would cover the crisis bar, so in the foreground a reminder only joins the list. */
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

let lastScheduleChange: Promise<unknown> = Promise.resolve();

function enqueueScheduleChange(changeSchedule: () => Promise<void>): Promise<void> {
  const result = lastScheduleChange.then(changeSchedule);
  lastScheduleChange = result.catch(() => {});
  return result;
}

/** Resolves to null on iOS. An existing channel keeps the importance that the user gave it. */
async function ensureChannel(): Promise<ExpoNotifications.NotificationChannel | null> {
  if (Platform.OS !== 'android') return null;
  return ExpoNotifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Daily reminder',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
}

function toTriggerInput(
  trigger: ReminderTrigger,
): ExpoNotifications.SchedulableNotificationTriggerInput {
  const { DAILY, WEEKLY, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  switch (trigger.type) {
    case 'daily':
      return { ...trigger, type: DAILY, channelId: CHANNEL_ID };
    case 'weekly':
      return { ...trigger, type: WEEKLY, channelId: CHANNEL_ID };
    case 'date':
      return { ...trigger, type: DATE, channelId: CHANNEL_ID };
  }
}

/**
 * Overwrites by identifier and cancels the remainder last, so that a process that ends midway
 * does not leave the schedule empty.
 */
async function writeSchedule(triggers: ReminderTrigger[]): Promise<void> {
  ExpoNotifications.setNotificationHandler({
    handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
  });
  if (triggers.length > 0) await ensureChannel();

  const identifiers = new Set<string>();
  for (const [index, trigger] of triggers.entries()) {
    identifiers.add(
      await ExpoNotifications.scheduleNotificationAsync({
        identifier: `reminder-${index}`,
        content: { ...REMINDER_CONTENT, sound: true },
        trigger: toTriggerInput(trigger),
      }),
    );
  }
  for (const { identifier } of await ExpoNotifications.getAllScheduledNotificationsAsync()) {
    if (!identifiers.has(identifier)) {
      await ExpoNotifications.cancelScheduledNotificationAsync(identifier);
    }
  }
}

export const deviceNotifications: Notifications = {
  async hasPermission() {
    // On Android 13 and later, `granted` ignores the app's switch in system settings.
    const { status } = await ExpoNotifications.getPermissionsAsync();
    if (status !== ExpoNotifications.PermissionStatus.GRANTED) return false;
    return (await ensureChannel())?.importance !== ExpoNotifications.AndroidImportance.NONE;
  },

  async requestPermission() {
    // Android shows no prompt until a channel exists.
    await ensureChannel();
    const { granted, canAskAgain } = await ExpoNotifications.getPermissionsAsync();
    if (granted || !canAskAgain) return;
    await ExpoNotifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
  },

  openSystemSettings: () => Linking.openSettings(),

  replaceReminders: (triggers) => enqueueScheduleChange(() => writeSchedule(triggers)),

  dismissDelivered: () => ExpoNotifications.dismissAllNotificationsAsync(),

  clearAll: () =>
    enqueueScheduleChange(async () => {
      await ExpoNotifications.cancelAllScheduledNotificationsAsync();
      await ExpoNotifications.dismissAllNotificationsAsync();
    }),

  subscribeToTaps(listener) {
    function handleTap(): void {
      ExpoNotifications.clearLastNotificationResponse();
      listener();
    }
    const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleTap);
    if (ExpoNotifications.getLastNotificationResponse()) handleTap();
    return () => subscription.remove();
  },
};
