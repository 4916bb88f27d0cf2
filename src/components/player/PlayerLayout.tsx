import type { ReactElement, ReactNode } from 'react';

import { IconButton } from '@/src/components/ui/IconButton';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenLayout, type ScreenLayoutProps } from '@/src/components/ui/ScreenLayout';
import { closePlayer } from '@/src/stores/playerStore';

type Props = Omit<ScreenLayoutProps, 'header'> & { title: string; headerAction?: ReactNode };

export function PlayerLayout({ title, headerAction, ...layoutProps }: Props): ReactElement {
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          leading={<IconButton icon="close" label="Close" onPress={closePlayer} />}
          trailing={headerAction}
        />
      }
      {...layoutProps}
    />
  );
}
