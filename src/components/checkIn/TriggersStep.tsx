import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { CheckboxChips } from '@/src/components/ui/CheckboxChips';
import { TextField } from '@/src/components/ui/TextField';
import { useTriggers } from '@/src/stores/triggerStore';
import { MAX_TRIGGER_NOTE_LENGTH, type CheckInAnswers } from '@/src/types/checkIn';

type Props = { answers: CheckInAnswers; onChange: (changes: Partial<CheckInAnswers>) => void };

export function TriggersStep({ answers, onChange }: Props): ReactElement {
  const navigation = useNavigation();
  // An archived trigger stays listed after it is unchecked, so that a stray tap can be undone.
  const [initialTriggerIds] = useState(answers.triggerIds);
  const triggers = useTriggers().filter(
    ({ id, archived }) =>
      !archived || initialTriggerIds.includes(id) || answers.triggerIds.includes(id),
  );

  return (
    <View className="gap-5">
      <CheckboxChips
        label="Triggers"
        options={triggers}
        selectedIds={answers.triggerIds}
        onChange={(triggerIds) => onChange({ triggerIds })}
      />
      <TextField
        label="In your own words"
        multiline
        maxLength={MAX_TRIGGER_NOTE_LENGTH}
        value={answers.triggerNote}
        onChangeText={(triggerNote) => onChange({ triggerNote })}
      />
      <Button
        label="Edit trigger list"
        variant="plain"
        size="compact"
        onPress={() => navigation.navigate('Triggers')}
      />
    </View>
  );
}
