import type { ReactElement } from 'react';

import { TabScreen } from '@/src/components/ui/TabScreen';

export function SessionsTab(): ReactElement {
  return <TabScreen title="Sessions" />;
}
