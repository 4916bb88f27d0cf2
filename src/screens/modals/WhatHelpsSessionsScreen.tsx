import { useState, type ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { ListScreen } from '@/src/components/ui/ListScreen';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { Text } from '@/src/components/ui/Text';
import { DayListItem } from '@/src/components/whatHelps/DayListItem';
import { WhatHelpsCard } from '@/src/components/whatHelps/WhatHelpsCard';
import { useValueWhileFocused } from '@/src/hooks/useValueWhileFocused';
import { groupBy } from '@/src/lib/collections/groupBy';
import { getConditionName } from '@/src/lib/content/contentLabels';
import { formatDateRange } from '@/src/lib/dates/formatDates';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import { listSessionItems } from '@/src/lib/sessions/listSessionItems';
import { computeWhatHelps } from '@/src/lib/whatHelps/computeWhatHelps';
import { selectRowSessions } from '@/src/lib/whatHelps/rowKeys';
import type { ScreenProps } from '@/src/navigation/routes';
import { useProducts } from '@/src/stores/productStore';
import { useSessions } from '@/src/stores/sessionStore';

const PAGE_SIZE = 100;

export function WhatHelpsSessionsScreen({
  navigation,
  route,
}: ScreenProps<'WhatHelpsSessions'>): ReactElement {
  const query = route.params;
  const allSessions = useValueWhileFocused(useSessions());
  const products = useValueWhileFocused(useProducts());
  const [minSessionCount, setMinSessionCount] = useState(PAGE_SIZE);
  const sessions = selectRowSessions(allSessions, products, query, query.groupKey);
  const [row] = computeWhatHelps(sessions, products, query);
  const title = getConditionName(query.conditionId);

  if (!row) {
    return (
      <StackScreen title={title}>
        <EmptyState title="No sessions left here" message="They were changed or deleted.">
          <Button label="Back to What helps" onPress={() => navigation.goBack()} />
        </EmptyState>
      </StackScreen>
    );
  }

  const listedSessions = listSessionItems(sessions, null, minSessionCount).map(
    ({ session }) => session,
  );

  return (
    <ListScreen
      title={title}
      items={[...groupBy(listedSessions, ({ startedAt }) => getTimestampDate(startedAt))]}
      keyExtractor={([date]) => date}
      renderItem={([date, daySessions]) => (
        <DayListItem
          date={date}
          sessions={daySessions}
          onOpen={({ id }) => navigation.navigate('SessionEditor', { sessionId: id })}
        />
      )}
      onEndReached={() => setMinSessionCount(listedSessions.length + PAGE_SIZE)}
      header={
        <>
          <Text variant="caption" color="foregroundMuted" className="-mt-2 text-center">
            {query.range ? formatDateRange(query.range) : 'All dates'}
          </Text>
          <WhatHelpsCard row={row} />
        </>
      }
    />
  );
}
