import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { useCollapsingTitle } from '@/src/hooks/useCollapsingTitle';

import { CollapsedTitle } from './CollapsedTitle';
import { ContentColumn } from './ContentColumn';
import { LargeTitle, type LargeTitleProps } from './LargeTitle';

type Props = LargeTitleProps & { children?: ReactNode };

/** The scrolling layout of a tab, with a large title that collapses. */
export function TabScreen({ children, ...titleProps }: Props): ReactElement {
  const { isCollapsed, onScroll } = useCollapsingTitle();
  return (
    <View className="flex-1 bg-background">
      <ScrollView onScroll={onScroll} scrollEventThrottle={32}>
        <ContentColumn className="gap-3 pb-6 pt-3.5">
          <LargeTitle {...titleProps} />
          {children}
        </ContentColumn>
      </ScrollView>
      <CollapsedTitle title={titleProps.title} isVisible={isCollapsed} />
    </View>
  );
}
