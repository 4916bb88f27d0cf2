import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { useDoubleTapGuard } from '@/src/hooks/useDoubleTapGuard';

type Props = { continueLabel: string; onContinue: () => void; onRestore?: () => void };

/** Mount it anew for each step, so that a double tap cannot skip one. */
export function OnboardingActions({ continueLabel, onContinue, onRestore }: Props): ReactElement {
  const isGuarding = useDoubleTapGuard();
  return (
    <View className={`gap-1 ${isGuarding ? 'pointer-events-none' : 'pointer-events-auto'}`}>
      <Button label={continueLabel} onPress={onContinue} />
      {onRestore && (
        <Button label="Restore from a backup" variant="plain" size="compact" onPress={onRestore} />
      )}
    </View>
  );
}
