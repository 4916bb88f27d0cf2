import type { ReactElement } from 'react';

import { TabScreen } from '@/src/components/ui/TabScreen';

export function CopingTab(): ReactElement {
  return <TabScreen title="Coping" />;
}
