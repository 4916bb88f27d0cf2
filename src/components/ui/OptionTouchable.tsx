import type { ComponentProps, ReactElement } from 'react';

import { useHaptics } from '@/src/hooks/useHaptics';
import { useSinglePress } from '@/src/hooks/useSinglePress';

import { Touchable } from './Touchable';

type Props = Omit<ComponentProps<typeof Touchable>, 'role' | 'onPress'> & {
  role?: 'radio' | 'checkbox' | 'button';
  isSelected: boolean;
  onPress: () => void;
};

/** The base of every selectable option: it exposes `isSelected` and plays the selection haptic. */
export function OptionTouchable({
  role = 'radio',
  isSelected,
  onPress,
  ...props
}: Props): ReactElement {
  const playHaptic = useHaptics();
  function selectOption(): void {
    playHaptic('select');
    onPress();
  }
  // The second tap of a double tap would undo the first.
  const toggleOption = useSinglePress(selectOption);

  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={role === 'checkbox' ? toggleOption : selectOption}
    />
  );
}
