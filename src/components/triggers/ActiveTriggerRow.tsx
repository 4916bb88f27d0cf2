import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { IconButton } from '@/src/components/ui/IconButton';
import { ListRow } from '@/src/components/ui/ListRow';
import { updateTrigger } from '@/src/stores/triggerStore';
import type { TriggerOption } from '@/src/types/trigger';

import { TriggerLabelForm } from './TriggerLabelForm';

type Props = {
  trigger: TriggerOption;
  onArchive: () => void;
  /** Called when the row changes its height, which moves other controls under the finger. */
  onResize: () => void;
};

export function ActiveTriggerRow({ trigger, onArchive, onResize }: Props): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);

  function toggleRenaming(): void {
    setIsRenaming(!isRenaming);
    onResize();
  }

  if (isRenaming) {
    return (
      <View className="py-3">
        <TriggerLabelForm
          trigger={trigger}
          fieldLabel={`New name for ${trigger.label}`}
          hint="Past check-ins will show the new name."
          submitLabel="Save"
          onSubmit={(label) => {
            updateTrigger(trigger, { label });
            toggleRenaming();
          }}
        >
          <Button label="Cancel" variant="secondary" size="compact" onPress={toggleRenaming} />
        </TriggerLabelForm>
      </View>
    );
  }

  return (
    <ListRow
      title={trigger.label}
      trailing={
        <View className="-my-2 -mr-2 flex-row">
          <IconButton
            icon="create-outline"
            label={`Rename ${trigger.label}`}
            onPress={toggleRenaming}
          />
          <IconButton
            icon="archive-outline"
            label={`Archive ${trigger.label}`}
            onPress={onArchive}
          />
        </View>
      }
    />
  );
}
