import { create } from 'zustand';

export const BREATHING_TOOL_ID = 'slow-breathing';
export const GROUNDING_TOOL_ID = 'five-senses';
export const URGE_SURFING_TOOL_ID = 'urge-surfing';

type PlayerRequest = {
  toolId: string;
  /** A line of text to show with the tool's opening step. */
  prompt?: string;
};

export const usePlayerStore = create<{ request: PlayerRequest | null }>(() => ({ request: null }));

export function useIsPlayerOpen(): boolean {
  return usePlayerStore((state) => state.request !== null);
}

/** Opens the player above every screen, already running. */
export function openPlayer(request: PlayerRequest): void {
  usePlayerStore.setState({ request });
}

export function closePlayer(): void {
  usePlayerStore.setState({ request: null });
}
