import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '@/src/components/ui/Chip';
import { ChipGroup } from '@/src/components/ui/ChipGroup';
import { TextField } from '@/src/components/ui/TextField';
import { toggleItem } from '@/src/lib/collections/toggleItem';
import { useTriggers } from '@/src/stores/triggerStore';
import { MAX_TRIGGER_NOTE_LENGTH, type CheckInAnswers } from '@/src/types/checkIn';

type Props = { answers: CheckInAnswers; onChange: (changes: Partial<CheckInAnswers>) => void };

export function TriggersStep({ answers, onChange }: Props): ReactElement {
  // An archived trigger stays listed after it is unchecked, so that a stray tap can be undone.
  const [initialTriggerIds] = useState(answers.triggerIds);
  const triggers = useTriggers().filter(
    ({ id, archived }) => !archived || initialTriggerIds.includes(id),
  );

  return (
    <View className="gap-5">
      <ChipGroup label="Triggers">
        {triggers.map(({ id, label }) => (
          <Chip
            key={id}
            role="checkbox"
            label={label}
            isSelected={answers.triggerIds.includes(id)}
            onPress={() => onChange({ triggerIds: toggleItem(answers.triggerIds, id) })}
          />
        ))}
      </ChipGroup>
      <TextField
        label="In your own words (optional)"
        multiline
        maxLength={MAX_TRIGGER_NOTE_LENGTH}
        value={answers.triggerNote}
        onChangeText={(triggerNote) => onChange({ triggerNote })}
      />
    </View>
  );
}
