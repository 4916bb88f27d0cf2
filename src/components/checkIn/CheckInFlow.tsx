import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useAndroidBack } from '@/src/hooks/useAndroidBack';
import { useCheckInSteps } from '@/src/hooks/useCheckInSteps';
import { useHaptics } from '@/src/hooks/useHaptics';
import { useLowMoodSupport } from '@/src/hooks/useLowMoodSupport';
import { canAdvanceFromStep } from '@/src/lib/checkIns/checkInSteps';
import { formatCheckInTitle } from '@/src/lib/checkIns/formatCheckInTitle';
import { completeDraft, saveCheckInAnswers, useCheckIn } from '@/src/stores/checkInStore';
import { useToday } from '@/src/stores/clockStore';
import { EMPTY_ANSWERS, REVIEW_STEP_INDEX } from '@/src/types/checkIn';

import { StepAnswers } from './StepAnswers';
import { StepFooter } from './StepFooter';
import { StepLayout } from './StepLayout';
import { StepQuestion } from './StepQuestion';

type Props = { date: string; onClose: () => void };

/** The eight steps of the check-in of `date`. Every change is stored at once. */
export function CheckInFlow({ date, onClose }: Props): ReactElement {
  const today = useToday();
  const checkIn = useCheckIn(date);
  const steps = useCheckInSteps(date);
  const playHaptic = useHaptics();
  const isFocused = useIsFocused();
  useAndroidBack(steps.hasPreviousStep ? steps.showPreviousStep : onClose, isFocused);
  useLowMoodSupport(date);

  const answers = checkIn ?? EMPTY_ANSWERS;
  const isReview = steps.stepIndex === REVIEW_STEP_INDEX;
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
      footer={
        <StepFooter
          label={isReview ? finishLabel : nextLabel}
          canAdvance={canAdvanceFromStep(answers, steps.stepIndex)}
          onAdvance={isReview ? finishCheckIn : steps.showNextStep}
        />
      }
    >
      <StepQuestion stepIndex={steps.stepIndex} isToday={date === today} />
      <StepAnswers
        steps={steps}
        answers={answers}
        onChange={(changes) => saveCheckInAnswers(date, changes)}
      />
    </StepLayout>
  );
}
