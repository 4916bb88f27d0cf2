import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { ContentColumn } from '@/src/components/ui/ContentColumn';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { getConditionName } from '@/src/lib/content/contentLabels';

type Props = {
  conditionId: string | null;
  hasDraft: boolean;
  onLog: () => void;
  onClearFilter: () => void;
};

export function EmptySessionList({
  conditionId,
  hasDraft,
  onLog,
  onClearFilter,
}: Props): ReactElement {
  return (
    <ContentColumn className="pt-3">
      {conditionId === null ? (
        <EmptyState
          title="No sessions yet"
          message="Note what you used and how it went, and you’ll see what helps over time."
        >
          <Button
            label={hasDraft ? 'Finish your draft' : 'Log your first session'}
            onPress={onLog}
          />
        </EmptyState>
      ) : (
        <EmptyState
          icon="funnel"
          title="No matching sessions"
          message={`You haven’t logged a session for ${getConditionName(conditionId)}.`}
        >
          <Button label="Show all sessions" variant="secondary" onPress={onClearFilter} />
        </EmptyState>
      )}
    </ContentColumn>
  );
}
