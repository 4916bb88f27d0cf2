import type { ReactElement } from 'react';

import { Notice } from '@/src/components/ui/Notice';

export function LowerToleranceNotice(): ReactElement {
  return (
    <Notice
      title="Your tolerance may be lower now"
      message="If you use again, the same amount can have a stronger effect. Edibles start in 30 minutes to 2 hours and can peak at 4 hours."
    />
  );
}
