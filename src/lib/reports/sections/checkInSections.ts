import { CLUSTER_LABELS, CORRELATION_NOTE } from '@/src/constants/labels';
import { isDateInRange } from '@/src/lib/dates/dayIndex';
import { formatFullDate } from '@/src/lib/dates/formatDates';
import { listBreakRanges } from '@/src/lib/insights/breakRanges';
import { computeClusterMeans } from '@/src/lib/insights/computeClusterMeans';
import type { Insights } from '@/src/lib/insights/computeInsights';
import type { TrendPoint } from '@/src/lib/insights/computeTrend';
import { summarizeDays } from '@/src/lib/insights/dayGroups';
import { formatMean } from '@/src/lib/insights/describeInsights';
import { getTrackedRange } from '@/src/lib/insights/selectRecords';
import type { Markup } from '@/src/lib/pdf/markup';
import { renderTrendChart } from '@/src/lib/reports/charts/renderTrendChart';
import {
  computeAnsweredMean,
  getComparisonRanges,
} from '@/src/lib/reports/computeReportStatistics';
import {
  renderCard,
  renderFigures,
  renderNote,
  renderParagraph,
  renderTable,
} from '@/src/lib/reports/elements';
import type { ReportData } from '@/src/lib/reports/reportData';
import { formatCount, formatInteger } from '@/src/lib/text/formatNumbers';
import { CLUSTER_IDS, MAX_SEVERITY } from '@/src/types/checkIn';

function describeSeverity({ trend, meanSeverity }: Insights, latestPoint: TrendPoint): string {
  const latestDate = formatFullDate(latestPoint.date);
  if (trend.length === 1) {
    return `One check-in: ${latestPoint.severity} of ${MAX_SEVERITY} on ${latestDate}.`;
  }
  const severities = trend.map(({ severity }) => severity);
  const minSeverity = Math.min(...severities);
  const maxSeverity = Math.max(...severities);
  const extent = minSeverity < maxSeverity ? `, ranging from ${minSeverity} to ${maxSeverity}` : '';
  return `Mean ${formatMean(meanSeverity)} of ${MAX_SEVERITY}${extent}. The 7-day average was ${formatMean(latestPoint.movingAverage)} on ${latestDate}.`;
}

export function renderTrendSection(data: ReportData, insights: Insights): Markup | null {
  const { breaks, range, today, isIncluded } = data;
  const latestPoint = insights.trend.at(-1);
  if (!isIncluded('symptoms') || !latestPoint) return null;

  return renderCard('Symptom severity', [
    renderParagraph(describeSeverity(insights, latestPoint)),
    renderTrendChart(insights.trend, range, listBreakRanges(breaks, range, today)),
    renderNote(
      `Severity is the sum of four self-ratings of 0 to 4, not a validated scale. ${CORRELATION_NOTE}.`,
    ),
  ]);
}

export function renderClusterSection({
  journal,
  days,
  range,
  isIncluded,
}: ReportData): Markup | null {
  if (!isIncluded('symptoms') || days.length === 0) return null;

  const comparisonRanges = getComparisonRanges(getTrackedRange(journal.checkIns, [], range));
  const comparisonHeadings = comparisonRanges ? ['First two weeks', 'Last two weeks'] : [];
  const columnDays = [
    days,
    ...(comparisonRanges ?? []).map((part) => days.filter(({ date }) => isDateInRange(date, part))),
  ];
  const columnMeans = columnDays.map(computeClusterMeans);

  return renderCard('Symptom clusters', [
    renderTable(
      [
        { heading: 'Mean rating, 0 to 4', widthPercent: 40 },
        ...['All dates', ...comparisonHeadings].map((heading) => ({ heading, isNumeric: true })),
      ],
      [
        ...CLUSTER_IDS.map((clusterId) => [
          CLUSTER_LABELS[clusterId],
          ...columnMeans.map((means) => formatMean(means?.[clusterId] ?? null)),
        ]),
        [
          'Severity, 0 to 16',
          ...columnDays.map((part) => formatMean(summarizeDays(part).meanSeverity)),
        ],
        ['Check-ins', ...columnDays.map(({ length }) => formatInteger(length))],
      ],
    ),
    !comparisonRanges &&
      renderNote('The first and last two weeks are compared once the record spans 28 days.'),
  ]);
}

export function renderSleepMoodSection({ days, isIncluded }: ReportData): Markup | null {
  if (!isIncluded('sleep') || days.length === 0) return null;

  const checkIns = days.map(({ checkIn }) => checkIn);
  const describeMean = (field: 'sleepHours' | 'sleepQuality' | 'mood', unit: string): string => {
    const answeredMean = computeAnsweredMean(checkIns.map((checkIn) => checkIn[field]));
    return answeredMean === null ? 'Not answered' : `${formatMean(answeredMean)} ${unit}`;
  };
  const nightmareCount = checkIns.filter(({ hadNightmares }) => hadNightmares).length;

  return renderCard(
    'Sleep and mood',
    renderFigures([
      ['Mean sleep', describeMean('sleepHours', 'hours')],
      ['Mean sleep quality (5 is best)', describeMean('sleepQuality', 'of 5')],
      ['Nightmares', `${formatInteger(nightmareCount)} of ${formatCount(days.length, 'night')}`],
      ['Mean mood (5 is best)', describeMean('mood', 'of 5')],
    ]),
  );
}
