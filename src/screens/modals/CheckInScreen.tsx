import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function CheckInScreen(): ReactElement {
  return <StackScreen title="CheckIn" />;
}
