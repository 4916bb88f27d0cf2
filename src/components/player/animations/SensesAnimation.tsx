import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDerivedValue } from 'react-native-reanimated';

import { Icon, type IconName } from '@/src/components/ui/Icon';
import { useTheme } from '@/src/hooks/useTheme';
import type { Sense } from '@/src/types/copingTool';

import type { AnimationProps } from './animationProps';
import { DiscNumber } from './DiscNumber';
import { computeOscillation } from './oscillation';
import { ScalingCircle } from './ScalingCircle';

const SENSES: { id: Sense; icon: IconName }[] = [
  { id: 'see', icon: 'eye' },
  { id: 'feel', icon: 'hand-left' },
  { id: 'hear', icon: 'ear' },
  { id: 'smell', icon: 'flower' },
  { id: 'taste', icon: 'cafe' },
];
/** Six pulses a minute, the pace of slow breathing. */
const PULSE_PERIOD_MS = 10_000;

type SenseMarkerProps = { size: number; index: number; icon: IconName; isCurrent: boolean };

function SenseMarker({ size, index, icon, isCurrent }: SenseMarkerProps): ReactElement {
  const angle = (2 * Math.PI * index) / SENSES.length;
  const diameter = size * 0.19;
  const orbitRadius = (size - diameter) / 2;
  return (
    <View
      className={`absolute items-center justify-center rounded-full ${isCurrent ? 'bg-caution' : 'bg-caution-container'}`}
      style={{
        width: diameter,
        height: diameter,
        left: orbitRadius * (1 + Math.sin(angle)),
        top: orbitRadius * (1 - Math.cos(angle)),
      }}
    >
      <Icon name={icon} size={diameter * 0.48} color={isCurrent ? 'onPrimary' : 'caution'} />
    </View>
  );
}

/** The five senses around the number of things to notice, with a dot for each. */
export function SensesAnimation({ size, cue, motion }: AnimationProps): ReactElement {
  const { colors } = useTheme();
  const { timeMs } = motion;
  const pulse = useDerivedValue(() => computeOscillation(timeMs.get(), PULSE_PERIOD_MS));
  const circleProps = { level: pulse, color: colors.caution };

  return (
    <View className="flex-1 items-center justify-center">
      <ScalingCircle diameter={size * 0.6} minScale={0.82} opacity={0.14} {...circleProps} />
      <ScalingCircle diameter={size * 0.48} minScale={0.9} opacity={1} {...circleProps} />
      {SENSES.map(({ id, icon }, index) => (
        <SenseMarker key={id} size={size} index={index} icon={icon} isCurrent={id === cue.focus} />
      ))}
      {cue.focus ? (
        <DiscNumber value={cue.stepCueCount} size={size} color="onPrimary" />
      ) : (
        <Icon name="footsteps" size={size * 0.2} color="onPrimary" />
      )}
      {cue.focus && (
        <View className="flex-row" style={{ gap: size * 0.016, marginBottom: size * 0.04 }}>
          {Array.from({ length: cue.stepCueCount }, (_, index) => (
            <View
              key={index}
              className={`rounded-full border border-on-primary ${index <= cue.indexInStep ? 'bg-on-primary' : 'bg-transparent'}`}
              style={{ width: size * 0.032, height: size * 0.032 }}
            />
          ))}
        </View>
      )}
    </View>
  );
}
