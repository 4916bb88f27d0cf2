import { CORRELATION_NOTE } from '@/src/constants/labels';
import {
  BASELINE_DAY_COUNT,
  compareBreakPeriods,
  type MeasureComparison,
} from '@/src/lib/breaks/compareBreakPeriods';
import { getBreakRange } from '@/src/lib/breaks/getBreakRange';
import { formatDateRange } from '@/src/lib/dates/formatDates';
import { formatMean } from '@/src/lib/insights/describeInsights';
import type { Markup } from '@/src/lib/pdf/markup';
import { renderCard, renderNote, renderParagraph, renderTable } from '@/src/lib/reports/elements';
import type { ReportData } from '@/src/lib/reports/reportData';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

const TITLE = 'Tolerance breaks';

const STATUS_LABELS: Record<ToleranceBreak['status'], string> = {
  active: 'In progress',
  completed: 'Completed',
  ended: 'Ended',
};

const MEASURES = [
  { sectionId: 'symptoms', key: 'severity', heading: 'Mean severity' },
  { sectionId: 'sleep', key: 'sleepHours', heading: 'Mean hours of sleep' },
] as const;

function describeComparison({ before, during }: MeasureComparison): string {
  if (before.mean === null) return 'Not enough data';
  return `${formatMean(before.mean)} before (${before.count}), ${formatMean(during.mean)} during (${during.count})`;
}

export function renderBreakSection(data: ReportData): Markup | null {
  const { journal, breaks, today, isIncluded } = data;
  if (!isIncluded('breaks')) return null;
  if (breaks.length === 0) {
    return renderCard(TITLE, renderParagraph('No break was tracked on these dates.'));
  }

  const measures = MEASURES.filter(({ sectionId }) => isIncluded(sectionId));
  const rows = [...breaks]
    .sort((first, second) => (first.startDate < second.startDate ? -1 : 1))
    .map((toleranceBreak) => {
      const comparison = compareBreakPeriods(toleranceBreak, journal.checkIns, today);
      const breakRange = getBreakRange(toleranceBreak, today);
      return [
        breakRange && formatDateRange(breakRange),
        STATUS_LABELS[toleranceBreak.status],
        `${toleranceBreak.checkedDays.length} of ${toleranceBreak.goalDays}`,
        ...measures.map(({ key }) => describeComparison(comparison[key])),
      ];
    });

  return renderCard(TITLE, [
    renderTable(
      [
        { heading: 'Dates', widthPercent: 25 },
        ...['Status', 'Days checked'].map((heading) => ({ heading, widthPercent: 12 })),
        ...measures.map(({ heading }) => ({ heading })),
      ],
      rows,
    ),
    measures.length > 0 &&
      renderNote(
        `Before is the ${BASELINE_DAY_COUNT} days ahead of the break; check-in counts are in parentheses. ${CORRELATION_NOTE}.`,
      ),
  ]);
}
