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
  onFormClose: () => void;
};

export function ActiveTriggerRow({ trigger, onArchive, onFormClose }: Props): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);

  function closeForm(): void {
    setIsRenaming(false);
    onFormClose();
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
            closeForm();
          }}
        >
          <Button label="Cancel" variant="secondary" size="compact" onPress={closeForm} />
        </TriggerLabelForm>
      </View>
    );
  }

  return (
    <ListRow
      title={trigger.label}
      accessory={
        <View className="-my-2 -mr-2 ml-auto flex-row">
          <IconButton
            icon="create-outline"
            label={`Rename ${trigger.label}`}
            onPress={() => setIsRenaming(true)}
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
