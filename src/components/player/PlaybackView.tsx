import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { useCueFeedback } from '@/src/hooks/useCueFeedback';
import { usePlaybackTimer } from '@/src/hooks/usePlaybackTimer';
import { usePlayerMetrics } from '@/src/hooks/usePlayerMetrics';
import { useSinglePress } from '@/src/hooks/useSinglePress';
import { isSleepTool } from '@/src/lib/coping/copingTools';
import { formatRemainingTime } from '@/src/lib/coping/formatRemainingTime';
import { getCueAt, getRemainingSeconds } from '@/src/lib/coping/timeline';
import { joinDetails } from '@/src/lib/text/joinDetails';
import {
  endPlayer,
  pausePlayer,
  resumePlayer,
  skipPlayerStep,
  type ActiveRun,
} from '@/src/stores/playerStore';
import type { CopingTool } from '@/src/types/copingTool';

import { CueText } from './CueText';
import { KeepAwake } from './KeepAwake';
import { PlayerLayout } from './PlayerLayout';
import { SpokenGuidanceButton } from './SpokenGuidanceButton';
import { ToolAnimation } from './ToolAnimation';

type Props = {
  tool: CopingTool;
  activeRun: ActiveRun;
  isScreenReaderEnabled: boolean;
};

export function PlaybackView({ tool, activeRun, isScreenReaderEnabled }: Props): ReactElement {
  const { playback } = activeRun;
  const { timeline, elapsedMs } = playback;
  const cue = getCueAt(timeline, elapsedMs);
  const isPlaying = playback.status === 'playing';
  const isDim = isSleepTool(tool);
  const remainingTime = formatRemainingTime(getRemainingSeconds(timeline.durationMs, elapsedMs));

  const { animationSize, isCompact, isFilledByText } = usePlayerMetrics();
  // The disc paces a breath. Every other animation only illustrates the text.
  const hasAnimation = !isFilledByText || Boolean(cue.breathPhase);
  const togglePause = useSinglePress(isPlaying ? pausePlayer : resumePlayer);
  const skipStep = useSinglePress(skipPlayerStep);
  usePlaybackTimer(playback);
  useCueFeedback(isPlaying ? cue : null, isScreenReaderEnabled);

  return (
    <PlayerLayout
      title={tool.name}
      headerAction={!isScreenReaderEnabled && <SpokenGuidanceButton />}
      footer={
        // Unlike ButtonRow it never wraps: the longer label, Resume, must not rearrange the buttons.
        <View className="flex-row gap-3">
          <Button
            label="End"
            variant={isDim ? 'inverse' : 'secondary'}
            className="flex-1"
            onPress={endPlayer}
          />
          <Button
            label={isPlaying ? 'Pause' : 'Resume'}
            icon={isPlaying ? 'pause' : 'play'}
            variant={isDim ? 'secondary' : 'primary'}
            className="min-w-[48%] max-w-[70%]"
            onPress={togglePause}
          />
        </View>
      }
    >
      {isPlaying && <KeepAwake />}
      <View className={`grow items-center justify-center ${isCompact ? 'gap-3' : 'gap-8'}`}>
        {hasAnimation && (
          <ToolAnimation tool={tool} activeRun={activeRun} cue={cue} size={animationSize} />
        )}
        <CueText cue={cue} isDim={isDim} isCompact={isCompact} />
      </View>
      <View className="-mb-4 -mr-3 -mt-3 flex-row flex-wrap items-center justify-between">
        <Text variant="caption" color="foregroundMuted">
          {joinDetails([!isPlaying && 'Paused', remainingTime])}
        </Text>
        <Button
          label={tool.animation === 'body' && cue.focus ? 'Skip this area' : 'Skip'}
          icon="play-skip-forward-outline"
          variant="plain"
          size="compact"
          className="ml-auto"
          onPress={skipStep}
        />
      </View>
    </PlayerLayout>
  );
}
