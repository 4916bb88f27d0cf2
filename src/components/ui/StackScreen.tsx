import type { ReactElement } from 'react';

import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';
import { StackHeader, type StackHeaderProps } from './StackHeader';

type Props = Omit<ScreenLayoutProps, 'header'> & StackHeaderProps;

/** The layout of a screen that is pushed on the stack. */
export function StackScreen({ footer, scrollRef, children, ...headerProps }: Props): ReactElement {
  return (
    <ScreenLayout header={<StackHeader {...headerProps} />} footer={footer} scrollRef={scrollRef}>
      {children}
    </ScreenLayout>
  );
}
