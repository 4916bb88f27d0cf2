import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { createInitialForm, isSameForm, type SessionSource } from '@/src/lib/sessions/sessionForm';
import { useNow } from '@/src/stores/clockStore';
import {
  discardSessionDraft,
  findSessionDraft,
  getDraftId,
  saveSessionDraft,
  useSessionDraft,
} from '@/src/stores/sessionDraftStore';
import { useSessions } from '@/src/stores/sessionStore';
import { showSavedToast } from '@/src/stores/showSavedToast';
import type { SessionForm } from '@/src/types/sessionDraft';

type SessionFormState = {
  form: SessionForm;
  /** Stores `changes` in the draft, which is created on the first call. */
  updateForm: (changes: Partial<SessionForm>) => void;
  /** Removes the draft, and keeps its values on screen for the closing animation. */
  closeDraft: () => void;
  /** The screen takes touches during that animation, and they must have no effect. */
  isDraftClosed: () => boolean;
};

/** The editor's form. Its state is the stored draft, which the scanner also writes to. */
export function useSessionForm(source: SessionSource): SessionFormState {
  const navigation = useNavigation();
  const sessions = useSessions();
  const now = useNow();
  const draftId = getDraftId(source.sessionId);
  const [baseForm, setBaseForm] = useState(() => createInitialForm(source, sessions, now));
  const form = useSessionDraft(draftId)?.form ?? baseForm;
  const isClosedRef = useRef(false);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const draft = findSessionDraft(draftId);
        if (!draft) return;
        if (isSameForm(draft.form, baseForm)) discardSessionDraft(draftId);
        else showSavedToast('Kept as a draft. You can finish it later.');
      }),
    [navigation, draftId, baseForm],
  );

  // Declared apart from the result and without reading `form`, so that React Compiler keeps its
  // identity and a keystroke re-renders only its own field.
  function updateForm(changes: Partial<SessionForm>): void {
    if (isClosedRef.current) return;
    saveSessionDraft(draftId, { ...(findSessionDraft(draftId)?.form ?? baseForm), ...changes });
  }

  return {
    form,
    updateForm,
    closeDraft() {
      isClosedRef.current = true;
      setBaseForm(form);
      discardSessionDraft(draftId);
    },
    isDraftClosed: () => isClosedRef.current,
  };
}
