import type { ComponentProps, ComponentType, PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { SwipeRow as LibrarySwipeRow } from 'react-native-swipe-list-view';

import { ContentColumn } from '@/src/components/ui/ContentColumn';
import { Divider } from '@/src/components/ui/Divider';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { formatRelativeDate } from '@/src/lib/dates/formatDates';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import type { SessionListItem } from '@/src/lib/sessions/listSessionItems';
import { useToday } from '@/src/stores/clockStore';
import type { Session } from '@/src/types/session';

import { SessionRow } from './SessionRow';

// The library's types predate React 18 and omit `children`.
const SwipeRow: ComponentType<PropsWithChildren<ComponentProps<typeof LibrarySwipeRow>>> =
  LibrarySwipeRow;

/** The library's default of 2 points would turn the tap of a shaking hand into a swipe. */
const SWIPE_START_DISTANCE = 14;
const SWIPE_DELETE_DISTANCE = 64;
const SWIPE_MAX_DISTANCE = 112;
const SPRING_FRICTION = 12;
const ACCESSIBILITY_ACTIONS = [{ name: 'delete', label: 'Delete' }];

type Props = SessionListItem & {
  onEdit: (session: Session) => void;
  onDelete: (session: Session) => void;
  onScrollEnabledChange: (isEnabled: boolean) => void;
};

/** One slice of a day's card. A swipe to the left asks to delete, and the row springs back. */
export function SessionListRow({
  session,
  isFirstOfDay,
  isLastOfDay,
  onEdit,
  onDelete,
  onScrollEnabledChange,
}: Props): ReactElement {
  const today = useToday();
  const topClass = isFirstOfDay ? 'rounded-t-card border-t' : '';
  const bottomClass = isLastOfDay ? 'rounded-b-card border-b' : '';

  return (
    <ContentColumn>
      {isFirstOfDay && (
        <Text role="heading" variant="overline" color="foregroundMuted" className="pb-3 pt-5">
          {formatRelativeDate(getTimestampDate(session.startedAt), today)}
        </Text>
      )}
      <View
        className={`overflow-hidden border-x border-border bg-surface ${topClass} ${bottomClass}`}
      >
        <SwipeRow
          disableRightSwipe
          disableHiddenLayoutCalculation
          closeOnRowPress={false}
          friction={SPRING_FRICTION}
          directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
          stopRightSwipe={-SWIPE_MAX_DISTANCE}
          setScrollEnabled={onScrollEnabledChange}
          swipeGestureEnded={(_key, { translateX }) => {
            if (translateX <= -SWIPE_DELETE_DISTANCE) onDelete(session);
          }}
        >
          <DeleteBackdrop />
          <RowSurface hasDivider={!isFirstOfDay}>
            <SessionRow
              session={session}
              accessibilityActions={ACCESSIBILITY_ACTIONS}
              onAccessibilityAction={({ nativeEvent }) => {
                if (nativeEvent.actionName === 'delete') onDelete(session);
              }}
              onPress={() => onEdit(session)}
            />
          </RowSurface>
        </SwipeRow>
      </View>
    </ContentColumn>
  );
}

// SwipeRow adds props of its own to both children, so neither of them is a bare View.

function DeleteBackdrop(): ReactElement {
  return (
    <View aria-hidden className="flex-1 items-end justify-center bg-danger-container pr-6">
      <Icon name="trash-outline" size={24} color="danger" />
    </View>
  );
}

function RowSurface(props: { hasDivider: boolean; children: ReactElement }): ReactElement {
  return (
    <View className="bg-surface px-4">
      {props.hasDivider && <Divider />}
      {props.children}
    </View>
  );
}
