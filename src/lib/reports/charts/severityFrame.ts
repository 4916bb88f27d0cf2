import { scaleLinear, type ScaleLinear } from 'd3-scale';

import { listTicks } from '@/src/lib/insights/chartAxes';
import { renderMarkup, type Markup, type MarkupValue } from '@/src/lib/pdf/markup';
import { MAX_SEVERITY } from '@/src/types/checkIn';

const SEVERITY_TICKS = listTicks(MAX_SEVERITY);
const MARGIN = { top: 8, right: 20, bottom: 30, left: 34 };

type Scale = ScaleLinear<number, number>;

/** A chart whose vertical axis is severity. Lengths are in points. */
export type SeverityFrame = { width: number; height: number; xScale: Scale; yScale: Scale };

type FrameContent = {
  description: string;
  xTitle: string;
  xTicks: { value: number; label: string }[];
  background?: MarkupValue;
  marks: MarkupValue;
};

export function createSeverityFrame(
  width: number,
  height: number,
  xDomain: [number, number],
): SeverityFrame {
  return {
    width,
    height,
    xScale: scaleLinear(xDomain, [MARGIN.left, width - MARGIN.right]),
    yScale: scaleLinear([0, MAX_SEVERITY], [height - MARGIN.bottom, MARGIN.top]),
  };
}

export function renderSeverityFrame(frame: SeverityFrame, content: FrameContent): Markup {
  const { width, height, xScale, yScale } = frame;
  const right = width - MARGIN.right;

  const yTicks = SEVERITY_TICKS.map((severity) => {
    const y = yScale(severity);
    return renderMarkup`<line class="${severity === 0 ? 'axis' : 'grid'}" x1="${MARGIN.left}" x2="${right}" y1="${y}" y2="${y}"/>
<text x="${MARGIN.left - 5}" y="${y + 3}" text-anchor="end">${severity}</text>`;
  });
  const xTicks = content.xTicks.map(
    ({ value, label }) =>
      renderMarkup`<text x="${xScale(value)}" y="${yScale(0) + 12}" text-anchor="middle">${label}</text>`,
  );

  return renderMarkup`<svg viewBox="0 0 ${width} ${height}" role="img" aria-label="${content.description}">
${content.background}${yTicks}${xTicks}
<text transform="translate(9 ${yScale(MAX_SEVERITY / 2)}) rotate(-90)" text-anchor="middle">Severity (0–${MAX_SEVERITY})</text>
<text x="${(MARGIN.left + right) / 2}" y="${height - 4}" text-anchor="middle">${content.xTitle}</text>
${content.marks}
</svg>`;
}
