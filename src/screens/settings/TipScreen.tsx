import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function TipScreen(): ReactElement {
  return <StackScreen title="Tip" />;
}
