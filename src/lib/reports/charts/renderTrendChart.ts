import { line } from 'd3-shape';

import { DAYS_PER_WEEK } from '@/src/constants/time';
import { countRangeDays, fromDayIndex, toDayIndex } from '@/src/lib/dates/dayIndex';
import { getDateTickFormatter } from '@/src/lib/insights/chartAxes';
import type { TrendPoint } from '@/src/lib/insights/computeTrend';
import { downsampleTrend, type PlottedTrendPoint } from '@/src/lib/insights/downsampleTrend';
import { formatBucketMean } from '@/src/lib/insights/weekBuckets';
import { renderMarkup, type Markup } from '@/src/lib/pdf/markup';
import { MAX_SEVERITY } from '@/src/types/checkIn';
import type { DateRange } from '@/src/types/common';

import { createSeverityFrame, renderSeverityFrame } from './severityFrame';

const WIDTH = 526;
const HEIGHT = 130;
const MAX_TICK_COUNT = 7;

/** Returns evenly spaced ticks, counted back from the end of `range`. */
function createDateTicks(range: DateRange): { value: number; label: string }[] {
  const dayCount = countRangeDays(range);
  const interval = Math.ceil(dayCount / MAX_TICK_COUNT);
  const formatDate = getDateTickFormatter(dayCount);
  return Array.from({ length: Math.ceil(dayCount / interval) }, (_, index) => {
    const value = toDayIndex(range.endDate) - index * interval;
    return { value, label: formatDate(fromDayIndex(value)) };
  });
}

export function renderTrendChart(
  trend: TrendPoint[],
  range: DateRange,
  breakRanges: DateRange[],
): Markup {
  const getDomain = ({ startDate, endDate }: DateRange): [number, number] => [
    toDayIndex(startDate) - 0.5,
    toDayIndex(endDate) + 0.5,
  ];
  const frame = createSeverityFrame(WIDTH, HEIGHT, getDomain(range));
  const { xScale, yScale } = frame;
  const { bucketDayCount, segments } = downsampleTrend(trend, range);
  const isDaily = bucketDayCount === 1;
  const createPath = line<PlottedTrendPoint>(
    ({ dayIndex }) => xScale(dayIndex),
    ({ severity, movingAverage }) => yScale(isDaily ? movingAverage : severity),
  );

  const bands = breakRanges.map(getDomain).map(([start, end]) => {
    const top = yScale(MAX_SEVERITY);
    return renderMarkup`<rect class="band" x="${xScale(start)}" y="${top}" width="${xScale(end) - xScale(start)}" height="${yScale(0) - top}"/>`;
  });
  const points = segments
    .flat()
    .map(
      ({ dayIndex, severity }) =>
        renderMarkup`<circle class="point" cx="${xScale(dayIndex)}" cy="${yScale(severity)}" r="1.9"/>`,
    );
  const lines = segments.map(
    (segment) => renderMarkup`<path class="line" d="${createPath(segment)}"/>`,
  );

  const legend = [
    isDaily
      ? 'Circles: daily rating. Line: 7-day average.'
      : `${formatBucketMean(bucketDayCount / DAYS_PER_WEEK)}.`,
    ...(bands.length > 0 ? ['Shaded: tolerance break.'] : []),
  ];
  return renderSeverityFrame(frame, {
    description: 'Severity by date',
    xTitle: legend.join(' '),
    xTicks: createDateTicks(range),
    background: bands,
    marks: [points, lines],
  });
}
