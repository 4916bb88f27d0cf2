import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAndroidBack } from '@/src/hooks/useAndroidBack';
import { useCheckInSteps } from '@/src/hooks/useCheckInSteps';
import { useHaptics } from '@/src/hooks/useHaptics';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { useLowMoodSupport } from '@/src/hooks/useLowMoodSupport';
import { canAdvanceFromStep, getStepId } from '@/src/lib/checkIns/checkInSteps';
import { formatCheckInTitle } from '@/src/lib/checkIns/formatCheckInTitle';
import { completeDraft, saveCheckInAnswers, useCheckIn } from '@/src/stores/checkInStore';
import { useToday } from '@/src/stores/clockStore';
import { EMPTY_ANSWERS, REVIEW_STEP_INDEX } from '@/src/types/checkIn';

import { StepAnswers } from './StepAnswers';
import { StepFooter } from './StepFooter';
import { StepLayout } from './StepLayout';
import { StepQuestion } from './StepQuestion';

/** The height that a question, five answers and the footer need at their regular size. */
const MIN_REGULAR_HEIGHT = 750;

type Props = { date: string; onClose: () => void };

/** The eight steps of the check-in of `date`. Every change is stored at once. */
export function CheckInFlow({ date, onClose }: Props): ReactElement {
  const today = useToday();
  const checkIn = useCheckIn(date);
  const steps = useCheckInSteps(date);
  const playHaptic = useHaptics();
  const isFocused = useIsFocused();
  const isDense = useIsShortWindow(MIN_REGULAR_HEIGHT);
  useAndroidBack(steps.hasPreviousStep ? steps.showPreviousStep : onClose, isFocused);
  useLowMoodSupport(date);

  const answers = checkIn ?? EMPTY_ANSWERS;
  const isReview = steps.stepIndex === REVIEW_STEP_INDEX;
  // In a short window a fixed footer hides the highest ratings and part of the sleep step.
  const isFooterFixed = !isDense || isReview || getStepId(steps.stepIndex) === 'triggers';
  const finishLabel = checkIn?.status === 'complete' ? 'Done' : 'Finish';
  const nextLabel = steps.returnsToReview ? 'Back to review' : 'Next';

  function finishCheckIn(): void {
    completeDraft(date);
    playHaptic('save');
    onClose();
  }

  return (
    <StepLayout
      key={steps.stepIndex}
      title={formatCheckInTitle(date, today)}
      steps={steps}
      onClose={onClose}
      isFooterFixed={isFooterFixed}
      footer={
        <StepFooter
          label={isReview ? finishLabel : nextLabel}
          canAdvance={canAdvanceFromStep(answers, steps.stepIndex)}
          onAdvance={isReview ? finishCheckIn : steps.showNextStep}
        />
      }
    >
      <StepQuestion stepIndex={steps.stepIndex} isToday={date === today} isDense={isDense} />
      <StepAnswers
        steps={steps}
        answers={answers}
        isDense={isDense}
        onChange={(changes) => saveCheckInAnswers(date, changes)}
      />
    </StepLayout>
  );
}
