import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function EmergencyCardScreen(): ReactElement {
  return <StackScreen title="EmergencyCard" />;
}
