import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function RestoreScreen(): ReactElement {
  return <StackScreen title="Restore" />;
}
