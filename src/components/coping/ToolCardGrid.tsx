import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { TONE_STYLES } from '@/src/components/ui/tones';
import { Touchable } from '@/src/components/ui/Touchable';
import { Waves } from '@/src/components/ui/Waves';
import { formatToolDuration } from '@/src/lib/coping/copingTools';
import { openPlayer } from '@/src/stores/playerStore';
import type { CopingTool } from '@/src/types/copingTool';

function ToolCard({ tool }: { tool: CopingTool }): ReactElement {
  const { containerClass, color } = TONE_STYLES[tool.tone];
  const duration = formatToolDuration(tool);

  return (
    <Touchable
      role="button"
      aria-label={`${tool.name}, ${duration}`}
      onPress={() => openPlayer({ toolId: tool.id })}
      className={`min-h-32 grow overflow-hidden rounded-card ${containerClass}`}
    >
      <Waves color={color} opacity={0.13} />
      <View className="grow justify-between gap-4 py-4 pl-4 pr-1">
        <Icon name={tool.icon} size={28} color={color} />
        <View>
          <Text variant="bodyStrong">{tool.name}</Text>
          <Text variant="caption">{duration}</Text>
        </View>
      </View>
    </Touchable>
  );
}

/** Two cards to a row, or one when large text needs the width. */
export function ToolCardGrid({ tools }: { tools: CopingTool[] }): ReactElement {
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {tools.map((tool) => (
        <View key={tool.id} className="min-w-[49.5%] max-w-full grow p-1.5">
          <ToolCard tool={tool} />
        </View>
      ))}
    </View>
  );
}
