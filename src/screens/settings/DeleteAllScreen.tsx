import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function DeleteAllScreen(): ReactElement {
  return <StackScreen title="DeleteAll" />;
}
