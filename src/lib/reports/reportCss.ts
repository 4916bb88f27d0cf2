import { PALETTES } from '@/src/constants/theme';

const colors = PALETTES.light;

/** Marks differ by shape, fill and weight rather than by hue, so they survive a black-and-white print. */
export const REPORT_CSS = `
@page { @bottom-right { content: "Page " counter(page) " of " counter(pages); font: 8pt Arial, sans-serif; } }
body { max-width: 7.3in; margin: 0 auto; font-size: 9.5pt; line-height: 1.35; color: ${colors.foreground}; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 18pt; padding-bottom: 8pt; border-bottom: 2pt solid ${colors.primary}; }
h1 { font-size: 20pt; line-height: 1.2; letter-spacing: -0.3pt; }
header .dates { font-size: 11pt; margin-top: 2pt; }
header .name { flex: none; width: 170pt; margin-bottom: 8pt; border-bottom: 0.5pt solid ${colors.outline}; }
section { margin-top: 10pt; }
h2 { margin-bottom: 5pt; padding-bottom: 2.5pt; border-bottom: 0.75pt solid ${colors.foregroundSecondary}; font-size: 11pt; color: ${colors.onPrimaryContainer}; break-after: avoid; }
.card, .card-row, tr, footer { break-inside: avoid; }
.card-row { display: flex; gap: 20pt; }
.card-row > section { flex: 1; min-width: 0; break-inside: auto; }
.note { margin-top: 3pt; font-size: 8pt; color: ${colors.foregroundSecondary}; }
.figures { display: flex; font-size: 12pt; }
.figures > div { flex: 1; }
.figures .note { margin-top: 0; }
.user-text { padding: 6pt 9pt; border-left: 2.5pt solid ${colors.primary}; background: ${colors.background}; font-size: 10pt; white-space: pre-wrap; }
.user-text.compact { font-size: 8.5pt; line-height: 1.2; }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: 9pt; line-height: 1.25; }
p + table { margin-top: 3pt; }
th, td { padding: 1.5pt 6pt 1.5pt 0; border-bottom: 0.5pt solid ${colors.border}; text-align: left; vertical-align: top; }
thead th { overflow-wrap: normal; font-size: 8pt; vertical-align: bottom; color: ${colors.foregroundSecondary}; }
.number { text-align: right; font-variant-numeric: tabular-nums; }
.number + .text { padding-left: 10pt; }
.number:last-child { padding-right: 0; }
.facts th { width: 95pt; font-weight: normal; color: ${colors.foregroundSecondary}; }
footer { break-before: avoid; margin-top: 14pt; padding-top: 3pt; border-top: 0.75pt solid ${colors.foregroundSecondary}; }
svg { display: block; width: 100%; height: auto; margin-top: 4pt; }
svg text { font-size: 8px; fill: ${colors.foregroundSecondary}; }
svg .grid { stroke: ${colors.border}; stroke-width: 0.75; }
svg .axis { stroke: ${colors.foregroundSecondary}; stroke-width: 0.75; }
svg .point { fill: ${colors.surface}; stroke: ${colors.foregroundSecondary}; stroke-width: 0.8; }
svg .line { fill: none; stroke: ${colors.onPrimaryContainer}; stroke-width: 2; stroke-linejoin: round; stroke-linecap: round; }
svg .mark { fill: ${colors.primary}; }
svg .band { fill: ${colors.surfaceMuted}; stroke: ${colors.outline}; stroke-width: 0.6; stroke-dasharray: 2 2; }
svg .value { font-size: 10px; font-weight: bold; fill: ${colors.foreground}; }
`;
