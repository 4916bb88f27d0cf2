import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/src/components/ui/Icon';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { ProgressRing } from '@/src/components/ui/ProgressRing';
import {
  formatBreakDay,
  formatCheckedDays,
  getBreakProgress,
} from '@/src/lib/breaks/breakProgress';
import { joinDetails } from '@/src/lib/text/joinDetails';
import { useActiveBreak } from '@/src/stores/breakStore';
import { useToday } from '@/src/stores/clockStore';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

function describeBreak(activeBreak: ToleranceBreak | undefined, today: string): string {
  if (!activeBreak) return 'Set a goal when you want one';
  const { startDate, goalDays } = activeBreak;
  return joinDetails([
    formatBreakDay(startDate, today),
    startDate > today ? `${goalDays}-day goal` : formatCheckedDays(activeBreak),
  ]);
}

function ProgressTile({ activeBreak }: { activeBreak: ToleranceBreak }): ReactElement {
  return (
    <View aria-hidden>
      <ProgressRing
        progress={getBreakProgress(activeBreak)}
        label={formatCheckedDays(activeBreak)}
        size={44}
        thickness={4}
      >
        <Icon name="hourglass" size={18} color="primary" />
      </ProgressRing>
    </View>
  );
}

export function BreakRow(): ReactElement {
  const navigation = useNavigation();
  const activeBreak = useActiveBreak();
  const today = useToday();

  return (
    <ListRow
      title="Tolerance break"
      subtitle={describeBreak(activeBreak, today)}
      leading={
        activeBreak ? <ProgressTile activeBreak={activeBreak} /> : <IconTile icon="hourglass" />
      }
      onPress={() => navigation.navigate('ToleranceBreak')}
    />
  );
}
