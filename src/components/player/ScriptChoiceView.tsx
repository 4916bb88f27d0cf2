import type { ReactElement } from 'react';

import { Icon } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { startScript } from '@/src/stores/playerStore';
import type { CopingTool } from '@/src/types/copingTool';

import { ScenePreview } from './animations/NightAnimation';
import { PlayerIntro } from './PlayerIntro';
import { PlayerLayout } from './PlayerLayout';
import { SpokenGuidanceButton } from './SpokenGuidanceButton';

const PREVIEW_SIZE = 64;

type Props = { tool: CopingTool; isScreenReaderEnabled: boolean };

/** The choices sit at the bottom, within reach of one thumb. */
export function ScriptChoiceView({ tool, isScreenReaderEnabled }: Props): ReactElement {
  useAnnouncement(tool.choiceTitle);

  return (
    <PlayerLayout
      title={tool.name}
      headerAction={!isScreenReaderEnabled && <SpokenGuidanceButton />}
    >
      <PlayerIntro
        tool={tool}
        title={tool.choiceTitle ?? tool.name}
        text={tool.choiceText ?? tool.summary}
      />
      <RowGroup>
        {tool.scripts.map((script) => (
          <ListRow
            key={script.id}
            title={script.name}
            subtitle={script.description}
            leading={script.scene && <ScenePreview size={PREVIEW_SIZE} scene={script.scene} />}
            trailing={<Icon name="play-circle" size={32} color={tool.tone} />}
            onPress={() => startScript(script)}
          />
        ))}
      </RowGroup>
    </PlayerLayout>
  );
}
