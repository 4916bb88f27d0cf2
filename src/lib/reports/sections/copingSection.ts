import { groupBy } from '@/src/lib/collections/groupBy';
import { getCopingToolName } from '@/src/lib/coping/copingTools';
import type { Markup } from '@/src/lib/pdf/markup';
import { renderCard, renderTable, type Column } from '@/src/lib/reports/elements';
import type { ReportData } from '@/src/lib/reports/reportData';
import { formatInteger } from '@/src/lib/text/formatNumbers';
import type { CopingRun } from '@/src/types/copingRun';

const COUNT_COLUMNS: (Column & { isCounted: (run: CopingRun) => boolean })[] = [
  { heading: 'Started', widthPercent: 14, isCounted: () => true },
  { heading: 'Finished', widthPercent: 17, isCounted: ({ completed }) => completed },
  { heading: 'Felt better', isCounted: ({ outcome }) => outcome === 'better' },
  { heading: 'Felt same', isCounted: ({ outcome }) => outcome === 'same' },
  { heading: 'Felt worse', isCounted: ({ outcome }) => outcome === 'worse' },
];

/** Absent without runs: runs that were withheld for privacy must not read as "none". */
export function renderCopingSection({ copingRuns }: ReportData): Markup | null {
  if (copingRuns.length === 0) return null;

  const rows = [...groupBy(copingRuns, ({ toolId }) => getCopingToolName(toolId))]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([toolName, runs]) => [
      toolName,
      ...COUNT_COLUMNS.map(({ isCounted }) => formatInteger(runs.filter(isCounted).length)),
    ]);

  return renderCard(
    'Coping tools',
    renderTable(
      [
        { heading: 'Tool', widthPercent: 33 },
        ...COUNT_COLUMNS.map((column) => ({ ...column, isNumeric: true })),
      ],
      rows,
    ),
  );
}
