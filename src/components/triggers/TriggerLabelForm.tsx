import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { TextField } from '@/src/components/ui/TextField';
import { parseTriggerLabel } from '@/src/lib/triggers/parseTriggerLabel';
import { useTriggers } from '@/src/stores/triggerStore';
import { MAX_TRIGGER_LABEL_LENGTH, type TriggerOption } from '@/src/types/trigger';

type Props = {
  /** The trigger to rename. Without it, the form names a new one. */
  trigger?: TriggerOption;
  fieldLabel: string;
  hint: string;
  submitLabel: string;
  onSubmit: (label: string) => void;
  /** A second button, shown beside the submit button. */
  children?: ReactNode;
};

export function TriggerLabelForm({
  trigger,
  fieldLabel,
  hint,
  submitLabel,
  onSubmit,
  children,
}: Props): ReactElement {
  const otherTriggers = useTriggers().filter(({ id }) => id !== trigger?.id);
  const [text, setText] = useState(trigger?.label ?? '');
  const [error, setError] = useState<string | null>(null);

  function submitText(): void {
    const result = parseTriggerLabel(text, otherTriggers);
    if (!result.isValid) return setError(result.error);
    setText('');
    onSubmit(result.label);
  }

  return (
    <View className="gap-3">
      <TextField
        label={fieldLabel}
        hint={hint}
        error={error}
        value={text}
        maxLength={MAX_TRIGGER_LABEL_LENGTH}
        autoFocus={trigger !== undefined}
        returnKeyType="done"
        onChangeText={(nextText) => {
          setText(nextText);
          setError(null);
        }}
        onSubmitEditing={submitText}
      />
      <ButtonRow>
        {children}
        <Button label={submitLabel} size="compact" isDisabled={text === ''} onPress={submitText} />
      </ButtonRow>
    </View>
  );
}
