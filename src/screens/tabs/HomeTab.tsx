import type { ReactElement } from 'react';

import { TabScreen } from '@/src/components/ui/TabScreen';

export function HomeTab(): ReactElement {
  return <TabScreen title="Home" />;
}
