import { scaleSqrt } from 'd3-scale';

import { SLEEP_QUALITY_LABELS } from '@/src/constants/labels';
import { listRatingOptions } from '@/src/lib/checkIns/listRatingOptions';
import type { SleepPoint } from '@/src/lib/insights/computeSleep';
import { renderMarkup, type Markup } from '@/src/lib/pdf/markup';

import { createSeverityFrame, renderSeverityFrame } from './severityFrame';

const MAX_RADIUS = 4.2;
/** The day count at `MAX_RADIUS` is at least this, so that single days stay small. */
const MIN_SCALE_DAY_COUNT = 5;

export function renderSleepChart(points: SleepPoint[], width: number, height: number): Markup {
  const frame = createSeverityFrame(width, height, [0.5, 5.5]);
  const maxDayCount = Math.max(MIN_SCALE_DAY_COUNT, ...points.map(({ dayCount }) => dayCount));
  const radiusScale = scaleSqrt([0, maxDayCount], [0, MAX_RADIUS]);

  return renderSeverityFrame(frame, {
    description: 'Severity by sleep quality',
    xTitle: 'Sleep quality (a larger dot is more days)',
    xTicks: listRatingOptions(SLEEP_QUALITY_LABELS),
    marks: points.map(
      ({ sleepQuality, severity, dayCount }) =>
        renderMarkup`<circle class="mark" cx="${frame.xScale(sleepQuality)}" cy="${frame.yScale(severity)}" r="${radiusScale(dayCount)}"/>`,
    ),
  });
}
