import { CORRELATION_NOTE } from '@/src/constants/labels';
import { formatBreakDates } from '@/src/lib/breaks/breakHistory';
import {
  BASELINE_DAY_COUNT,
  compareBreakPeriods,
  type MeasureComparison,
} from '@/src/lib/breaks/compareBreakPeriods';
import { formatMean } from '@/src/lib/insights/describeInsights';
import { renderMarkup, type Markup } from '@/src/lib/pdf/markup';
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
  { sectionId: 'symptoms', key: 'severity', heading: 'Severity' },
  { sectionId: 'sleep', key: 'sleepHours', heading: 'Hours of sleep' },
] as const;

function describeComparison({ before, during }: MeasureComparison): Markup | string {
  if (before.mean === null) return 'Not enough data';
  return renderMarkup`${formatMean(before.mean)} before (${before.count})<br>${formatMean(during.mean)} during (${during.count})`;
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
      const { status, checkedDays, goalDays } = toleranceBreak;
      return [
        renderMarkup`${formatBreakDates(toleranceBreak, today)}<br>${STATUS_LABELS[status]}, ${checkedDays.length} of ${goalDays}`,
        ...measures.map(({ key }) => describeComparison(comparison[key])),
      ];
    });

  return renderCard(TITLE, [
    renderTable(
      [
        { heading: 'Dates and days checked', widthPercent: 44 },
        ...measures.map(({ heading }) => ({ heading })),
      ],
      rows,
    ),
    measures.length > 0 &&
      renderNote(
        `Means, with check-in counts in parentheses. Before is the ${BASELINE_DAY_COUNT} days ahead of the break. ${CORRELATION_NOTE}.`,
      ),
  ]);
}
