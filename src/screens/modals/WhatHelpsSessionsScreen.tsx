import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function WhatHelpsSessionsScreen(): ReactElement {
  return <StackScreen title="WhatHelpsSessions" />;
}
