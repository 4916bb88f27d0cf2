import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function HistoryScreen(): ReactElement {
  return <StackScreen title="History" />;
}
