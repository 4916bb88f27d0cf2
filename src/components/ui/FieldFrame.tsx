import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FieldError } from './FieldError';
import { Text } from './Text';

export type FieldProps = { label: string; hint?: string; error?: string | null };

export function getFieldBoxClass(error: FieldProps['error']): string {
  return `min-h-13 rounded-tile border bg-surface ${error ? 'border-danger' : 'border-outline'}`;
}

/** The label above a field, and its error or hint below. The control carries the spoken label. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="captionStrong">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="foregroundMuted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
