import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type Role } from 'react-native';

type Props = Omit<PressableProps, 'role'> & { role: Role; 'aria-label': string };

/** The base of every control: it requires a role and a label, and shows that it is pressed. */
export function Touchable({ className = '', ...props }: Props): ReactElement {
  return <Pressable className={`active:pressed ${className}`} {...props} />;
}
