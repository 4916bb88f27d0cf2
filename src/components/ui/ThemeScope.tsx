import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from '@/src/constants/theme';
import { ColorSchemeContext } from '@/src/hooks/useTheme';

function createColorVariables(palette: Palette): ReturnType<typeof vars> {
  const variables: Record<string, string> = {};
  for (const [role, color] of Object.entries(palette)) {
    if (typeof color === 'string') variables[`--${role}`] = color;
  }
  return vars(variables);
}

const VARIABLES_BY_SCHEME = {
  light: createColorVariables(PALETTES.light),
  dark: createColorVariables(PALETTES.dark),
};

type Props = { scheme: ColorScheme; className?: string; children: ReactNode };

/** Resolves every color class and `useTheme` call inside it to `scheme`. Scopes can nest. */
export function ThemeScope({ scheme, className, children }: Props): ReactElement {
  return (
    <ColorSchemeContext value={scheme}>
      <View className={className} style={VARIABLES_BY_SCHEME[scheme]}>
        {children}
      </View>
    </ColorSchemeContext>
  );
}
