import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenLayout, type ScreenLayoutProps } from '@/src/components/ui/ScreenLayout';
import { useDoubleTapGuard } from '@/src/hooks/useDoubleTapGuard';
import { closePlayer } from '@/src/stores/playerStore';

type Props = Omit<ScreenLayoutProps, 'header'> & { title: string; headerAction?: ReactNode };

/** The frame of each of the player's screens, which all appear under the finger that opened them. */
export function PlayerLayout({ title, headerAction, ...layoutProps }: Props): ReactElement {
  const isGuarding = useDoubleTapGuard();
  return (
    <View
      // A flattened view would move its native children when the guard lifts.
      collapsable={false}
      className={`flex-1 ${isGuarding ? 'pointer-events-none' : 'pointer-events-auto'}`}
    >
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
    </View>
  );
}
