import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/ui/Button';
import { ChartCard } from '@/src/components/ui/ChartCard';
import type { RangeRecords } from '@/src/hooks/useRangeRecords';
import type { ConditionCount } from '@/src/lib/insights/countConditions';
import type { RangePreset } from '@/src/lib/insights/rangePresets';
import { summarizeWhatHelps } from '@/src/lib/whatHelps/summarizeWhatHelps';

import { WhatHelpsSummaryRow } from './WhatHelpsSummaryRow';

type Props = { records: RangeRecords; conditionCounts: ConditionCount[]; rangePreset: RangePreset };

export function WhatHelpsSummaryCard({
  records,
  conditionCounts,
  rangePreset,
}: Props): ReactElement {
  const navigation = useNavigation();
  const { sessions, products, range } = records;
  const summaries = summarizeWhatHelps(sessions, products, range, conditionCounts);

  function openWhatHelps(conditionId?: string): void {
    navigation.navigate('WhatHelps', { conditionId, rangePreset });
  }

  return (
    <ChartCard
      title="What helps"
      summary={
        summaries.length > 0
          ? 'Your ratings, for your most logged conditions.'
          : 'No sessions in this range.'
      }
      footer={
        <Button
          label="Compare products and methods"
          variant="secondary"
          size="compact"
          onPress={() => openWhatHelps(summaries[0]?.conditionId)}
        />
      }
    >
      {summaries.map(({ conditionId, row }) => (
        <WhatHelpsSummaryRow
          key={conditionId}
          conditionId={conditionId}
          row={row}
          onPress={() => openWhatHelps(conditionId)}
        />
      ))}
    </ChartCard>
  );
}
