import type { ReactElement } from 'react';

import { Text } from '@/src/components/ui/Text';
import type { ColorRole } from '@/src/constants/theme';

type Props = { value: number; size: number; color: ColorRole };

/** Scales with the animation's `size` instead of the text scale, so that it stays inside the disc. */
export function DiscNumber({ value, size, color }: Props): ReactElement {
  return (
    <Text
      allowFontScaling={false}
      variant="section"
      color={color}
      style={{ fontSize: size * 0.2, lineHeight: size * 0.26 }}
    >
      {value}
    </Text>
  );
}
