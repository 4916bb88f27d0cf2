import type { NextDayGroups } from '@/src/lib/insights/computeNextDay';
import { formatMean } from '@/src/lib/insights/describeInsights';
import { renderMarkup, type Markup } from '@/src/lib/pdf/markup';
import { formatCount } from '@/src/lib/text/formatNumbers';

import { createSeverityFrame, renderSeverityFrame } from './severityFrame';

const BAR_WIDTH = 44;

export function renderNextDayChart(groups: NextDayGroups, width: number, height: number): Markup {
  const frame = createSeverityFrame(width, height, [-0.5, 1.5]);
  const { xScale, yScale } = frame;
  const bars = [
    { label: 'Session', ...groups.afterSession },
    { label: 'No session', ...groups.afterNoSession },
  ];

  return renderSeverityFrame(frame, {
    description: 'Mean severity by use on the day before',
    xTitle: 'The day before',
    xTicks: bars.map(({ label, dayCount }, index) => ({
      value: index,
      label: `${label} (${formatCount(dayCount, 'day')})`,
    })),
    marks: bars.map(({ meanSeverity }, index) => {
      const top = yScale(meanSeverity ?? 0);
      return renderMarkup`<rect class="mark" x="${xScale(index) - BAR_WIDTH / 2}" y="${top}" width="${BAR_WIDTH}" height="${yScale(0) - top}"/>
<text class="value" x="${xScale(index)}" y="${Math.max(top - 4, 8)}" text-anchor="middle">${formatMean(meanSeverity)}</text>`;
    }),
  });
}
