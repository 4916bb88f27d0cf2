import { useEffect } from 'react';

import { toLocalDate } from '@/src/lib/dates/localDate';
import { planReminders } from '@/src/lib/reminders/planReminders';
import type { Notifications } from '@/src/services/notifications';
import { findCheckIn, useCheckIn } from '@/src/stores/checkInStore';
import { useToday } from '@/src/stores/clockStore';
import { setReminderProblem } from '@/src/stores/reminderStatusStore';
import { settingsStore, useSetting } from '@/src/stores/settingsStore';
import { useStorageStatusStore } from '@/src/stores/storageStatusStore';

import { useForeground } from './useAppStateChange';
import { useServices } from './useServices';

/** Reads the stores and the clock itself, since on foreground the rendered date can be stale. */
async function rebuildSchedule(notifications: Notifications): Promise<void> {
  const now = new Date();
  const { reminderEnabled: isEnabled, reminderTime: time } = settingsStore.getData();
  const isCheckInComplete = findCheckIn(toLocalDate(now))?.status === 'complete';

  await notifications.replaceReminders(planReminders({ isEnabled, time, isCheckInComplete }, now));
  if (isCheckInComplete || !isEnabled) await notifications.dismissDelivered();
}

async function syncReminder(notifications: Notifications): Promise<void> {
  // The schedule is written even without permission, which can be granted while the app is closed.
  const [rebuild] = await Promise.allSettled([rebuildSchedule(notifications)]);
  if (!settingsStore.getData().reminderEnabled) return setReminderProblem(null);

  const isPermitted = await notifications.hasPermission().catch(() => false);
  if (!isPermitted) return setReminderProblem('permissionDenied');
  setReminderProblem(rebuild.status === 'rejected' ? 'scheduleFailed' : null);
}

/** Rebuilds the reminder schedule on launch, on foreground, and when one of its inputs changes. */
export function useReminderSync(): void {
  const { notifications } = useServices();
  // Otherwise the stores can hold defaults, which would cancel the user's reminder.
  const isLoaded = useStorageStatusStore((state) => state.loadStatus === 'ready');
  const isEnabled = useSetting('reminderEnabled');
  const time = useSetting('reminderTime');
  const today = useToday();
  const isCheckInComplete = useCheckIn(today)?.status === 'complete';

  useEffect(() => {
    if (isLoaded) void syncReminder(notifications);
  }, [notifications, isLoaded, isEnabled, time, today, isCheckInComplete]);

  useForeground(() => {
    if (isLoaded) void syncReminder(notifications);
  });
}
