import type { ReactElement } from 'react';

import { TriggerLabelForm } from '@/src/components/triggers/TriggerLabelForm';
import { TriggerLists } from '@/src/components/triggers/TriggerLists';
import { Card } from '@/src/components/ui/Card';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { showSavedToast } from '@/src/stores/showSavedToast';
import { addTrigger } from '@/src/stores/triggerStore';

export function TriggersScreen(): ReactElement {
  return (
    <StackScreen title="Triggers">
      <Card>
        <TriggerLabelForm
          fieldLabel="New trigger"
          hint="A word or two, in your own terms."
          submitLabel="Add trigger"
          onSubmit={(label) => {
            addTrigger(label);
            showSavedToast(`Added “${label}”`);
          }}
        />
      </Card>
      <TriggerLists />
    </StackScreen>
  );
}
