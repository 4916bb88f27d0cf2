import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { ScreenHeader } from '@/src/components/ui/ScreenHeader';
import { ScreenLayout } from '@/src/components/ui/ScreenLayout';
import { useDoubleTapGuard } from '@/src/hooks/useDoubleTapGuard';
import { closePlayer } from '@/src/stores/playerStore';

type Props = { title: string; headerAction?: ReactNode; footer?: ReactNode; children: ReactNode };

/** The frame of each of the player's screens, which all appear under the finger that opened them. */
export function PlayerLayout({ title, headerAction, footer, children }: Props): ReactElement {
  const isGuarding = useDoubleTapGuard();
  return (
    <View className={`flex-1 ${isGuarding ? 'pointer-events-none' : 'pointer-events-auto'}`}>
      <ScreenLayout
        header={
          <ScreenHeader
            title={title}
            leading={<IconButton icon="close" label="Close" onPress={closePlayer} />}
            trailing={headerAction}
          />
        }
        footer={footer}
      >
        {children}
      </ScreenLayout>
    </View>
  );
}
