import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DraftPrompt } from '@/src/components/sessions/DraftPrompt';
import { SessionEditor } from '@/src/components/sessions/SessionEditor';
import { useDoubleTapGuard } from '@/src/hooks/useDoubleTapGuard';
import type { SessionSource } from '@/src/lib/sessions/sessionForm';
import type { ScreenProps } from '@/src/navigation/routes';
import {
  discardSessionDraft,
  getDraftId,
  useScanHandoffStore,
  useSessionDraft,
} from '@/src/stores/sessionDraftStore';

export function SessionEditorScreen({ route }: ScreenProps<'SessionEditor'>): ReactElement {
  const source = route.params ?? {};
  // A link can replace the parameters of an open editor, which must then start over.
  return <EditorFlow key={JSON.stringify(source)} source={source} />;
}

/** Offers to resume or discard an earlier draft, and then shows the editor. */
function EditorFlow({ source }: { source: SessionSource }): ReactElement {
  const title = source.sessionId ? 'Edit session' : 'New session';
  const draft = useSessionDraft(getDraftId(source.sessionId));
  const isScanHandoff = useScanHandoffStore((state) => state.isPending);
  const [step, setStep] = useState<'prompt' | 'answered' | 'editor'>(
    draft && !isScanHandoff ? 'prompt' : 'editor',
  );

  useEffect(() => useScanHandoffStore.setState({ isPending: false }), []);

  if (step === 'prompt' && draft) {
    return (
      <DraftPrompt
        title={title}
        draft={draft}
        onResume={() => setStep('answered')}
        onDiscard={() => {
          discardSessionDraft(draft.id);
          setStep('answered');
        }}
      />
    );
  }

  const editor = <SessionEditor title={title} source={source} />;
  return step === 'editor' ? editor : <DoubleTapGuard>{editor}</DoubleTapGuard>;
}

/** "Save session" appears under the finger that answered the prompt. */
function DoubleTapGuard({ children }: { children: ReactElement }): ReactElement {
  const isGuarding = useDoubleTapGuard();
  return (
    <View
      collapsable={false}
      className={`flex-1 ${isGuarding ? 'pointer-events-none' : 'pointer-events-auto'}`}
    >
      {children}
    </View>
  );
}
