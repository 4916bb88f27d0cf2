import type { ComponentProps, ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { CRISIS_LINE } from '@/src/constants/crisisLine';
import { CALL_CRISIS_LINE, useCrisisAction } from '@/src/hooks/useCrisisAction';

type Props = Pick<ComponentProps<typeof Button>, 'variant' | 'size'>;

export function CallCrisisLineButton({ variant = 'danger', size }: Props): ReactElement {
  const runCrisisAction = useCrisisAction();
  return (
    <Button
      label={CRISIS_LINE.callLabel}
      accessibilityLabel={`Call ${CRISIS_LINE.spokenCallInstruction}`}
      icon="call"
      variant={variant}
      size={size}
      onPress={() => runCrisisAction(CALL_CRISIS_LINE)}
    />
  );
}
