import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function ReportScreen(): ReactElement {
  return <StackScreen title="Report" />;
}
