import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { Notice } from '@/src/components/ui/Notice';
import { UNMONITORED_NOTE } from '@/src/constants/labels';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { GROUNDING_TOOL_ID } from '@/src/lib/coping/copingTools';
import { openPlayer } from '@/src/stores/playerStore';
import { dismissSupportOffer } from '@/src/stores/supportOfferStore';

import { CallCrisisLineButton } from './CallCrisisLineButton';

const TITLE = 'That sounds like a hard stretch';

export function SupportOffer(): ReactElement {
  useAnnouncement(`${TITLE}. Grounding and the crisis line are at the top of the screen.`);

  function startGrounding(): void {
    dismissSupportOffer();
    openPlayer({ toolId: GROUNDING_TOOL_ID });
  }

  return (
    <Notice icon="heart" title={TITLE} message={UNMONITORED_NOTE} onDismiss={dismissSupportOffer}>
      <ButtonRow>
        <CallCrisisLineButton variant="inverse" size="compact" />
        <Button label="Try grounding" variant="inverse" size="compact" onPress={startGrounding} />
      </ButtonRow>
    </Notice>
  );
}
