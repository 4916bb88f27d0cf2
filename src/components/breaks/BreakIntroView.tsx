import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { SubScreen } from '@/src/components/ui/SubScreen';
import breakEducation from '@/src/constants/breakEducation.json';

import { EducationSection } from './EducationSection';
import { PastBreaksLink } from './PastBreaksLink';

const EDUCATION_CARDS = [...breakEducation.topics, ...breakEducation.stages];

type Props = { onPlan: () => void; onOpenHistory: () => void };

export function BreakIntroView({ onPlan, onOpenHistory }: Props): ReactElement {
  return (
    <SubScreen title="Tolerance break" footer={<Button label="Plan a break" onPress={onPlan} />}>
      <EmptyState
        icon="hourglass"
        title="Time off, on your terms"
        message="Pick a number of days without cannabis and check them off as you go."
      />
      <PastBreaksLink onPress={onOpenHistory} />
      <EducationSection title="About breaks" cards={EDUCATION_CARDS} />
    </SubScreen>
  );
}
