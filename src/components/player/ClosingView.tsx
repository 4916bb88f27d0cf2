import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { isSleepTool } from '@/src/lib/coping/copingTools';
import { closePlayer, resumePlayer, setRunOutcome, type ActiveRun } from '@/src/stores/playerStore';
import type { CopingRun } from '@/src/types/copingRun';
import type { CopingTool } from '@/src/types/copingTool';

import { PlayerIntro } from './PlayerIntro';
import { PlayerLayout } from './PlayerLayout';
import { WorseOutcomeOffer } from './WorseOutcomeOffer';

const OUTCOME_QUESTION = 'How do you feel now?';
const OUTCOME_OPTIONS = [
  { value: 'better', label: 'Better' },
  { value: 'same', label: 'Same' },
  { value: 'worse', label: 'Worse' },
] as const;

type Props = { tool: CopingTool; activeRun: ActiveRun };

function getClosingMessage({ tool, activeRun }: Props): { title: string; text: string } {
  if (activeRun.playback.status === 'ended') {
    return {
      title: 'Stopping is fine',
      text: 'Pick up where you left off, or leave it here.',
    };
  }
  return { title: isSleepTool(tool) ? 'Rest now' : 'Take your time', text: tool.closingText };
}

/** The last screen of a run that finished or was ended. */
export function ClosingView({ tool, activeRun }: Props): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  // After Keep going the question is asked afresh. The stored outcome stays until it is answered.
  const [outcome, setOutcome] = useState<CopingRun['outcome']>(null);
  const isDim = isSleepTool(tool);
  const { title, text } = getClosingMessage({ tool, activeRun });
  // The user of a sleep tool may be asleep by the time it finishes.
  const isSilent = isDim && activeRun.playback.status === 'finished';
  useAnnouncement(isSilent ? null : `${title}. ${text}`);

  function selectOutcome(selectedOutcome: CopingRun['outcome']): void {
    setOutcome(selectedOutcome);
    setRunOutcome(selectedOutcome);
    // With large text, the offer would otherwise appear above the visible area.
    if (selectedOutcome === 'worse') scrollRef.current?.scrollTo({ y: 0 });
  }

  return (
    <PlayerLayout
      scrollRef={scrollRef}
      title={tool.name}
      footer={
        <ButtonRow>
          <Button
            label="Keep going"
            variant={isDim ? 'inverse' : 'secondary'}
            onPress={resumePlayer}
          />
          <Button label="Done" variant={isDim ? 'secondary' : 'primary'} onPress={closePlayer} />
        </ButtonRow>
      }
    >
      {outcome === 'worse' ? (
        <WorseOutcomeOffer alternativeToolId={tool.alternativeToolId} />
      ) : (
        <PlayerIntro tool={tool} title={title} text={text} />
      )}
      <View className="gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
          <Text
            variant="bodyStrong"
            color={isDim ? 'foregroundMuted' : 'foreground'}
            className="max-w-full"
          >
            {OUTCOME_QUESTION}
          </Text>
          <Text variant="caption" color="foregroundMuted">
            Optional
          </Text>
        </View>
        <SegmentedControl
          label={OUTCOME_QUESTION}
          options={OUTCOME_OPTIONS}
          value={outcome}
          onChange={selectOutcome}
        />
      </View>
    </PlayerLayout>
  );
}
