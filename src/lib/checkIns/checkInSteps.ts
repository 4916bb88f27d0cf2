import {
  CHECK_IN_STEP_IDS,
  CLUSTER_IDS,
  REVIEW_STEP_INDEX,
  type CheckIn,
  type CheckInAnswers,
  type CheckInStepId,
} from '@/src/types/checkIn';

export function getStepId(stepIndex: number): CheckInStepId {
  return CHECK_IN_STEP_IDS[stepIndex] ?? 'review';
}

/** `Step 3 of 8` for a `stepIndex` of 2. */
export function formatStepNumber(stepIndex: number): string {
  return `Step ${stepIndex + 1} of ${CHECK_IN_STEP_IDS.length}`;
}

export function isOptionalStep(stepIndex: number): boolean {
  return stepIndex >= CLUSTER_IDS.length && stepIndex < REVIEW_STEP_INDEX;
}

/** Returns false on the step of an unrated cluster. Every other question is optional. */
export function canAdvanceFromStep(answers: CheckInAnswers, stepIndex: number): boolean {
  const clusterId = CLUSTER_IDS[stepIndex];
  return clusterId === undefined || answers[clusterId] !== null;
}

/** Returns `stepIndex`, or the step of the first unrated cluster if that is earlier. */
export function clampStepIndex(answers: CheckInAnswers, stepIndex: number): number {
  const unratedIndex = CLUSTER_IDS.findIndex((clusterId) => answers[clusterId] === null);
  return unratedIndex === -1 ? stepIndex : Math.min(stepIndex, unratedIndex);
}

/** Returns the step at which `checkIn` opens. It is never past an unrated cluster. */
export function getInitialStepIndex(checkIn: CheckIn | undefined): number {
  if (!checkIn) return 0;
  if (checkIn.status === 'complete') return REVIEW_STEP_INDEX;
  return clampStepIndex(checkIn, checkIn.step);
}
