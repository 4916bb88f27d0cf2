import { getConditionName } from '@/src/lib/content/contentLabels';
import type { ConditionCount } from '@/src/lib/insights/countConditions';
import { renderMarkup, type Markup, type MarkupValue } from '@/src/lib/pdf/markup';
import { renderCard, renderNote, renderTable } from '@/src/lib/reports/elements';
import type { ReportData } from '@/src/lib/reports/reportData';
import { formatCount, formatInteger } from '@/src/lib/text/formatNumbers';
import {
  computeConditionRows,
  MIN_COMPARABLE_RATING_COUNT,
  type ConditionRows,
  type WhatHelpsRow,
} from '@/src/lib/whatHelps/computeWhatHelps';
import { formatEffectCounts, formatHelpedRatio } from '@/src/lib/whatHelps/describeWhatHelps';

/** Keeps the table to half a page. Every condition gets at least one row. */
const MAX_ROW_COUNT = 15;
const MAX_EFFECT_COUNT = 1;

export function renderWhatHelpedSection(
  { journal, sessions, isIncluded }: ReportData,
  conditionCounts: ConditionCount[],
): Markup | null {
  if (!isIncluded('outcomes') || sessions.length === 0) return null;

  const conditions = computeConditionRows(sessions, journal.products, conditionCounts);
  const listedRows = selectListedRows(conditions);
  const omittedCount = conditions.flatMap(({ rows }) => rows).length - listedRows.size;

  return renderCard('What helped, by condition', [
    renderTable(
      [
        { heading: 'Condition (sessions)', widthPercent: 23 },
        { heading: 'Product', widthPercent: 24 },
        { heading: 'Helped a lot or fully', isNumeric: true, widthPercent: 10.5 },
        { heading: 'Top effect, and any panic, anger or felt unsafe' },
      ],
      conditions.flatMap((condition) =>
        condition.rows
          .filter((row) => listedRows.has(row))
          .map((row, index) => renderCells(condition, row, index === 0)),
      ),
    ),
    renderNote(
      [
        'Self-rated after each session; unrated sessions are not counted.',
        [...listedRows].some(({ isComparable }) => !isComparable) &&
          `* Fewer than ${MIN_COMPARABLE_RATING_COUNT} ratings: too few to compare.`,
        omittedCount > 0 && `Not shown: ${formatCount(omittedCount, 'less-used combination')}.`,
      ]
        .filter(Boolean)
        .join(' '),
    ),
  ]);
}

/** Selects by use, never by result, so that leaving rows out does not flatter a product. */
function selectListedRows(conditions: ConditionRows[]): Set<WhatHelpsRow> {
  const sortByUse = (rows: WhatHelpsRow[]): WhatHelpsRow[] =>
    [...rows].sort((first, second) => second.sessionCount - first.sessionCount);
  const mostUsedRows = conditions.flatMap(({ rows }) => sortByUse(rows).slice(0, 1));
  const allRows = sortByUse(conditions.flatMap(({ rows }) => rows));
  return new Set([...new Set([...mostUsedRows, ...allRows])].slice(0, MAX_ROW_COUNT));
}

function renderCells(
  condition: ConditionCount,
  row: WhatHelpsRow,
  isFirst: boolean,
): MarkupValue[] {
  const ratio = row.ratedCount === 0 ? 'Not rated' : formatHelpedRatio(row);
  const topEffect = formatEffectCounts(row.effects.slice(0, MAX_EFFECT_COUNT));
  const sideEffects = formatEffectCounts(row.prioritySideEffects);
  return [
    isFirst &&
      renderMarkup`<b>${getConditionName(condition.conditionId)}</b> (${formatInteger(condition.sessionCount)})`,
    row.name,
    row.isComparable ? ratio : `* ${ratio}`,
    sideEffects
      ? renderMarkup`${topEffect && `${topEffect} · `}<b>${sideEffects}</b>`
      : topEffect || '–',
  ];
}
