import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { useDeleteSession } from '@/src/hooks/useDeleteSession';
import { useHaptics } from '@/src/hooks/useHaptics';
import { useScrollToField } from '@/src/hooks/useScrollToField';
import { useSessionForm } from '@/src/hooks/useSessionForm';
import type { SessionSource } from '@/src/lib/sessions/sessionForm';
import {
  VALIDATED_FIELDS,
  validateSessionForm,
  type ValidatedField,
} from '@/src/lib/sessions/validateSessionForm';
import { useNow } from '@/src/stores/clockStore';
import { commitSession } from '@/src/stores/commitSession';
import { getDraftId } from '@/src/stores/sessionDraftStore';
import { useSessions } from '@/src/stores/sessionStore';
import { showSavedToast } from '@/src/stores/showSavedToast';
import type { Session } from '@/src/types/session';

import { SessionFields } from './SessionFields';
import { SessionProductCard } from './SessionProductCard';

type Props = { title: string; source: SessionSource };

export function SessionEditor({ title, source }: Props): ReactElement {
  const navigation = useNavigation();
  const playHaptic = useHaptics();
  const deleteSession = useDeleteSession();
  const now = useNow();
  const sessions = useSessions();
  const session = source.sessionId
    ? sessions.findLast(({ id }) => id === source.sessionId)
    : undefined;
  const { form, updateForm, closeDraft, isDraftClosed } = useSessionForm(source);
  const { scrollRef, contentRef, registerField, scrollToField } =
    useScrollToField<ValidatedField>();
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const liveResult = hasSubmitted ? validateSessionForm(form, now) : null;
  const errors = liveResult?.isValid === false ? liveResult.errors : {};

  function closeEditor(): void {
    closeDraft();
    navigation.goBack();
  }

  function submitForm(): void {
    if (isDraftClosed()) return;
    const result = validateSessionForm(form, new Date());
    if (!result.isValid) {
      setHasSubmitted(true);
      scrollToField(VALIDATED_FIELDS.find((field) => result.errors[field]) ?? 'product');
      return;
    }
    commitSession(session, result.values, result.productValues);
    playHaptic('save');
    showSavedToast('Session saved');
    closeEditor();
  }

  async function requestDeletion(savedSession: Session): Promise<void> {
    if (await deleteSession(savedSession)) closeEditor();
  }

  function openScanner(): void {
    // Android can destroy the app while the camera is open, so the draft is stored first.
    updateForm({});
    Keyboard.dismiss();
    navigation.navigate('Scanner', { draftId: getDraftId(source.sessionId) });
  }

  return (
    <StackScreen
      title={title}
      exitButton="close"
      scrollRef={scrollRef}
      footer={<Button label="Save session" onPress={submitForm} />}
    >
      <View ref={contentRef} className="gap-3">
        <SessionProductCard
          form={form}
          errors={errors.product}
          potencyRef={registerField('product')}
          onChange={updateForm}
          onScan={openScanner}
        />
        <SessionFields
          form={form}
          errors={errors}
          isRepeat={source.repeatSessionId !== undefined}
          registerField={registerField}
          onChange={updateForm}
        />
        {session && (
          <Button
            label="Delete session"
            icon="trash-outline"
            variant="danger"
            className="mt-3"
            onPress={() => void requestDeletion(session)}
          />
        )}
      </View>
    </StackScreen>
  );
}
