import type { ReactElement } from 'react';

import { TabScreen } from '@/src/components/ui/TabScreen';

export function InsightsTab(): ReactElement {
  return <TabScreen title="Insights" />;
}
