import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function SessionEditorScreen(): ReactElement {
  return <StackScreen title="SessionEditor" />;
}
