import { CORRELATION_NOTE } from '@/src/constants/labels';
import { countDatesInBreaks } from '@/src/lib/insights/breakRanges';
import type { Insights } from '@/src/lib/insights/computeInsights';
import {
  describeBreakOverlap,
  describeNextDay,
  describeSleep,
} from '@/src/lib/insights/describeInsights';
import { getComparisonEvidence } from '@/src/lib/insights/evidence';
import type { Markup } from '@/src/lib/pdf/markup';
import { renderNextDayChart } from '@/src/lib/reports/charts/renderNextDayChart';
import { renderSleepChart } from '@/src/lib/reports/charts/renderSleepChart';
import { renderCard, renderCardRow, renderNote, renderParagraph } from '@/src/lib/reports/elements';
import type { ReportData } from '@/src/lib/reports/reportData';

const FULL_WIDTH = 526;
const HALF_WIDTH = 253;
const CHART_HEIGHT = 125;

/** Both charts plot severity, so neither appears without the symptoms section. */
export function renderCorrelationSections(data: ReportData, insights: Insights): Markup | null {
  const { days, sessions, isIncluded } = data;
  if (!isIncluded('symptoms') || days.length === 0) return null;

  const hasSleepChart = isIncluded('sleep') && insights.sleepDayCount > 0;
  const hasNextDayChart = isIncluded('use') && sessions.length > 0;
  const width = hasSleepChart && hasNextDayChart ? HALF_WIDTH : FULL_WIDTH;

  return renderCardRow([
    hasSleepChart ? renderSleepSection(insights, width) : null,
    hasNextDayChart ? renderNextDaySection(data, insights, width) : null,
  ]);
}

function renderSleepSection(insights: Insights, width: number): Markup {
  return renderCard('Sleep quality and severity', [
    renderParagraph(describeSleep(insights)),
    renderSleepChart(insights.sleepPoints, width, CHART_HEIGHT),
    renderNote(`${CORRELATION_NOTE}.`),
  ]);
}

function renderNextDaySection(data: ReportData, insights: Insights, width: number): Markup {
  const { nextDay, noSessionDates } = insights;
  const isComparable =
    getComparisonEvidence(nextDay.afterSession, nextDay.afterNoSession) !== 'insufficient';
  const breaks = data.isIncluded('breaks') ? data.journal.breaks : [];
  const breakOverlap = describeBreakOverlap(
    countDatesInBreaks(noSessionDates, breaks, data.today),
    noSessionDates.length,
  );

  return renderCard('Use and next-day severity', [
    renderParagraph(describeNextDay(nextDay)),
    isComparable && [
      renderNextDayChart(nextDay, width, CHART_HEIGHT),
      renderNote(`${CORRELATION_NOTE}. ${breakOverlap ?? ''}`),
    ],
  ]);
}
