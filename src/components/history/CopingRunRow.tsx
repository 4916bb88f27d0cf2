import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { findCopingTool, getCopingToolName } from '@/src/lib/coping/copingTools';
import { formatTime } from '@/src/lib/dates/formatDates';
import { getTimestampTime } from '@/src/lib/dates/localDate';
import { joinDetails } from '@/src/lib/text/joinDetails';
import type { CopingRun } from '@/src/types/copingRun';

const OUTCOME_SUMMARIES = { better: 'Felt better', same: 'Felt the same', worse: 'Felt worse' };

export function CopingRunRow({ copingRun }: { copingRun: CopingRun }): ReactElement {
  const { toolId, startedAt, completed, outcome } = copingRun;

  const tool = findCopingTool(toolId);
  return (
    <ListRow
      title={getCopingToolName(toolId)}
      subtitle={joinDetails([
        formatTime(getTimestampTime(startedAt)),
        completed ? 'Finished' : 'Ended early',
        outcome && OUTCOME_SUMMARIES[outcome],
      ])}
      leading={<IconTile icon={tool?.icon ?? 'heart'} tone={tool?.tone} />}
    />
  );
}
