import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function BackupScreen(): ReactElement {
  return <StackScreen title="Backup" />;
}
