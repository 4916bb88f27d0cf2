import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function AboutScreen(): ReactElement {
  return <StackScreen title="About" />;
}
