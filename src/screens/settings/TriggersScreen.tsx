import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function TriggersScreen(): ReactElement {
  return <StackScreen title="Triggers" />;
}
