import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useDateTimePicker } from '@/src/hooks/useDateTimePicker';
import { useExclusiveTask } from '@/src/hooks/useExclusiveTask';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { useServices } from '@/src/hooks/useServices';
import { formatTime } from '@/src/lib/dates/formatDates';
import { getTimestampTime, toLocalMoment, toTimestamp } from '@/src/lib/dates/localDate';
import { useToday } from '@/src/stores/clockStore';
import { useReminderStatusStore, type ReminderProblem } from '@/src/stores/reminderStatusStore';
import { updateSettings, useSetting } from '@/src/stores/settingsStore';
import { showToast } from '@/src/stores/toastStore';

const MESSAGE_BY_PROBLEM: Record<ReminderProblem, string> = {
  permissionDenied: 'Notifications off in system settings.',
  scheduleFailed: 'It couldn’t be set. Turn it off and on to try again.',
};

/** The switch stays on after a denial, so that allowing notifications is the only step left. */
export function ReminderSettings(): ReactElement {
  const { notifications } = useServices();
  const pickDateTime = useDateTimePicker();
  const today = useToday();
  const isEnabled = useSetting('reminderEnabled');
  const time = useSetting('reminderTime');
  const problem = useReminderStatusStore((state) => state.problem);
  const problemMessage = problem && MESSAGE_BY_PROBLEM[problem];
  useAnnouncement(problemMessage);

  async function toggleReminder(): Promise<void> {
    const reminderEnabled = !isEnabled;
    // The rebuild that follows reports a missing permission, whatever its cause.
    if (reminderEnabled) await notifications.requestPermission().catch(() => {});
    updateSettings({ reminderEnabled });
  }

  const { startTask } = useExclusiveTask(toggleReminder);

  async function pickTime(): Promise<void> {
    const initialValue = toLocalMoment(today, time);
    const moment = await pickDateTime({ title: 'Reminder time', mode: 'time', initialValue });
    if (moment) updateSettings({ reminderTime: getTimestampTime(toTimestamp(moment)) });
  }

  function openSystemSettings(): void {
    notifications
      .openSystemSettings()
      .catch(() => showToast('Open your phone’s settings and look for Evenkeel.'));
  }

  return (
    <RowGroup>
      <SwitchRow
        title="Daily reminder"
        subtitle={problemMessage ?? 'Skipped after a check-in'}
        leading={
          problem ? (
            <IconTile icon="notifications-off" tone="caution" />
          ) : (
            <IconTile icon="notifications" />
          )
        }
        isOn={isEnabled}
        onChange={startTask}
      />
      {problem === 'permissionDenied' && (
        <ListRow
          title="Open system settings"
          subtitle="Allow notifications for Evenkeel"
          leading={<IconTile icon="open" tone="caution" />}
          onPress={openSystemSettings}
        />
      )}
      {isEnabled && (
        <ListRow
          title="Reminder time"
          subtitle={`Around ${formatTime(time)}`}
          leading={<IconTile icon="time" />}
          onPress={() => void pickTime()}
        />
      )}
    </RowGroup>
  );
}
