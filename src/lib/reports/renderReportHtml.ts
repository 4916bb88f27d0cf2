import { DISCLAIMER } from '@/src/constants/labels';
import { countRangeDays } from '@/src/lib/dates/dayIndex';
import { formatDateRange, formatFullDate } from '@/src/lib/dates/formatDates';
import { computeInsights } from '@/src/lib/insights/computeInsights';
import { createPrintDocument } from '@/src/lib/pdf/createPrintDocument';
import { renderMarkup, type Markup } from '@/src/lib/pdf/markup';
import { formatCount, formatInteger } from '@/src/lib/text/formatNumbers';
import { joinDetails } from '@/src/lib/text/joinDetails';

import { renderCard, renderCardRow, renderLongCard, renderNote } from './elements';
import { REPORT_CSS } from './reportCss';
import { CHECK_IN_SECTION_IDS, type ReportData } from './reportData';
import { renderBreakSection } from './sections/breakSection';
import { renderUseSection } from './sections/cannabisUseSection';
import {
  renderClusterSection,
  renderSleepMoodSection,
  renderTrendSection,
} from './sections/checkInSections';
import { renderCopingSection } from './sections/copingSection';
import { renderCorrelationSections } from './sections/correlationSections';
import { renderDailyTableSection } from './sections/dailyTableSection';
import { renderSideEffectSection } from './sections/sideEffectSection';
import { renderTriggerSection } from './sections/triggerSection';
import { renderWhatHelpedSection } from './sections/whatHelpedSection';

export const REPORT_TITLE = 'Journal summary';

/** Longer text is set in smaller type, so that it does not push the summary off page one. */
const MAX_REGULAR_TEXT_LENGTH = 600;

const SELF_RATING_NOTE =
  'Everything here is self-reported. The 0–16 score is a self-rating, not a validated scale.';

function renderHeader({ range, days, today, isIncluded }: ReportData): Markup {
  const dates = joinDetails([
    formatDateRange(range),
    isIncluded(...CHECK_IN_SECTION_IDS) &&
      `check-ins on ${formatInteger(days.length)} of ${formatCount(countRangeDays(range), 'day')}`,
  ]);
  return renderMarkup`<header>
<div><h1>${REPORT_TITLE}</h1><p class="dates">${dates}</p></div>
<div><p class="name note">Name</p>${renderNote(`Self-reported. Prepared ${formatFullDate(today)}.`)}</div>
</header>`;
}

function renderUserText(text: string): Markup | null {
  const trimmedText = text.trim();
  if (trimmedText === '') return null;
  const className =
    trimmedText.length > MAX_REGULAR_TEXT_LENGTH ? 'user-text compact' : 'user-text';
  return renderMarkup`<p class="${className}">${trimmedText}</p>`;
}

/** Returns the complete document. Each section omits itself when it is not included. */
export function renderReportHtml(data: ReportData): string {
  const { checkIns, sessions, report } = data.journal;
  const insights = computeInsights(checkIns, sessions, data.range);
  const questions = renderUserText(report.providerQuestions);
  const notes = renderUserText(report.providerNotes);

  const body = renderMarkup`${[
    renderHeader(data),
    // Kept whole, questions taller than the page would leave page one blank.
    questions && renderLongCard('Questions for my provider', questions),
    renderTrendSection(data, insights),
    renderCardRow([renderClusterSection(data), renderTriggerSection(data)]),
    renderSleepMoodSection(data),
    renderUseSection(data, insights),
    renderWhatHelpedSection(data, insights.conditionCounts),
    renderSideEffectSection(data),
    renderCorrelationSections(data, insights),
    renderCardRow([renderBreakSection(data), renderCopingSection(data)]),
    notes && renderCard('Notes for my provider', notes),
    renderDailyTableSection(data),
  ]}<footer>${renderNote(SELF_RATING_NOTE)}${renderNote(DISCLAIMER)}</footer>`;

  return createPrintDocument({ title: REPORT_TITLE, css: REPORT_CSS, bodyHtml: body.source });
}
