import type { ReactElement } from 'react';

import type { CheckInSteps } from '@/src/hooks/useCheckInSteps';
import { getStepId } from '@/src/lib/checkIns/checkInSteps';
import type { CheckInAnswers } from '@/src/types/checkIn';

import { ClusterStep } from './ClusterStep';
import { MoodStep } from './MoodStep';
import { ReviewStep } from './ReviewStep';
import { SleepStep } from './SleepStep';
import { TriggersStep } from './TriggersStep';

type Props = {
  steps: CheckInSteps;
  answers: CheckInAnswers;
  isDense: boolean;
  onChange: (changes: Partial<CheckInAnswers>) => void;
};

/** The controls of the current step. */
export function StepAnswers({ steps, answers, isDense, onChange }: Props): ReactElement {
  const stepId = getStepId(steps.stepIndex);

  function selectAnswer(changes: Partial<CheckInAnswers>): void {
    onChange(changes);
    steps.advanceAfterSelection();
  }

  switch (stepId) {
    case 'mood':
      return (
        <MoodStep
          value={answers.mood}
          isDense={isDense}
          onSelect={(mood) => selectAnswer({ mood })}
          onClear={() => onChange({ mood: null })}
        />
      );
    case 'sleep':
      return <SleepStep answers={answers} onChange={onChange} />;
    case 'triggers':
      return <TriggersStep answers={answers} onChange={onChange} />;
    case 'review':
      return <ReviewStep answers={answers} onOpenStep={steps.openStepFromReview} />;
    default:
      return (
        <ClusterStep
          clusterId={stepId}
          value={answers[stepId]}
          isDense={isDense}
          onSelect={(rating) => selectAnswer({ [stepId]: rating })}
        />
      );
  }
}
