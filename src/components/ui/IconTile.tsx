import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONE_STYLES, type Tone } from './tones';

type Props = { icon: IconName; tone?: Tone };

export function IconTile({ icon, tone = 'primary' }: Props): ReactElement {
  const { containerClass, color } = TONE_STYLES[tone];
  return (
    <View className={`h-11 w-11 items-center justify-center rounded-tile ${containerClass}`}>
      <Icon name={icon} size={22} color={color} />
    </View>
  );
}
