import { useEffect, useState } from 'react';

import { TRANSITION_DURATION_MS } from '@/src/constants/theme';
import { clampStepIndex, getInitialStepIndex } from '@/src/lib/checkIns/checkInSteps';
import { saveDraftStep, useCheckIn } from '@/src/stores/checkInStore';
import { EMPTY_ANSWERS, REVIEW_STEP_INDEX } from '@/src/types/checkIn';

import { useIsScreenReaderEnabled } from './useScreenReader';

type StepState = {
  stepIndex: number;
  /** True on a step that a row of Review opened. Both directions then lead back to Review. */
  returnsToReview?: boolean;
  /** True while a selection is shown before the next step replaces it. */
  isAdvancing?: boolean;
};

export type CheckInSteps = StepState & {
  hasPreviousStep: boolean;
  showPreviousStep: () => void;
  showNextStep: () => void;
  /** Does nothing with a screen reader on, whose user confirms the selection with Next. */
  advanceAfterSelection: () => void;
  openStepFromReview: (stepIndex: number) => void;
};

/** Moves between the steps of the check-in of `date`, and stores the step of a draft. */
export function useCheckInSteps(date: string): CheckInSteps {
  const checkIn = useCheckIn(date);
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const [state, setState] = useState<StepState>({ stepIndex: getInitialStepIndex(checkIn) });

  // A screen above this one can delete the check-in. Review must not complete it with no ratings.
  const maxStepIndex = clampStepIndex(checkIn ?? EMPTY_ANSWERS, REVIEW_STEP_INDEX);
  if (state.stepIndex > maxStepIndex) setState({ stepIndex: maxStepIndex });

  const { stepIndex, returnsToReview = false, isAdvancing = false } = state;
  const nextStepIndex = returnsToReview ? REVIEW_STEP_INDEX : stepIndex + 1;
  const previousStepIndex = returnsToReview ? REVIEW_STEP_INDEX : stepIndex - 1;

  useEffect(() => {
    if (!isAdvancing) return;
    const timer = setTimeout(() => setState({ stepIndex: nextStepIndex }), TRANSITION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isAdvancing, nextStepIndex]);

  function showStep(nextState: StepState): void {
    saveDraftStep(date, nextState.stepIndex);
    setState(nextState);
  }

  function advanceAfterSelection(): void {
    if (isScreenReaderEnabled) return;
    saveDraftStep(date, nextStepIndex);
    setState({ ...state, isAdvancing: true });
  }

  return {
    ...state,
    // A complete check-in opens at Review, so going back from there leaves the screen.
    hasPreviousStep: returnsToReview || (stepIndex > 0 && checkIn?.status === 'draft'),
    showPreviousStep: () => showStep({ stepIndex: previousStepIndex }),
    showNextStep: () => showStep({ stepIndex: nextStepIndex }),
    advanceAfterSelection,
    openStepFromReview: (index) => showStep({ stepIndex: index, returnsToReview: true }),
  };
}
