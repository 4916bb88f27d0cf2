import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';
import { ScreenLayout, type ScreenLayoutProps } from './ScreenLayout';

const EXIT_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

type Props = Omit<ScreenLayoutProps, 'header'> & {
  title: string;
  exitButton?: keyof typeof EXIT_BUTTONS;
  /** Defaults to leaving the screen. */
  onExit?: () => void;
  /** An icon button at the end of the header. */
  action?: ReactNode;
};

/** The layout of a screen that is pushed on the stack. */
export function StackScreen({
  title,
  exitButton = 'back',
  onExit,
  action,
  ...layoutProps
}: Props): ReactElement {
  const navigation = useNavigation();
  return (
    <ScreenLayout
      {...layoutProps}
      header={
        <ScreenHeader
          title={title}
          leading={
            <IconButton
              {...EXIT_BUTTONS[exitButton]}
              onPress={onExit ?? (() => navigation.goBack())}
            />
          }
          trailing={action}
        />
      }
    />
  );
}
