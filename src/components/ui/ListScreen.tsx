import type { ReactElement } from 'react';
import { FlatList, View, type FlatListProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContentColumn } from './ContentColumn';
import { StackHeader } from './StackHeader';

const INITIAL_ITEM_COUNT = 6;
/** In viewport heights. */
const RENDER_WINDOW_SIZE = 7;

type Props<Item> = Pick<FlatListProps<Item>, 'keyExtractor' | 'onEndReached'> & {
  title: string;
  items: Item[];
  renderItem: (item: Item) => ReactElement;
  header: ReactElement | null;
  /** The end of the list, or its empty state. */
  footer?: ReactElement | null;
};

/** The layout of `StackScreen`, with a virtualized list in place of its scroll view. */
export function ListScreen<Item>({
  title,
  items,
  renderItem,
  header,
  footer,
  ...listProps
}: Props<Item>): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();

  return (
    <View className="flex-1 bg-background" style={{ paddingBottom: bottomInset }}>
      <StackHeader title={title} />
      <FlatList
        {...listProps}
        data={items}
        renderItem={({ item }) => <ContentColumn>{renderItem(item)}</ContentColumn>}
        ListHeaderComponent={<ContentColumn className="gap-3 pt-2">{header}</ContentColumn>}
        ListFooterComponent={<ContentColumn className="pb-5 pt-3">{footer}</ContentColumn>}
        initialNumToRender={INITIAL_ITEM_COUNT}
        windowSize={RENDER_WINDOW_SIZE}
      />
    </View>
  );
}
