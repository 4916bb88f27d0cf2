import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function ProductsScreen(): ReactElement {
  return <StackScreen title="Products" />;
}
