import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';

import { ConditionFilter } from '@/src/components/sessions/ConditionFilter';
import { DraftRow } from '@/src/components/sessions/DraftRow';
import { EmptySessionList } from '@/src/components/sessions/EmptySessionList';
import { SessionListRow } from '@/src/components/sessions/SessionListRow';
import { Button } from '@/src/components/ui/Button';
import { CollapsedTitle } from '@/src/components/ui/CollapsedTitle';
import { ContentColumn } from '@/src/components/ui/ContentColumn';
import { LargeTitle } from '@/src/components/ui/LargeTitle';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { useCollapsingTitle } from '@/src/hooks/useCollapsingTitle';
import { useDeleteSession } from '@/src/hooks/useDeleteSession';
import { useValueWhileFocused } from '@/src/hooks/useValueWhileFocused';
import { listSessionItems } from '@/src/lib/sessions/listSessionItems';
import { useSessionDraft } from '@/src/stores/sessionDraftStore';
import { useSessions } from '@/src/stores/sessionStore';
import type { Session } from '@/src/types/session';
import { NEW_SESSION_DRAFT_ID } from '@/src/types/sessionDraft';

const TITLE = 'Sessions';
const PAGE_SIZE = 100;
const INITIAL_ROW_COUNT = 8;
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 7;

export function SessionsTab(): ReactElement {
  const navigation = useNavigation();
  const sessions = useValueWhileFocused(useSessions());
  const draft = useValueWhileFocused(useSessionDraft(NEW_SESSION_DRAFT_ID));
  const deleteSession = useDeleteSession();
  const { isCollapsed, onScroll } = useCollapsingTitle();
  const [conditionId, setConditionId] = useState<string | null>(null);
  const [minItemCount, setMinItemCount] = useState(PAGE_SIZE);
  const [isScrollEnabled, setIsScrollEnabled] = useState(true);
  const items = listSessionItems(sessions, conditionId, minItemCount);

  const openSession = ({ id }: Session): void =>
    navigation.navigate('SessionEditor', { sessionId: id });
  const requestDeletion = (session: Session): void => void deleteSession(session);

  function changeFilter(nextConditionId: string | null): void {
    setConditionId(nextConditionId);
    setMinItemCount(PAGE_SIZE);
  }

  function openNewSession(): void {
    // An active filter could exclude the new session, which would then appear to be unsaved.
    changeFilter(null);
    navigation.navigate('SessionEditor');
  }

  return (
    <View className="flex-1 bg-background">
      <FlatList
        data={items}
        keyExtractor={({ session }) => session.id}
        renderItem={({ item }) => (
          <SessionListRow
            {...item}
            onEdit={openSession}
            onDelete={requestDeletion}
            onScrollEnabledChange={setIsScrollEnabled}
          />
        )}
        ListHeaderComponent={
          <ContentColumn className="gap-3 pt-3.5">
            <LargeTitle
              title={TITLE}
              actions={<Button label="Log" icon="add" size="pill" onPress={openNewSession} />}
            />
            {sessions.length > 0 && (
              <ConditionFilter
                sessions={sessions}
                conditionId={conditionId}
                onChange={changeFilter}
              />
            )}
            {draft && (
              <RowGroup>
                <DraftRow form={draft.form} onPress={openNewSession} />
              </RowGroup>
            )}
          </ContentColumn>
        }
        ListEmptyComponent={
          <EmptySessionList
            conditionId={sessions.length > 0 ? conditionId : null}
            hasDraft={draft !== undefined}
            onLog={openNewSession}
            onClearFilter={() => changeFilter(null)}
          />
        }
        ListFooterComponent={<View className="h-6" />}
        initialNumToRender={INITIAL_ROW_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
        scrollEnabled={isScrollEnabled}
        scrollEventThrottle={32}
        onScroll={onScroll}
        onEndReached={() => setMinItemCount(items.length + PAGE_SIZE)}
      />
      <CollapsedTitle title={TITLE} isVisible={isCollapsed} />
    </View>
  );
}
