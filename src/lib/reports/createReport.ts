import type { Journal } from '@/src/types/journal';

import { renderReportHtml, REPORT_TITLE } from './renderReportHtml';
import { selectReportData } from './reportData';
import { getRangeError } from './reportRange';

export type ReportRejection = { status: 'rejected'; field: 'range' | 'sections'; message: string };
type ReportResult = { status: 'created'; fileName: string; html: string } | ReportRejection;

/** Builds the report that `journal.report` describes, or says what the user has to change. */
export function createReport(journal: Journal, today: string): ReportResult {
  const data = selectReportData(journal, today);
  const { range, days, sessions, breaks, copingRuns } = data;

  const rangeError = getRangeError(range, today);
  if (rangeError) return { status: 'rejected', field: 'range', message: rangeError };

  // The day-by-day table only has the columns of other sections.
  if (journal.report.sectionIds.every((sectionId) => sectionId === 'dailyTable')) {
    return { status: 'rejected', field: 'sections', message: 'Turn on at least one topic.' };
  }
  if ([days, sessions, breaks, copingRuns].every(({ length }) => length === 0)) {
    const message = 'Nothing was logged on these dates for the topics you chose. Try other dates.';
    return { status: 'rejected', field: 'range', message };
  }

  const fileName = `${REPORT_TITLE} ${range.startDate} to ${range.endDate}.pdf`;
  return {
    status: 'created',
    fileName: fileName.replaceAll(' ', '-'),
    html: renderReportHtml(data),
  };
}
