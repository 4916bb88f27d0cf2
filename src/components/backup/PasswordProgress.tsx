import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/src/components/ui/ProgressBar';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useScreenReader';

type Props = { label: string; progress: number };

export function PasswordProgress({ label, progress }: Props): ReactElement {
  useAnnouncement(`${label}. This takes a few seconds.`);
  return (
    <View className="gap-1.5 pb-1">
      <View aria-hidden className="flex-row justify-between gap-3">
        <Text variant="caption" color="foregroundSecondary" className="shrink">
          {label}
        </Text>
        <Text variant="captionStrong">{Math.round(progress * 100)}%</Text>
      </View>
      <ProgressBar label={label} progress={progress} />
    </View>
  );
}
