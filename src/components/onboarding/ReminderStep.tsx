import type { ReactElement } from 'react';

import { ReminderPreview } from '@/src/components/reminders/ReminderPreview';
import { ReminderSettings } from '@/src/components/reminders/ReminderSettings';

import { StepIntro } from './StepIntro';

export function ReminderStep(): ReactElement {
  return (
    <>
      <StepIntro
        icon="notifications"
        title="Want a reminder?"
        message="It’s optional, and you can change it in Settings. Missing a day is fine."
      />
      <ReminderSettings />
      <ReminderPreview />
    </>
  );
}
