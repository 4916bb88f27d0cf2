import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { Notice } from '@/src/components/ui/Notice';
import { CRISIS_LINE } from '@/src/constants/crisisLine';
import { UNMONITORED_NOTE } from '@/src/constants/labels';
import { CALL_CRISIS_LINE, useCrisisAction } from '@/src/hooks/useCrisisAction';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { GROUNDING_TOOL_ID } from '@/src/lib/coping/copingTools';
import { openPlayer } from '@/src/stores/playerStore';
import { dismissSupportOffer } from '@/src/stores/supportOfferStore';

const TITLE = 'That sounds like a hard stretch';

export function SupportOffer(): ReactElement {
  const runCrisisAction = useCrisisAction();
  useAnnouncement(`${TITLE}. Grounding and the crisis line are at the top of the screen.`);

  function startGrounding(): void {
    dismissSupportOffer();
    openPlayer({ toolId: GROUNDING_TOOL_ID });
  }

  return (
    <Notice
      icon="heart"
      title={TITLE}
      message={`${UNMONITORED_NOTE} If you want a person, call ${CRISIS_LINE.callInstruction}, at any hour.`}
      onDismiss={dismissSupportOffer}
    >
      <ButtonRow>
        <Button label="Try grounding" variant="inverse" size="compact" onPress={startGrounding} />
        <Button
          label="Call the line"
          variant="inverse"
          size="compact"
          onPress={() => runCrisisAction(CALL_CRISIS_LINE)}
        />
      </ButtonRow>
    </Notice>
  );
}
