import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { useAnnouncement } from '@/src/hooks/useScreenReader';

const CHECKED_MESSAGE = 'Today is checked off';

/** Not a button, so that a double tap on "Check off today" cannot undo the check. */
function TodayCheckedStatus(): ReactElement {
  useAnnouncement(CHECKED_MESSAGE);
  return (
    <View className="min-h-13 flex-row items-center justify-center gap-2 rounded-button bg-primary-container px-3 py-2">
      <Icon name="checkmark-circle" color="onPrimaryContainer" />
      <Text variant="bodyStrong" color="onPrimaryContainer" className="shrink text-center">
        {CHECKED_MESSAGE}
      </Text>
    </View>
  );
}

type Props = { isChecked: boolean; onCheck: () => void };

export function TodayCheckButton({ isChecked, onCheck }: Props): ReactElement {
  if (isChecked) return <TodayCheckedStatus />;
  return <Button label="Check off today" icon="checkmark" onPress={onCheck} />;
}
