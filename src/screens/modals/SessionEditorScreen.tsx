import { useEffect, useState, type ReactElement } from 'react';

import { DraftPrompt } from '@/src/components/sessions/DraftPrompt';
import { SessionEditor } from '@/src/components/sessions/SessionEditor';
import type { SessionSource } from '@/src/lib/sessions/sessionForm';
import type { ScreenProps } from '@/src/navigation/routes';
import {
  discardSessionDraft,
  getDraftId,
  syncDraftRating,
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
  const [isPrompting, setIsPrompting] = useState(draft !== undefined && !isScanHandoff);

  useEffect(() => useScanHandoffStore.setState({ isPending: false }), []);

  if (isPrompting && draft) {
    return (
      <DraftPrompt
        title={title}
        draft={draft}
        onResume={() => {
          syncDraftRating(draft);
          setIsPrompting(false);
        }}
        onDiscard={() => {
          discardSessionDraft(draft.id);
          setIsPrompting(false);
        }}
      />
    );
  }

  return <SessionEditor title={title} source={source} />;
}
