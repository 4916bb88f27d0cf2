import type { ComponentProps, ReactElement } from 'react';
import { Platform } from 'react-native';

import { TextField } from '@/src/components/ui/TextField';

/** These keyboards neither substitute smart punctuation (iOS) nor learn the text (Android). */
const VISIBLE_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'ascii-capable' : 'visible-password';

type Props = ComponentProps<typeof TextField> & { isVisible: boolean };

export function PasswordField({ isVisible, ...fieldProps }: Props): ReactElement {
  return (
    <TextField
      {...fieldProps}
      secureTextEntry={!isVisible}
      keyboardType={isVisible ? VISIBLE_KEYBOARD_TYPE : 'default'}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
    />
  );
}
