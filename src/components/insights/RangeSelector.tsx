import type { ReactElement } from 'react';

import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { RANGE_PRESET_OPTIONS, type RangePreset } from '@/src/lib/insights/rangePresets';

type Props = { value: RangePreset; onChange: (value: RangePreset) => void };

export function RangeSelector(props: Props): ReactElement {
  return <SegmentedControl label="Date range" options={RANGE_PRESET_OPTIONS} {...props} />;
}
