import { METHOD_LABELS } from '@/src/constants/labels';
import { groupBy } from '@/src/lib/collections/groupBy';
import { countRangeDays } from '@/src/lib/dates/dayIndex';
import { formatFullDate } from '@/src/lib/dates/formatDates';
import type { Insights } from '@/src/lib/insights/computeInsights';
import { getTrackedRange } from '@/src/lib/insights/selectRecords';
import type { Markup } from '@/src/lib/pdf/markup';
import { formatPotency } from '@/src/lib/products/formatProduct';
import { computeDaysPerWeek } from '@/src/lib/reports/computeReportStatistics';
import { renderCard, renderFacts, renderParagraph } from '@/src/lib/reports/elements';
import type { ReportData } from '@/src/lib/reports/reportData';
import { formatCount, formatDecimal, formatInteger } from '@/src/lib/text/formatNumbers';
import { joinDetails } from '@/src/lib/text/joinDetails';
import type { Session } from '@/src/types/session';

const TITLE = 'Cannabis use';

export function renderUseSection(data: ReportData, insights: Insights): Markup | null {
  if (!data.isIncluded('use')) return null;
  if (data.sessions.length === 0) {
    return renderCard(TITLE, renderParagraph('No sessions were logged on these dates.'));
  }

  return renderCard(
    TITLE,
    renderFacts([
      ['Frequency', describeFrequency(data, insights.sessionDays.length)],
      ['Sessions by method', describeMethods(data.sessions)],
      ['Labeled potency', describePotency(data) || 'Not noted'],
    ]),
  );
}

function describeFrequency({ journal, sessions, range }: ReportData, useDayCount: number): string {
  const trackedRange = getTrackedRange(journal.checkIns, journal.sessions, range);
  const daysPerWeek = computeDaysPerWeek(useDayCount, trackedRange);
  const journalStart =
    trackedRange.startDate === range.startDate
      ? ''
      : ` since the journal began on ${formatFullDate(trackedRange.startDate)}`;

  return joinDetails([
    daysPerWeek !== null && `${daysPerWeek.toFixed(1)} days a week`,
    `${formatCount(sessions.length, 'session')} on ${formatInteger(useDayCount)} of ${formatCount(countRangeDays(trackedRange), 'day')}${journalStart}`,
  ]);
}

function describeMethods(sessions: Session[]): string {
  return joinDetails(
    [...groupBy(sessions, ({ method }) => method)]
      .sort(([, first], [, second]) => second.length - first.length)
      .map(([method, { length }]) => `${METHOD_LABELS[method]} ${formatInteger(length)}`),
  );
}

/** Lists the lowest and highest value of each measure among the products used. */
function describePotency({ journal, sessions }: ReportData): string {
  const productIds = new Set(sessions.map(({ productId }) => productId));
  const products = journal.products.filter(({ id }) => productIds.has(id));
  const formatPct = (pct: number): string => formatPotency(pct, journal.settings.unitsPct);
  const formatMg = (mg: number): string => `${formatDecimal(mg)} mg`;
  const measures = [
    { field: 'thcPct', label: 'THC', formatValue: formatPct },
    { field: 'cbdPct', label: 'CBD', formatValue: formatPct },
    { field: 'thcMg', label: 'THC per serving', formatValue: formatMg },
    { field: 'cbdMg', label: 'CBD per serving', formatValue: formatMg },
  ] as const;

  return joinDetails(
    measures.map(({ field, label, formatValue }) => {
      const values = products.map((product) => product[field]).filter((value) => value !== null);
      const extremes = [...new Set([Math.min(...values), Math.max(...values)])];
      return values.length > 0 && `${label} ${extremes.map(formatValue).join(' to ')}`;
    }),
  );
}
