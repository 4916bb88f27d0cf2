import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';

type Props = { label: string; canAdvance: boolean; onAdvance: () => void };

export function StepFooter({ label, canAdvance, onAdvance }: Props): ReactElement {
  const [wasRefused, setWasRefused] = useState(false);

  return (
    <View className="gap-2">
      {wasRefused && !canAdvance && <FieldError message="Pick the closest answer to go on." />}
      <Button label={label} onPress={canAdvance ? onAdvance : () => setWasRefused(true)} />
    </View>
  );
}
