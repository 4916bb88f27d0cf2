import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/src/components/ui/Text';
import { REMINDER_CONTENT } from '@/src/lib/reminders/reminderContent';

export function ReminderPreview(): ReactElement {
  return (
    <View className="gap-2 rounded-card bg-surface-muted p-3.5">
      <Text variant="overline" color="foregroundMuted">
        All it will say
      </Text>
      <View className="rounded-tile bg-surface px-3.5 py-2.5">
        <Text variant="captionStrong">{REMINDER_CONTENT.title}</Text>
        <Text variant="caption" color="foregroundSecondary">
          {REMINDER_CONTENT.body}
        </Text>
      </View>
    </View>
  );
}
