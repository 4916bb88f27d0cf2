import type { ReactElement } from 'react';

import { isPlaybackOver } from '@/src/lib/coping/playback';
import { usePlayerStore } from '@/src/stores/playerStore';
import type { CopingTool } from '@/src/types/copingTool';

import { ClosingView } from './ClosingView';
import { PlaybackView } from './PlaybackView';
import { ScriptChoiceView } from './ScriptChoiceView';

export function PlayerContent({
  tool,
  prompt,
}: {
  tool: CopingTool;
  prompt?: string;
}): ReactElement {
  const activeRun = usePlayerStore((state) => state.activeRun);
  if (!activeRun) return <ScriptChoiceView tool={tool} />;
  if (isPlaybackOver(activeRun.playback)) return <ClosingView tool={tool} activeRun={activeRun} />;
  return <PlaybackView tool={tool} activeRun={activeRun} prompt={prompt} />;
}
