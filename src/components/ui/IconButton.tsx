import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'tile';
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled = false,
}: Props): ReactElement {
  const isTile = variant === 'tile';
  const enabledColor = isTile ? 'primary' : 'foreground';
  return (
    <Touchable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-tile ${isTile ? 'bg-primary-container' : 'bg-transparent'}`}
    >
      <Icon name={icon} size={isTile ? 22 : 24} color={isDisabled ? 'outline' : enabledColor} />
    </Touchable>
  );
}
