import type { ReactElement } from 'react';

import { RANGE_PRESET_OPTIONS, type RangePreset } from '@/src/lib/insights/rangePresets';

import { SegmentedControl } from './SegmentedControl';

type Props = { value: RangePreset; onChange: (value: RangePreset) => void };

export function RangeSelector(props: Props): ReactElement {
  return <SegmentedControl label="Date range" options={RANGE_PRESET_OPTIONS} {...props} />;
}
