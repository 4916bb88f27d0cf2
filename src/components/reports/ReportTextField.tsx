import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { TextField } from '@/src/components/ui/TextField';
import { confirmDestructiveAction } from '@/src/stores/dialogStore';
import { updateReportFields, useReportFields } from '@/src/stores/reportStore';
import { MAX_REPORT_TEXT_LENGTH } from '@/src/types/report';

type Props = {
  field: 'providerQuestions' | 'providerNotes';
  /** Lowercase plural: `questions`. */
  noun: string;
  label: string;
  placeholder: string;
};

export function ReportTextField({ field, noun, label, placeholder }: Props): ReactElement {
  const text = useReportFields()[field];

  async function clearText(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: `Clear your ${noun}?`,
      message: `The ${noun} you wrote for your provider will be erased.`,
      confirmLabel: 'Clear',
    });
    if (isConfirmed) updateReportFields({ [field]: '' });
  }

  return (
    <View>
      <TextField
        multiline
        label={label}
        placeholder={placeholder}
        maxLength={MAX_REPORT_TEXT_LENGTH}
        value={text}
        onChangeText={(nextText) => updateReportFields({ [field]: nextText })}
      />
      {text !== '' && (
        <Button
          label={`Clear ${noun}`}
          variant="plain"
          size="compact"
          className="self-end"
          onPress={() => void clearText()}
        />
      )}
    </View>
  );
}
