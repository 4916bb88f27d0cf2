import type { ReactElement } from 'react';

import { StackScreen } from '@/src/components/ui/StackScreen';

export function WhatHelpsScreen(): ReactElement {
  return <StackScreen title="WhatHelps" />;
}
