import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Illustration } from '@/src/components/ui/Illustration';
import { Text } from '@/src/components/ui/Text';
import { usePlayerMetrics } from '@/src/hooks/usePlayerMetrics';
import { isSleepTool } from '@/src/lib/coping/copingTools';
import type { CopingTool } from '@/src/types/copingTool';

type Props = { tool: CopingTool; title: string; text: string };

/** A heading that fills the space above a screen's choices, with a picture if there is room. */
export function PlayerIntro({ tool, title, text }: Props): ReactElement {
  const { isCompact } = usePlayerMetrics();
  const isDim = isSleepTool(tool);

  return (
    <View className="grow justify-center gap-2 pb-3">
      {!isCompact && (
        <View className={`pb-5 ${isDim ? 'opacity-50' : 'opacity-100'}`}>
          {/* In the `caution` tone the hills and sun would look like a desert, a common trigger. */}
          <Illustration
            icon={isDim ? 'moon' : undefined}
            tone={isDim ? 'info' : 'primary'}
            height={180}
          />
        </View>
      )}
      <Text
        role="heading"
        variant="heading"
        color={isDim ? 'foregroundMuted' : 'foreground'}
        className="text-center"
      >
        {title}
      </Text>
      <Text color={isDim ? 'foregroundMuted' : 'foregroundSecondary'} className="text-center">
        {text}
      </Text>
    </View>
  );
}
