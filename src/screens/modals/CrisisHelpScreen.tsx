import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function CrisisHelpScreen(): ReactElement {
  return <StackScreen title="CrisisHelp" />;
}
