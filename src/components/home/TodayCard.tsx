import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Icon } from '@/src/components/ui/Icon';
import { Text } from '@/src/components/ui/Text';
import { Waves } from '@/src/components/ui/Waves';
import { describeCheckInStatus } from '@/src/lib/home/describeCheckInStatus';
import { useCheckIn } from '@/src/stores/checkInStore';
import { useToday } from '@/src/stores/clockStore';
import { useStorageStatusStore } from '@/src/stores/storageStatusStore';

const OPEN_STYLE = { containerClass: 'bg-primary', color: 'onPrimary' } as const;
const DONE_STYLE = { containerClass: 'bg-primary-container', color: 'onPrimaryContainer' } as const;

export function TodayCard(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const checkIn = useCheckIn(today);
  const hasWriteFailure = useStorageStatusStore((state) => state.hasWriteFailure);
  const { title, message, actionLabel } = describeCheckInStatus(checkIn, hasWriteFailure);
  const isComplete = checkIn?.status === 'complete';
  const { containerClass, color } = isComplete ? DONE_STYLE : OPEN_STYLE;

  return (
    <View className={`gap-4 overflow-hidden rounded-card p-4.5 ${containerClass}`}>
      <View className="absolute bottom-0 left-0 right-0 h-21">
        <Waves color={color} opacity={0.12} height="100%" />
      </View>
      <View className="gap-0.5">
        <View className="flex-row items-center gap-2">
          {isComplete && <Icon name="checkmark-circle" size={26} color={color} />}
          <Text role="heading" variant="heading" color={color} className="flex-1">
            {title}
          </Text>
        </View>
        <Text color={color}>{message}</Text>
      </View>
      <Button
        label={actionLabel}
        variant="inverse"
        onPress={() => navigation.navigate('CheckIn', { date: today })}
      />
    </View>
  );
}
