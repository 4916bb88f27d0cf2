import { DISTRESS_SIDE_EFFECT_IDS, PRIORITY_SIDE_EFFECT_IDS } from '@/src/constants/content';
import { getEffectLabel } from '@/src/lib/content/contentLabels';
import { countRangeDays } from '@/src/lib/dates/dayIndex';
import { formatFullDate } from '@/src/lib/dates/formatDates';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import type { Markup } from '@/src/lib/pdf/markup';
import { renderCard, renderFacts, renderParagraph } from '@/src/lib/reports/elements';
import { formatDateList } from '@/src/lib/reports/formatDateList';
import type { ReportData } from '@/src/lib/reports/reportData';
import { formatCount, formatInteger } from '@/src/lib/text/formatNumbers';
import { countSideEffects, isPrioritySideEffect } from '@/src/lib/whatHelps/computeWhatHelps';
import { formatEffectCounts } from '@/src/lib/whatHelps/describeWhatHelps';

/** Lists every date of the longest preset range. */
const MAX_SHORT_DATE_COUNT = 90;
const MAX_FULL_DATE_COUNT = 20;
const DAYS_PER_YEAR = 365;

export function renderSideEffectSection(data: ReportData): Markup | null {
  const { sessions, isIncluded } = data;
  if (!isIncluded('outcomes')) return null;
  if (sessions.length === 0) {
    // The use section, when included, already says so.
    if (isIncluded('use')) return null;
    return renderCard('What helped', renderParagraph('No sessions were logged on these dates.'));
  }

  const counts = countSideEffects(sessions);
  const otherCounts = counts.filter((sideEffect) => !isPrioritySideEffect(sideEffect));

  function describeOccurrences(sideEffectId: string): string {
    const count = counts.find(({ id }) => id === sideEffectId)?.count ?? 0;
    const ratio = `${formatInteger(count)} of ${formatCount(sessions.length, 'session')}`;
    const hasDates = count > 0 && DISTRESS_SIDE_EFFECT_IDS.includes(sideEffectId);
    return hasDates ? `${ratio}: ${listDates(data, sideEffectId)}` : ratio;
  }

  return renderCard(
    'Side effects',
    renderFacts([
      ...PRIORITY_SIDE_EFFECT_IDS.map((id): [string, string] => [
        getEffectLabel(id),
        describeOccurrences(id),
      ]),
      ['Other', formatEffectCounts(otherCounts) || 'None noted'],
    ]),
  );
}

/** Lists the latest dates of `sideEffectId` in ascending order. */
function listDates({ sessions, range }: ReportData, sideEffectId: string): string {
  const sessionDates = sessions
    .filter(({ sideEffectIds }) => sideEffectIds.includes(sideEffectId))
    .map(({ startedAt }) => getTimestampDate(startedAt));
  const dates = [...new Set(sessionDates)].sort();
  const isYearShown = countRangeDays(range) > DAYS_PER_YEAR;
  const listedDates = dates.slice(isYearShown ? -MAX_FULL_DATE_COUNT : -MAX_SHORT_DATE_COUNT);
  const list = isYearShown
    ? listedDates.map(formatFullDate).join('; ')
    : formatDateList(listedDates);
  const earlierCount = dates.length - listedDates.length;
  return earlierCount > 0 ? `${formatCount(earlierCount, 'earlier day')}, then ${list}` : list;
}
