import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function ToleranceBreakScreen(): ReactElement {
  return <StackScreen title="ToleranceBreak" />;
}
