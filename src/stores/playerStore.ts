import { create } from 'zustand';

import { DOUBLE_TAP_WINDOW_MS } from '@/src/constants/time';
import { getCopingTool, isSleepTool } from '@/src/lib/coping/copingTools';
import {
  advancePlayback,
  createPlayback,
  endPlayback,
  isPlaybackOver,
  pausePlayback,
  resumePlayback,
  skipPlaybackStep,
  type Playback,
} from '@/src/lib/coping/playback';
import { createTimeline } from '@/src/lib/coping/timeline';
import type { CopingRun } from '@/src/types/copingRun';
import type { CopingScript } from '@/src/types/copingTool';

import { copingRunStore, logCopingRunStart, updateCopingRun } from './copingRunStore';

/** A run that is ended sooner is too short to ask about, so End closes the player. */
const MIN_RATED_RUN_MS = 10_000;

type PlayerRequest = {
  toolId: string;
  /** A sentence to show and speak with the tool's first cue. */
  prompt?: string;
};

export type ActiveRun = { record: CopingRun; script: CopingScript; playback: Playback };

type PlayerState = {
  request: PlayerRequest | null;
  /** Null while the player is closed, or while the user chooses among a tool's scripts. */
  activeRun: ActiveRun | null;
};

export const usePlayerStore = create<PlayerState>(() => ({ request: null, activeRun: null }));

export function useIsPlayerOpen(): boolean {
  return usePlayerStore((state) => state.request !== null);
}

export function useIsSleepToolOpen(): boolean {
  return usePlayerStore(
    ({ request }) => request !== null && isSleepTool(getCopingTool(request.toolId)),
  );
}

function createActiveRun({ toolId, prompt }: PlayerRequest, script: CopingScript): ActiveRun {
  const playback = createPlayback(createTimeline(script, prompt), Date.now());
  return { record: logCopingRunStart(toolId), script, playback };
}

/** A run that is replaced at once was a double tap that landed on two buttons. */
function removeAccidentalRun({ record, playback }: ActiveRun): void {
  const { elapsedMs } = advancePlayback(playback, Date.now());
  if (!record.completed && elapsedMs < DOUBLE_TAP_WINDOW_MS) copingRunStore.removeRecord(record);
}

/**
 * Opens the player above every screen, already running unless the tool has several scripts to
 * choose from. A request for the tool that is open continues its run, unless that run is over.
 */
export function openPlayer(request: PlayerRequest): void {
  const { request: openRequest, activeRun } = usePlayerStore.getState();
  const isRunOver = activeRun !== null && isPlaybackOver(activeRun.playback);
  if (openRequest?.toolId === request.toolId && !isRunOver) return resumePlayer();
  if (activeRun) removeAccidentalRun(activeRun);

  const [script, ...otherScripts] = getCopingTool(request.toolId).scripts;
  usePlayerStore.setState({
    request,
    activeRun: script && otherScripts.length === 0 ? createActiveRun(request, script) : null,
  });
}

/** Starts the open tool with the chosen `script`. */
export function startScript(script: CopingScript): void {
  const { request, activeRun } = usePlayerStore.getState();
  if (!request || activeRun) return;
  usePlayerStore.setState({ activeRun: createActiveRun(request, script) });
}

export function closePlayer(): void {
  usePlayerStore.setState({ request: null, activeRun: null });
}

function updatePlayback(applyTransition: (playback: Playback, nowMs: number) => Playback): void {
  const { activeRun } = usePlayerStore.getState();
  if (!activeRun) return;

  const playback = applyTransition(activeRun.playback, Date.now());
  const record =
    playback.status === 'finished' && !activeRun.record.completed
      ? updateCopingRun(activeRun.record, { completed: true })
      : activeRun.record;
  usePlayerStore.setState({ activeRun: { ...activeRun, playback, record } });
}

export function advancePlayer(): void {
  updatePlayback(advancePlayback);
}

export function pausePlayer(): void {
  updatePlayback(pausePlayback);
}

/** Also repeats a finished script, as part of the same run. */
export function resumePlayer(): void {
  updatePlayback(resumePlayback);
}

export function skipPlayerStep(): void {
  updatePlayback(skipPlaybackStep);
}

export function endPlayer(): void {
  updatePlayback(endPlayback);
  const { activeRun } = usePlayerStore.getState();
  if (activeRun && activeRun.playback.elapsedMs < MIN_RATED_RUN_MS && !activeRun.record.completed) {
    closePlayer();
  }
}

export function setRunOutcome(outcome: CopingRun['outcome']): void {
  const { activeRun } = usePlayerStore.getState();
  if (!activeRun) return;
  const record = updateCopingRun(activeRun.record, { outcome });
  usePlayerStore.setState({ activeRun: { ...activeRun, record } });
}
