import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function ProductEditorScreen(): ReactElement {
  return <StackScreen title="ProductEditor" />;
}
