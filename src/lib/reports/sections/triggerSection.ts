import { CORRELATION_NOTE } from '@/src/constants/labels';
import { compareTriggers, type TriggerComparison } from '@/src/lib/insights/compareTriggers';
import { formatMean } from '@/src/lib/insights/describeInsights';
import { getComparisonEvidence, MIN_GROUP_DAY_COUNT } from '@/src/lib/insights/evidence';
import type { Markup } from '@/src/lib/pdf/markup';
import { renderCard, renderNote, renderParagraph, renderTable } from '@/src/lib/reports/elements';
import type { ReportData } from '@/src/lib/reports/reportData';
import { formatInteger } from '@/src/lib/text/formatNumbers';
import { listTriggers } from '@/src/lib/triggers/listTriggers';

const TITLE = 'Top triggers';

function formatSeverityCells({ label, withTrigger, withoutTrigger }: TriggerComparison): string[] {
  const evidence = getComparisonEvidence(withTrigger, withoutTrigger);
  return [
    evidence === 'early' ? `${label} (early)` : label,
    formatInteger(withTrigger.dayCount),
    ...[withTrigger, withoutTrigger].map(({ meanSeverity }) =>
      formatMean(evidence === 'insufficient' ? null : meanSeverity),
    ),
  ];
}

export function renderTriggerSection(data: ReportData): Markup | null {
  const { journal, days, isIncluded } = data;
  if (!isIncluded('triggers') || days.length === 0) return null;

  const comparisons = compareTriggers(days, listTriggers(journal.triggers));
  if (comparisons.length === 0) {
    return renderCard(TITLE, renderParagraph('No triggers were noted on these dates.'));
  }

  const countColumns = [
    { heading: 'Trigger', widthPercent: 46 },
    { heading: 'Days', isNumeric: true },
  ];
  if (!isIncluded('symptoms')) {
    const rows = comparisons.map(({ label, withTrigger }) => [label, withTrigger.dayCount]);
    return renderCard(TITLE, renderTable(countColumns, rows));
  }

  const severityColumns = ['Severity with it', 'Severity without'].map((heading) => ({
    heading,
    isNumeric: true,
  }));
  return renderCard(TITLE, [
    renderTable([...countColumns, ...severityColumns], comparisons.map(formatSeverityCells)),
    renderNote(`Means need ${MIN_GROUP_DAY_COUNT} days on each side. ${CORRELATION_NOTE}.`),
  ]);
}
