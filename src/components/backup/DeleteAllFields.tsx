import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/src/components/ui/Card';
import { IconTile } from '@/src/components/ui/IconTile';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { CONFIRMATION_WORD, type DeleteAllForm } from '@/src/hooks/useDeleteAllForm';

type Props = {
  form: DeleteAllForm;
  /** Shown between the warning and the field. */
  children?: ReactNode;
};

export function DeleteAllFields({ form, children }: Props): ReactElement {
  const { contentRef, registerField } = form.scroller;

  return (
    <View ref={contentRef} className="gap-3">
      <Card>
        <View className="flex-row items-center gap-3">
          <IconTile icon="trash" tone="danger" />
          <Text role="heading" variant="section" className="flex-1">
            This can’t be undone
          </Text>
        </View>
        <Text color="foregroundSecondary">
          It erases every check-in, session, product and break on this phone, along with your coping
          history, emergency card, report notes, settings and reminders.
        </Text>
        <Text variant="caption" color="foregroundMuted">
          Backups, spreadsheets and reports that you saved or sent stay where they are.
        </Text>
      </Card>
      {children}
      <View ref={registerField('confirmation')}>
        <TextField
          label={`Type ${CONFIRMATION_WORD} to confirm`}
          value={form.confirmation}
          error={form.error}
          readOnly={form.isBusy}
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={form.setConfirmation}
        />
      </View>
    </View>
  );
}
