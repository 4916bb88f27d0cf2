import type { ReactElement } from 'react';

import { TabScreen } from '@/src/components/ui/TabScreen';

export function SettingsTab(): ReactElement {
  return <TabScreen title="Settings" />;
}
