import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import type { ColorRole } from '@/src/constants/theme';
import { useTheme } from '@/src/hooks/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorRole };

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = 20, color = 'foreground' }: Props): ReactElement {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}
