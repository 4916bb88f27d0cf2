import { createStore } from 'zustand';

import { pickCravingPrompt } from '@/src/lib/breaks/pickCravingPrompt';
import { URGE_SURFING_TOOL_ID } from '@/src/lib/coping/copingTools';

import { openPlayer } from './playerStore';

const cravingPromptStore = createStore<{ lastPrompt?: string }>(() => ({}));

/** Opens urge surfing with a random prompt that differs from the last one shown. */
export function openCravingHelp(): void {
  const prompt = pickCravingPrompt(cravingPromptStore.getState().lastPrompt, Math.random());
  cravingPromptStore.setState({ lastPrompt: prompt });
  openPlayer({ toolId: URGE_SURFING_TOOL_ID, prompt });
}
