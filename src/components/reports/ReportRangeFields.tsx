import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { FieldError } from '@/src/components/ui/FieldError';
import { PickerField } from '@/src/components/ui/PickerField';
import { Section } from '@/src/components/ui/Section';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { useDateTimePicker } from '@/src/hooks/useDateTimePicker';
import { formatDateRange, formatFullDate } from '@/src/lib/dates/formatDates';
import { toLocalDate } from '@/src/lib/dates/localDate';
import { getRangeError, getReportRange } from '@/src/lib/reports/reportRange';
import { useToday } from '@/src/stores/clockStore';
import { updateReportFields, useReportFields } from '@/src/stores/reportStore';
import type { DateRange } from '@/src/types/common';
import { REPORT_RANGE_PRESETS, type ReportFields } from '@/src/types/report';

const PRESET_OPTIONS = REPORT_RANGE_PRESETS.map((value) => ({
  value,
  label: value === 'custom' ? 'Custom' : `${value} days`,
}));

const BOUNDS: { bound: keyof DateRange; label: string }[] = [
  { bound: 'startDate', label: 'Start date' },
  { bound: 'endDate', label: 'End date' },
];

function saveCustomRange({ startDate, endDate }: DateRange): void {
  updateReportFields({ rangePreset: 'custom', lastRangeStart: startDate, lastRangeEnd: endDate });
}

export function ReportRangeFields({ error }: { error?: string }): ReactElement {
  const fields = useReportFields();
  const today = useToday();
  const pickDateTime = useDateTimePicker();
  const range = getReportRange(fields, today);
  const isCustom = fields.rangePreset === 'custom';

  function selectPreset(rangePreset: ReportFields['rangePreset']): void {
    // The first custom range starts from the dates on screen. Later ones start from the stored one.
    if (rangePreset === 'custom' && fields.lastRangeStart === null) saveCustomRange(range);
    else updateReportFields({ rangePreset });
  }

  async function pickBound(bound: keyof DateRange, title: string): Promise<void> {
    const value = await pickDateTime({
      title,
      mode: 'date',
      initialValue: parseISO(range[bound]),
      maximumDate: parseISO(today),
    });
    if (!value) return;
    saveCustomRange({ ...range, [bound]: toLocalDate(value) });
  }

  return (
    <Section
      title="Dates"
      description={isCustom ? 'Both days are included' : formatDateRange(range)}
    >
      <SegmentedControl
        label="Date range"
        options={PRESET_OPTIONS}
        value={fields.rangePreset}
        onChange={selectPreset}
      />
      {isCustom && (
        <ButtonRow>
          {BOUNDS.map(({ bound, label }) => (
            <PickerField
              key={bound}
              label={label}
              valueText={formatFullDate(range[bound])}
              onPress={() => void pickBound(bound, label)}
            />
          ))}
        </ButtonRow>
      )}
      <FieldError message={getRangeError(range, today) ?? error} />
    </Section>
  );
}
