import type { ReactElement } from 'react';

import { isPlaybackOver } from '@/src/lib/coping/playback';
import { usePlayerStore } from '@/src/stores/playerStore';
import type { CopingTool } from '@/src/types/copingTool';

import { ClosingView } from './ClosingView';
import { PlaybackView } from './PlaybackView';
import { ScriptChoiceView } from './ScriptChoiceView';

type Props = { tool: CopingTool; isScreenReaderEnabled: boolean };

export function PlayerContent(props: Props): ReactElement {
  const { tool, isScreenReaderEnabled } = props;
  const activeRun = usePlayerStore((state) => state.activeRun);
  if (!activeRun)
    return <ScriptChoiceView tool={tool} isScreenReaderEnabled={isScreenReaderEnabled} />;
  if (isPlaybackOver(activeRun.playback)) return <ClosingView tool={tool} activeRun={activeRun} />;
  return <PlaybackView {...props} activeRun={activeRun} />;
}
