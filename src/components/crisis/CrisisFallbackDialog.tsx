import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Dialog } from '@/src/components/ui/Dialog';
import { Text, type TextVariant } from '@/src/components/ui/Text';
import { CRISIS_LINE } from '@/src/constants/crisisLine';
import { useCrisisAction } from '@/src/hooks/useCrisisAction';
import { spellOutDigits } from '@/src/lib/crisisHelp/spellOutDigits';
import { hideCrisisFallback, type CrisisAction } from '@/src/stores/crisisFallbackStore';

/** The part of the URL that a person has to type. */
const CHAT_ADDRESS = CRISIS_LINE.chatUrl.replace('https://www.', '');
/** The largest scale at which the host name fits on one line in the narrowest window. */
const MAX_ADDRESS_FONT_SCALE = 1.4;

type FallbackContent = {
  title: string;
  message: string;
  address: string;
  spokenAddress: string;
  addressVariant: TextVariant;
};

// The wording stays neutral: on iOS a rejected call may only mean that the user tapped Cancel.
function getFallbackContent(action: CrisisAction): FallbackContent {
  switch (action.channel) {
    case 'call': {
      const isCrisisLine = action.phoneNumber === CRISIS_LINE.callNumber;
      return {
        title: isCrisisLine ? `Call the ${CRISIS_LINE.name}` : 'Call this number',
        message: 'If this device can’t make calls, use another phone.',
        address: isCrisisLine ? CRISIS_LINE.callInstruction : action.phoneNumber,
        spokenAddress: isCrisisLine
          ? CRISIS_LINE.spokenCallInstruction
          : spellOutDigits(action.phoneNumber),
        addressVariant: 'heading',
      };
    }
    case 'text':
      return {
        title: `Text the ${CRISIS_LINE.name}`,
        message: 'Send any message to this number. If this device can’t text, use another phone.',
        address: CRISIS_LINE.textNumber,
        spokenAddress: CRISIS_LINE.spokenTextNumber,
        addressVariant: 'heading',
      };
    case 'chat':
      return {
        title: `Chat with the ${CRISIS_LINE.name}`,
        message: 'Open this address in any browser. Chat needs an internet connection.',
        address: CHAT_ADDRESS,
        spokenAddress: CHAT_ADDRESS,
        addressVariant: 'bodyStrong',
      };
  }
}

/** The address precedes the message, so that it is visible without scrolling at 200% text. */
export function CrisisFallbackDialog({ action }: { action: CrisisAction }): ReactElement {
  const runCrisisAction = useCrisisAction();
  const { title, message, address, spokenAddress, addressVariant } = getFallbackContent(action);

  return (
    <Dialog
      title={title}
      spokenMessage={`${spokenAddress}. ${message}`}
      onDismiss={hideCrisisFallback}
      actions={
        <>
          <Button label="Try again" onPress={() => runCrisisAction(action)} />
          <Button label="Close" variant="plain" onPress={hideCrisisFallback} />
        </>
      }
    >
      <View className="rounded-card bg-danger-container px-1.5 py-3">
        <Text
          selectable
          aria-label={spokenAddress}
          variant={addressVariant}
          maxFontSizeMultiplier={MAX_ADDRESS_FONT_SCALE}
          color="danger"
          className="text-center"
        >
          {address}
        </Text>
      </View>
      <Text color="foregroundSecondary" className="pb-2 pt-1">
        {message}
      </Text>
    </Dialog>
  );
}
