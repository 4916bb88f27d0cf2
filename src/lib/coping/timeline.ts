import { MS_PER_SECOND } from '@/src/constants/time';
import type { BreathingStep, CopingScript, GuidanceStep } from '@/src/types/copingTool';

export type BreathPhase = 'inhale' | 'hold' | 'exhale';

type CueContent = {
  title: string;
  text: string;
  /** What is spoken or announced when the cue starts. */
  speech: string | null;
  seconds: number;
  /** The animation's intensity, from 0 to 1, at the start and at the end of the cue. */
  startLevel: number;
  endLevel: number;
  breathPhase?: BreathPhase;
  focus?: GuidanceStep['focus'];
  showsDate?: boolean;
  /** A sentence that is shown and spoken instead of `title`. */
  prompt?: string;
};

/** One instruction. It is current from `startMs`, inclusive, to `endMs`, exclusive. */
export type Cue = CueContent & {
  startMs: number;
  endMs: number;
  stepIndex: number;
  indexInStep: number;
  stepCueCount: number;
};

export type Timeline = { cues: Cue[]; durationMs: number };

const INHALE = { breathPhase: 'inhale', title: 'Breathe in', startLevel: 0, endLevel: 1 } as const;
const EXHALE = { breathPhase: 'exhale', title: 'Breathe out', startLevel: 1, endLevel: 0 } as const;
const HOLD = { breathPhase: 'hold', title: 'Hold' } as const;

export const BREATH_PATTERNS = {
  slow: [
    { ...INHALE, seconds: 4 },
    { ...EXHALE, seconds: 6 },
  ],
  box: [
    { ...INHALE, seconds: 4 },
    { ...HOLD, seconds: 4, startLevel: 1, endLevel: 1 },
    { ...EXHALE, seconds: 4 },
    { ...HOLD, seconds: 4, startLevel: 0, endLevel: 0 },
  ],
} as const;

/** The step's text is spoken once, during its first exhalation. */
function expandBreathingStep({ pattern, cycleCount, text }: BreathingStep): CueContent[] {
  return Array.from({ length: cycleCount }, (_, cycleIndex) =>
    BREATH_PATTERNS[pattern].map((phase) => {
      const speaksText = cycleIndex === 0 && phase.breathPhase === 'exhale';
      return { ...phase, text, speech: speaksText ? `${phase.title}. ${text}` : phase.title };
    }),
  ).flat();
}

/** The step's title is spoken once, with its first cue. */
function expandGuidanceStep(step: GuidanceStep, initialLevel: number): CueContent[] {
  const { title, focus } = step;
  let endLevel = initialLevel;
  return step.cues.map(({ text, seconds, level, showsDate, isSilent }, index) => {
    const startLevel = endLevel;
    endLevel = level ?? startLevel;
    const speech = isSilent ? null : index === 0 ? `${title}. ${text}` : text;
    return { title, text, speech, seconds, startLevel, endLevel, focus, showsDate };
  });
}

/** Flattens the steps of `script` into contiguous cues. `prompt` is added to the first cue. */
export function createTimeline(script: CopingScript, prompt?: string): Timeline {
  const cues: Cue[] = [];
  let durationMs = 0;
  // Breathing has its own animation, so the tool's animation resumes at the level it last had.
  let guidanceLevel = 0;

  script.steps.forEach((step, stepIndex) => {
    const contents =
      step.type === 'breathing'
        ? expandBreathingStep(step)
        : expandGuidanceStep(step, guidanceLevel);

    contents.forEach((content, indexInStep) => {
      const startMs = durationMs;
      durationMs += content.seconds * MS_PER_SECOND;
      if (step.type === 'guidance') guidanceLevel = content.endLevel;
      const stepCueCount = contents.length;
      cues.push({ ...content, startMs, endMs: durationMs, stepIndex, indexInStep, stepCueCount });
    });
  });

  const [firstCue] = cues;
  if (firstCue && prompt) cues[0] = { ...firstCue, prompt, speech: `${prompt} ${firstCue.text}` };
  return { cues, durationMs };
}

/** Returns the cue that is current at `elapsedMs`, or the last cue from the end onward. */
export function getCueAt({ cues }: Timeline, elapsedMs: number): Cue {
  const cue = cues.find(({ endMs }) => elapsedMs < endMs) ?? cues.at(-1);
  if (!cue) throw new Error('Expected a timeline with at least one cue');
  return cue;
}

/** Returns the start of the step after the one at `elapsedMs`, or the end of the timeline. */
export function getNextStepStartMs(timeline: Timeline, elapsedMs: number): number {
  const { stepIndex } = getCueAt(timeline, elapsedMs);
  return timeline.cues.find((cue) => cue.stepIndex > stepIndex)?.startMs ?? timeline.durationMs;
}

/** Rounds up, so that a countdown never shows 0 while time remains. */
export function getRemainingSeconds(endMs: number, elapsedMs: number): number {
  return Math.ceil((endMs - elapsedMs) / MS_PER_SECOND);
}
