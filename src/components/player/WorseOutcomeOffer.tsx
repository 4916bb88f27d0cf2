import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CallCrisisLineButton } from '@/src/components/crisis/CallCrisisLineButton';
import { Button } from '@/src/components/ui/Button';
import { Text } from '@/src/components/ui/Text';
import { CRISIS_LINE } from '@/src/constants/crisisLine';
import { UNMONITORED_NOTE } from '@/src/constants/labels';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { getCopingToolName } from '@/src/lib/coping/copingTools';
import { openPlayer } from '@/src/stores/playerStore';

const TITLE = 'That can happen';

export function WorseOutcomeOffer({
  alternativeToolId,
}: {
  alternativeToolId: string;
}): ReactElement {
  useAnnouncement(`${TITLE}. Another tool and the crisis line are above.`);

  return (
    <View className="grow justify-center gap-2.5">
      <Text role="heading" variant="heading" className="text-center">
        {TITLE}
      </Text>
      <Text color="foregroundSecondary" className="pb-1.5 text-center">
        Try something different, or call the {CRISIS_LINE.name}. {UNMONITORED_NOTE}
      </Text>
      <Button
        label={`Try ${getCopingToolName(alternativeToolId).toLowerCase()}`}
        variant="secondary"
        onPress={() => openPlayer({ toolId: alternativeToolId })}
      />
      <CallCrisisLineButton />
    </View>
  );
}
