import { DISCLAIMER } from '@/src/constants/labels';
import { countRangeDays } from '@/src/lib/dates/dayIndex';
import { formatFullDate } from '@/src/lib/dates/formatDates';
import { computeInsights } from '@/src/lib/insights/computeInsights';
import { createPrintDocument } from '@/src/lib/pdf/createPrintDocument';
import { renderMarkup, type Markup } from '@/src/lib/pdf/markup';
import { formatCount, formatInteger } from '@/src/lib/text/formatNumbers';
import { joinDetails } from '@/src/lib/text/joinDetails';

import { renderCard, renderCardRow, renderNote } from './elements';
import { REPORT_CSS } from './reportCss';
import { CHECK_IN_SECTION_IDS, type ReportData } from './reportData';
import { formatReportRange } from './reportRange';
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

const SELF_RATING_NOTE =
  'Everything here is self-reported. The 0–16 score is a self-rating, not a validated scale.';

function renderHeader({ range, days, today, isIncluded }: ReportData): Markup {
  const dates = joinDetails([
    formatReportRange(range),
    isIncluded(...CHECK_IN_SECTION_IDS) &&
      `check-ins on ${formatInteger(days.length)} of ${formatCount(countRangeDays(range), 'day')}`,
  ]);
  return renderMarkup`<header>
<div><h1>${REPORT_TITLE}</h1><p class="dates">${dates}</p></div>
<div><p class="name note">Name</p>${renderNote(`Self-reported. Prepared ${formatFullDate(today)}.`)}</div>
</header>`;
}

function renderUserText(title: string, text: string): Markup | null {
  if (text.trim() === '') return null;
  return renderCard(title, renderMarkup`<p class="user-text">${text.trim()}</p>`);
}

/** Returns the complete document. Each section omits itself when it is not included. */
export function renderReportHtml(data: ReportData): string {
  const { checkIns, sessions, report } = data.journal;
  const insights = computeInsights(checkIns, sessions, data.range);

  const body = renderMarkup`${[
    renderHeader(data),
    renderUserText('Questions for my provider', report.providerQuestions),
    renderTrendSection(data, insights),
    renderCardRow([renderClusterSection(data), renderTriggerSection(data)]),
    renderSleepMoodSection(data),
    renderUseSection(data),
    renderWhatHelpedSection(data, insights.conditionCounts),
    renderSideEffectSection(data),
    renderCorrelationSections(data, insights),
    renderBreakSection(data),
    renderCopingSection(data),
    renderUserText('Notes for my provider', report.providerNotes),
    renderDailyTableSection(data),
  ]}<footer>${renderNote(SELF_RATING_NOTE)}${renderNote(DISCLAIMER)}</footer>`;

  return createPrintDocument({ title: REPORT_TITLE, css: REPORT_CSS, bodyHtml: body.source });
}
