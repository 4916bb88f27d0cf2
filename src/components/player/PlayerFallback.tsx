import { useEffect, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { ContentColumn } from '@/src/components/ui/ContentColumn';
import { Text } from '@/src/components/ui/Text';
import { MS_PER_SECOND } from '@/src/constants/time';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { BREATH_PATTERNS } from '@/src/lib/coping/timeline';
import { closePlayer } from '@/src/stores/playerStore';

const [INHALE, EXHALE] = BREATH_PATTERNS.slow;
const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

/** Paces slow breathing after a render error, with no script, animation or native module. */
export function PlayerFallback(): ReactElement {
  const [phase, setPhase] = useState<typeof INHALE | typeof EXHALE>(INHALE);
  useAnnouncement(phase.title);

  useEffect(() => {
    const nextPhase = phase === INHALE ? EXHALE : INHALE;
    const timer = setTimeout(() => setPhase(nextPhase), phase.seconds * MS_PER_SECOND);
    return () => clearTimeout(timer);
  }, [phase]);

  return (
    <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>
      <ContentColumn className="grow justify-center gap-4 py-10">
        <View className="gap-2 rounded-card bg-primary-container px-4 py-10">
          <Text role="heading" variant="title" className="text-center">
            {phase.title}
          </Text>
          <Text color="foregroundSecondary" className="text-center">
            Slowly, for a count of {phase.seconds}
          </Text>
        </View>
        <Text color="foregroundSecondary" className="text-center">
          The full guide couldn’t be shown. Follow this breath, feel your feet on the floor, and
          name five things you can see.
        </Text>
        <Button label="Close" variant="secondary" onPress={closePlayer} />
      </ContentColumn>
    </ScrollView>
  );
}
