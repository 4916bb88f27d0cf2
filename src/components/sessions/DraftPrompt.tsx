import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { Illustration } from '@/src/components/ui/Illustration';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Section } from '@/src/components/ui/Section';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { useIsShortWindow } from '@/src/hooks/useIsShortWindow';
import { NEW_SESSION_DRAFT_ID, type SessionDraft } from '@/src/types/sessionDraft';

import { DraftRow } from './DraftRow';

type Props = { title: string; draft: SessionDraft; onResume: () => void; onDiscard: () => void };

export function DraftPrompt({ title, draft, onResume, onDiscard }: Props): ReactElement {
  const isNewSession = draft.id === NEW_SESSION_DRAFT_ID;
  const isShortWindow = useIsShortWindow();

  return (
    <StackScreen
      title={title}
      exitButton="close"
      footer={
        <>
          <Button label="Resume" onPress={onResume} />
          <Button label="Discard" variant="danger" onPress={onDiscard} />
        </>
      }
    >
      {!isShortWindow && <Illustration />}
      <Section
        title={isNewSession ? 'You have an unfinished session' : 'You have unsaved changes'}
        description={
          isNewSession
            ? 'Pick up where you left off, or discard it and start over.'
            : 'Pick up where you left off, or discard them and keep the session as it was.'
        }
      >
        <RowGroup>
          <DraftRow form={draft.form} />
        </RowGroup>
      </Section>
    </StackScreen>
  );
}
