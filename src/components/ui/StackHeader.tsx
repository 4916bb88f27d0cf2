import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { IconButton } from './IconButton';
import { ScreenHeader } from './ScreenHeader';

const EXIT_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export type StackHeaderProps = {
  title: string;
  exitButton?: keyof typeof EXIT_BUTTONS;
  /** Defaults to leaving the screen. */
  onExit?: () => void;
  /** An icon button at the end of the header. */
  action?: ReactNode;
};

export function StackHeader({
  title,
  exitButton = 'back',
  onExit,
  action,
}: StackHeaderProps): ReactElement {
  const navigation = useNavigation();

  return (
    <ScreenHeader
      title={title}
      leading={
        <IconButton {...EXIT_BUTTONS[exitButton]} onPress={onExit ?? (() => navigation.goBack())} />
      }
      trailing={action}
    />
  );
}
