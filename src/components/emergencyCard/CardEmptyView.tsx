import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { SubScreen } from '@/src/components/ui/SubScreen';

export function CardEmptyView({ onEdit }: { onEdit: () => void }): ReactElement {
  return (
    <SubScreen title="Emergency card" footer={<Button label="Fill in my card" onPress={onEdit} />}>
      <EmptyState
        icon="id-card"
        tone="info"
        title="For when talking is hard"
        message="Write down what helps and what doesn’t, then show the card or send it to someone you trust."
      />
    </SubScreen>
  );
}
