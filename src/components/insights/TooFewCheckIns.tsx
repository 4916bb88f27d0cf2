import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Notice } from '@/src/components/ui/Notice';
import type { RangeRecords } from '@/src/hooks/useRangeRecords';
import { MIN_PATTERN_CHECK_IN_COUNT } from '@/src/lib/insights/evidence';
import { useCheckIn } from '@/src/stores/checkInStore';
import { useToday } from '@/src/stores/clockStore';

const TITLE = 'Log a few more days to see patterns.';

type Props = {
  records: RangeRecords;
  /** The complete check-ins in the range. */
  checkInCount: number;
  onShowAll: () => void;
};

export function TooFewCheckIns({ records, checkInCount, onShowAll }: Props): ReactElement {
  const navigation = useNavigation();
  const hasDraft = useCheckIn(useToday())?.status === 'draft';
  const hasOlderCheckIns = records.checkIns.some(
    ({ date, status }) => status === 'complete' && date < records.range.startDate,
  );

  if (checkInCount > 0) {
    return (
      <Notice
        title={TITLE}
        message={`More charts appear after ${MIN_PATTERN_CHECK_IN_COUNT} check-ins. This range has ${checkInCount}.`}
      >
        {hasOlderCheckIns && (
          <Button label="Show all dates" variant="inverse" size="compact" onPress={onShowAll} />
        )}
      </Notice>
    );
  }

  return (
    <EmptyState
      icon="stats-chart"
      title={TITLE}
      message={
        hasOlderCheckIns
          ? 'Your check-ins are all older than this range.'
          : 'Your first chart appears after one check-in.'
      }
    >
      {hasOlderCheckIns ? (
        <Button label="Show all dates" onPress={onShowAll} />
      ) : (
        <Button
          label={hasDraft ? 'Resume check-in' : 'Start check-in'}
          onPress={() => navigation.navigate('CheckIn')}
        />
      )}
    </EmptyState>
  );
}
