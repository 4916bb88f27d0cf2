import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/src/hooks/useScreenReader';

import { Icon } from './Icon';
import { Text } from './Text';

/** Shows and announces `message`, if there is one. */
export function FieldError({ message }: { message?: string | null }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <View className="flex-row items-start gap-1.5">
      <Icon name="alert-circle" size={18} color="danger" />
      <Text variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
