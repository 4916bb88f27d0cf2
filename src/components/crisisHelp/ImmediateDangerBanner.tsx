import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Touchable } from '@/src/components/ui/Touchable';
import { EMERGENCY_NUMBER } from '@/src/constants/crisisChannels';
import { useCrisisAction } from '@/src/hooks/useCrisisAction';
import { spellOutDigits } from '@/src/lib/crisisHelp/spellOutDigits';

const CALL_LABEL = `Call ${EMERGENCY_NUMBER}`;

export function ImmediateDangerBanner(): ReactElement {
  const runCrisisAction = useCrisisAction();

  return (
    <View className="flex-row flex-wrap items-center gap-2 rounded-card bg-danger-container p-3">
      <Text variant="bodyStrong" color="danger" className="max-w-full grow pl-1">
        In immediate danger?
      </Text>
      <Touchable
        role="button"
        aria-label={spellOutDigits(CALL_LABEL)}
        onPress={() => runCrisisAction({ channel: 'call', phoneNumber: EMERGENCY_NUMBER })}
        className="min-h-12 grow flex-row items-center justify-center gap-2 rounded-tile bg-danger px-4"
      >
        <Icon name="call" size={18} color="dangerContainer" />
        <Text variant="bodyStrong" color="dangerContainer">
          {CALL_LABEL}
        </Text>
      </Touchable>
    </View>
  );
}
