import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';

type Props = {
  label: string;
  accessibilityLabel?: string;
  /** The button is hidden while this is null. */
  answer: number | null;
  onPress: () => void;
};

/** Keeps its size while hidden, so that no control moves between the taps of a double tap. */
export function ClearAnswerButton({ answer, ...buttonProps }: Props): ReactElement {
  const isHidden = answer === null;
  return (
    <View aria-hidden={isHidden} className={isHidden ? 'opacity-0' : 'opacity-100'}>
      <Button {...buttonProps} variant="plain" size="compact" isDisabled={isHidden} />
      {/* The second tap of a double tap on an adjacent option can land here. */}
      <DoubleTapGuard key={answer} />
    </View>
  );
}
