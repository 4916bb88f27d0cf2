import type { ReactElement } from 'react';
import { View } from 'react-native';

type Props = {
  /** 0 to 1. */
  progress: number;
  label: string;
};

export function ProgressBar({ progress, label }: Props): ReactElement {
  const percent = Math.round(progress * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-surface-muted"
    >
      <View className="h-full rounded-full bg-chart" style={{ width: `${percent}%` }} />
    </View>
  );
}
