import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProgressRing } from '@/src/components/ui/ProgressRing';
import { TONE_STYLES } from '@/src/components/ui/tones';
import { usePlaybackMotion } from '@/src/hooks/usePlaybackMotion';
import { isSleepTool } from '@/src/lib/coping/copingTools';
import { describeRemainingTime } from '@/src/lib/coping/formatRemainingTime';
import { getRemainingSeconds, type Cue } from '@/src/lib/coping/timeline';
import type { ActiveRun } from '@/src/stores/playerStore';
import type { CopingTool } from '@/src/types/copingTool';

import { BodyAnimation } from './animations/BodyAnimation';
import { BreathingDisc } from './animations/BreathingDisc';
import { NightAnimation } from './animations/NightAnimation';
import { SensesAnimation } from './animations/SensesAnimation';
import { WaveAnimation } from './animations/WaveAnimation';
import { FadeInView } from './FadeInView';

const RING_THICKNESS = 4;
const INNER_SIZE_RATIO = 0.88;

type Props = { tool: CopingTool; activeRun: ActiveRun; cue: Cue; size: number };

/** The tool's animation inside a ring of its progress. Every tool shows the disc for a breath. */
export function ToolAnimation({ tool, activeRun, cue, size }: Props): ReactElement {
  const { playback, script } = activeRun;
  const { elapsedMs, timeline } = playback;
  const motion = usePlaybackMotion(playback, cue);
  const kind = cue.breathPhase ? 'breath' : tool.animation;
  const { color } = TONE_STYLES[tool.tone];
  const innerSize = Math.round(size * INNER_SIZE_RATIO);
  const props = { size: innerSize, cue, motion };

  return (
    <ProgressRing
      progress={elapsedMs / timeline.durationMs}
      label={describeRemainingTime(getRemainingSeconds(timeline.durationMs, elapsedMs))}
      size={size}
      thickness={RING_THICKNESS}
      color={isSleepTool(tool) ? 'outline' : color}
    >
      <View aria-hidden>
        <FadeInView key={kind} style={{ width: innerSize, height: innerSize }}>
          {kind === 'breath' && (
            <BreathingDisc
              {...props}
              remainingSeconds={getRemainingSeconds(cue.endMs, elapsedMs)}
              color={color}
              isDim={isSleepTool(tool)}
            />
          )}
          {kind === 'senses' && <SensesAnimation {...props} />}
          {kind === 'body' && <BodyAnimation {...props} />}
          {kind === 'night' && script.scene && <NightAnimation {...props} scene={script.scene} />}
          {kind === 'wave' && <WaveAnimation {...props} />}
        </FadeInView>
      </View>
    </ProgressRing>
  );
}
