import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { CartesianChart, type CartesianChartRenderArg } from 'victory-native';

import { useChartAxisStyle } from '@/src/hooks/useChartAxisStyle';
import { listTicks, type Axis } from '@/src/lib/insights/chartAxes';
import { MAX_SEVERITY } from '@/src/types/checkIn';

const Y_KEYS: SeriesKey[] = ['severity', 'secondary'];
const SEVERITY_TICKS = listTicks(MAX_SEVERITY);
// victory-native omits the label of a tick at the end of the domain, so the domain extends below 0
// and the viewport selects 0–16.
const Y_DOMAIN: [number, number] = [-2, MAX_SEVERITY];
const Y_VIEWPORT: [number, number] = [0, MAX_SEVERITY];
/** Leaves room for a marker, or a tick label, at the edge of the plot. */
const PLOT_PADDING = { top: 12, bottom: 10, left: 4, right: 4 };
const TITLE_OFFSET = 7;

/** `secondary` is a second series on the same 0–16 scale. A null value leaves a gap in a line. */
export type SeverityDatum = { x: number; severity: number | null; secondary: number | null };
type SeriesKey = Exclude<keyof SeverityDatum, 'x'>;

type Props = {
  /** Describes the chart to a screen reader. */
  label: string;
  data: SeverityDatum[];
  xAxis: Axis;
  xTitle?: string;
  /** A second scale on the right. `formatTick` receives a position on the 0–16 scale. */
  secondaryAxis?: { title: string; formatTick: (position: number) => string };
  children: (chart: CartesianChartRenderArg<SeverityDatum, SeriesKey>) => ReactNode;
};

/** The axes and grid of a chart with severity on its vertical axis. `children` draws the series. */
export function SeverityChart({
  label,
  data,
  xAxis,
  xTitle,
  secondaryAxis,
  children,
}: Props): ReactElement {
  const axisStyle = useChartAxisStyle();
  const severityAxis = {
    ...axisStyle,
    yKeys: Y_KEYS,
    tickValues: SEVERITY_TICKS,
    lineWidth: 1,
    labelOffset: 6,
    title: { text: 'Severity', offset: TITLE_OFFSET },
  };
  const rightAxis = secondaryAxis && {
    ...severityAxis,
    axisSide: 'right' as const,
    lineWidth: 0,
    title: { text: secondaryAxis.title, offset: TITLE_OFFSET },
    formatYLabel: (position: number | null) => secondaryAxis.formatTick(position ?? 0),
  };

  return (
    <View accessible role="img" aria-label={label} className="pointer-events-none h-[190px]">
      <CartesianChart
        data={data}
        xKey="x"
        yKeys={Y_KEYS}
        domain={{ x: xAxis.domain, y: Y_DOMAIN }}
        viewport={{ y: Y_VIEWPORT }}
        domainPadding={PLOT_PADDING}
        padding={{ left: 2, right: 2, bottom: 3 }}
        xAxis={{
          ...axisStyle,
          tickValues: xAxis.ticks,
          lineWidth: 0,
          formatXLabel: xAxis.formatTick,
          title: xTitle ? { text: xTitle } : undefined,
        }}
        yAxis={rightAxis ? [severityAxis, rightAxis] : [severityAxis]}
      >
        {children}
      </CartesianChart>
    </View>
  );
}
