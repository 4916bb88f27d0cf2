import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '@/src/components/ui/Text';
import { CRISIS_LINE } from '@/src/constants/crisisLine';
import { CALL_CRISIS_LINE, useCrisisAction } from '@/src/hooks/useCrisisAction';
import { BREATHING_TOOL_ID, GROUNDING_TOOL_ID } from '@/src/lib/coping/copingTools';
import { hideCrisisFallback } from '@/src/stores/crisisFallbackStore';
import { openPlayer } from '@/src/stores/playerStore';

import { CrisisBarButton } from './CrisisBarButton';

function startTool(toolId: string): void {
  hideCrisisFallback();
  openPlayer({ toolId });
}

/** Depends on neither the navigator nor stored data, so it works in every state of the app. */
export function CrisisBar(): ReactElement {
  const { top: topInset } = useSafeAreaInsets();
  const runCrisisAction = useCrisisAction();

  return (
    <View className="border-b border-border bg-background" style={{ paddingTop: topInset }}>
      <View className="w-full max-w-content gap-1 self-center px-2.5 pb-2 pt-1.5">
        <Text
          variant="barCaption"
          color="foregroundSecondary"
          aria-label={`${CRISIS_LINE.name}, ${CRISIS_LINE.spokenCallInstruction}`}
          className="px-1.5"
        >
          {CRISIS_LINE.name} · {CRISIS_LINE.callInstruction}
        </Text>
        <View className="flex-row gap-2">
          {/* Without a basis, Yoga measures this group at the full width and the bar grows. */}
          <View className="grow basis-33 flex-row rounded-tile bg-danger-container">
            <CrisisBarButton
              icon="call"
              color="danger"
              label="Call"
              accessibilityLabel={`Call the ${CRISIS_LINE.name}, ${CRISIS_LINE.spokenCallInstruction}`}
              onPress={() => runCrisisAction(CALL_CRISIS_LINE)}
            />
            <CrisisBarButton
              icon="chatbubble"
              color="danger"
              label="Text"
              accessibilityLabel={`Text the ${CRISIS_LINE.name}`}
              onPress={() => runCrisisAction({ channel: 'text' })}
            />
            <CrisisBarButton
              icon="chatbubbles"
              color="danger"
              label="Chat"
              accessibilityLabel={`Chat with the ${CRISIS_LINE.name}`}
              onPress={() => runCrisisAction({ channel: 'chat' })}
            />
          </View>
          <View className="shrink grow flex-row rounded-tile bg-primary-container">
            <CrisisBarButton
              icon="radio-button-on"
              color="primary"
              label="Breathe Now"
              onPress={() => startTool(BREATHING_TOOL_ID)}
            />
            <CrisisBarButton
              icon="footsteps"
              color="primary"
              label="Ground Me Now"
              onPress={() => startTool(GROUNDING_TOOL_ID)}
            />
          </View>
        </View>
      </View>
    </View>
  );
}
