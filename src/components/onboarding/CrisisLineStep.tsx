import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Text } from '@/src/components/ui/Text';
import { EMERGENCY_NUMBER } from '@/src/constants/crisisChannels';
import { CRISIS_LINE } from '@/src/constants/crisisLine';
import { UNMONITORED_NOTE } from '@/src/constants/labels';
import { CALL_CRISIS_LINE, useCrisisAction } from '@/src/hooks/useCrisisAction';
import { showDialog } from '@/src/stores/dialogStore';

import { StepIntro } from './StepIntro';

export function CrisisLineStep(): ReactElement {
  const runCrisisAction = useCrisisAction();

  // The explanation comes first, so that nobody rings a crisis line by accident during setup.
  async function testCallButton(): Promise<void> {
    const actionId = await showDialog({
      title: 'What Call does',
      message:
        'It opens your dialer with the number filled in. Nothing rings until you confirm there, so cancel if you’re only testing. On a real call, press 1 once it connects.',
      actions: [
        { id: 'open', label: 'Open my dialer', variant: 'secondary' },
        { id: 'close', label: 'Not now', variant: 'plain' },
      ],
    });
    if (actionId === 'open') runCrisisAction(CALL_CRISIS_LINE);
  }

  return (
    <>
      <StepIntro
        icon="heart"
        title="Help is one tap away"
        message={`The bar above is on every screen. It reaches the ${CRISIS_LINE.name} at any hour, with no VA enrollment needed.`}
      />
      <RowGroup>
        <View
          accessible
          role="group"
          aria-label={`Call, text or chat. Call ${CRISIS_LINE.spokenCallInstruction}. Text ${CRISIS_LINE.spokenTextNumber}.`}
        >
          <ListRow
            leading={<IconTile icon="call" tone="danger" />}
            title="Call, text or chat"
            subtitle={`${CRISIS_LINE.callLabel}\nText ${CRISIS_LINE.textNumber}`}
          />
        </View>
        <ListRow
          leading={<IconTile icon="footsteps" />}
          title="Breathe or ground"
          subtitle="Short guides that work offline"
        />
      </RowGroup>
      <Button
        label="Test the call button"
        variant="secondary"
        icon="call"
        onPress={() => void testCallButton()}
      />
      <Text variant="caption" color="foregroundMuted" className="text-center">
        {`${UNMONITORED_NOTE}\nIn immediate danger, call ${EMERGENCY_NUMBER}.`}
      </Text>
    </>
  );
}
