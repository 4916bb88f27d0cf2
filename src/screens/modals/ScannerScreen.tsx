import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function ScannerScreen(): ReactElement {
  return <StackScreen title="Scanner" />;
}
