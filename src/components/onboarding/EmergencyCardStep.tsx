import type { ReactElement } from 'react';

import { EmergencyCardFields } from '@/src/components/emergencyCard/EmergencyCardFields';

import { StepIntro } from './StepIntro';

const FIELD_NAMES = ['calmingMethods', 'contactName', 'contactPhone'] as const;

export function EmergencyCardStep(): ReactElement {
  return (
    <>
      <StepIntro
        icon="id-card"
        tone="info"
        title="Start an emergency card"
        message="It tells someone how to help when talking is hard. Fill in what you like, or leave it for later."
      />
      <EmergencyCardFields fieldNames={FIELD_NAMES} />
    </>
  );
}
