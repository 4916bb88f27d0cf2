import type { ReactElement } from 'react';

import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { formatToolDuration } from '@/src/lib/coping/copingTools';
import { joinDetails } from '@/src/lib/text/joinDetails';
import { openPlayer } from '@/src/stores/playerStore';
import type { CopingTool } from '@/src/types/copingTool';

export function ToolRow({ tool }: { tool: CopingTool }): ReactElement {
  return (
    <ListRow
      title={tool.name}
      subtitle={joinDetails([tool.summary, formatToolDuration(tool)])}
      leading={<IconTile icon={tool.icon} tone={tool.tone} />}
      onPress={() => openPlayer({ toolId: tool.id })}
    />
  );
}
