import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/src/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { TONE_STYLES, type Tone } from './tones';
import { Waves } from './Waves';

const SUN_COLOR_INDEX = { light: 2, dark: 3 };

type Props = {
  /** Shown in place of the sun. */
  icon?: IconName;
  tone?: Tone;
  height?: number;
};

/** A sun, or an icon, over the three waves. */
export function Illustration({ icon, tone = 'primary', height = 160 }: Props): ReactElement {
  const { scheme, colors } = useTheme();
  const { containerClass, color } = TONE_STYLES[tone];
  const diameter = height * 0.44;

  return (
    <View
      aria-hidden
      className={`w-full items-center overflow-hidden rounded-card ${containerClass}`}
      style={{ height }}
    >
      <View
        className="items-center justify-center rounded-full"
        style={{
          // Yoga would subtract a padding on the parent from the waves' percentage height.
          marginTop: height * (icon ? 0.16 : 0.22),
          width: diameter,
          height: diameter,
          backgroundColor: icon ? colors.surface : colors.severity[SUN_COLOR_INDEX[scheme]],
        }}
      >
        {icon && <Icon name={icon} size={diameter * 0.46} color={color} />}
      </View>
      <Waves color={color} height={icon ? '48%' : '58%'} />
    </View>
  );
}
