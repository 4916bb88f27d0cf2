import { CRISIS_LINE } from '@/src/constants/crisisLine';
import type { CrisisLinks, OpenResult } from '@/src/services/crisisLinks';
import {
  hideCrisisFallback,
  showCrisisFallback,
  type CrisisAction,
} from '@/src/stores/crisisFallbackStore';
import { pausePlayer } from '@/src/stores/playerStore';

import { useServices } from './useServices';

export const CALL_CRISIS_LINE: CrisisAction = {
  channel: 'call',
  phoneNumber: CRISIS_LINE.callNumber,
};

function openChannel(crisisLinks: CrisisLinks, action: CrisisAction): Promise<OpenResult> {
  switch (action.channel) {
    case 'call':
      return crisisLinks.openDialer(action.phoneNumber);
    case 'text':
      return crisisLinks.composeText(CRISIS_LINE.textNumber, CRISIS_LINE.presetText);
    case 'chat':
      return crisisLinks.openChat(CRISIS_LINE.chatUrl);
  }
}

/**
 * Returns a function that opens a crisis channel, or shows its fallback. There is no busy state:
 * an action can stay pending for minutes and must not disable another.
 */
export function useCrisisAction(): (action: CrisisAction) => void {
  const { crisisLinks } = useServices();

  return (action) => {
    hideCrisisFallback();
    // On iOS chat and text open inside the app, where spoken guidance would otherwise go on.
    pausePlayer();
    void openChannel(crisisLinks, action).then((result) => {
      if (result === 'unavailable') showCrisisFallback(action);
    });
  };
}
