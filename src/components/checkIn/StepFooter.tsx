import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { FieldError } from '@/src/components/ui/FieldError';
import { Text } from '@/src/components/ui/Text';

type Props = { label: string; canAdvance: boolean; onAdvance: () => void };

export function StepFooter({ label, canAdvance, onAdvance }: Props): ReactElement {
  const [wasRefused, setWasRefused] = useState(false);

  return (
    <View className="gap-2">
      {wasRefused && !canAdvance ? (
        <FieldError message="Pick the closest answer to go on." />
      ) : (
        <Text
          variant="caption"
          color="foregroundMuted"
          maxFontSizeMultiplier={1.2}
          className="text-center"
        >
          Saved as you go
        </Text>
      )}
      <Button label={label} onPress={canAdvance ? onAdvance : () => setWasRefused(true)} />
    </View>
  );
}
