import { create } from 'zustand';

export type CrisisAction =
  { channel: 'call'; phoneNumber: string } | { channel: 'text' } | { channel: 'chat' };

/** Holds the crisis action that the device could not open. */
export const useCrisisFallbackStore = create<{ failedAction: CrisisAction | null }>(() => ({
  failedAction: null,
}));

export function useIsCrisisFallbackOpen(): boolean {
  return useCrisisFallbackStore(({ failedAction }) => failedAction !== null);
}

export function showCrisisFallback(failedAction: CrisisAction): void {
  useCrisisFallbackStore.setState({ failedAction });
}

export function hideCrisisFallback(): void {
  useCrisisFallbackStore.setState({ failedAction: null });
}
