import { URGE_SURFING_TOOL_ID } from '@/src/lib/coping/copingTools';
import { isDateInRange } from '@/src/lib/dates/dayIndex';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import { listBreakRanges } from '@/src/lib/insights/breakRanges';
import { selectRatedDays, selectSessions, type RatedDay } from '@/src/lib/insights/selectRecords';
import type { DateRange } from '@/src/types/common';
import type { CopingRun } from '@/src/types/copingRun';
import type { Journal } from '@/src/types/journal';
import type { ReportSectionId } from '@/src/types/report';
import type { Session } from '@/src/types/session';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { getReportRange } from './reportRange';

export const CHECK_IN_SECTION_IDS: ReportSectionId[] = ['symptoms', 'sleep', 'triggers'];
const SESSION_SECTION_IDS: ReportSectionId[] = ['use', 'outcomes'];
export const CANNABIS_SECTION_IDS: ReportSectionId[] = [...SESSION_SECTION_IDS, 'breaks'];

/** The input of every report section. A list is empty when no included section may show it. */
export type ReportData = {
  journal: Journal;
  range: DateRange;
  today: string;
  isIncluded: (...sectionIds: ReportSectionId[]) => boolean;
  days: RatedDay[];
  sessions: Session[];
  breaks: ToleranceBreak[];
  copingRuns: CopingRun[];
};

/** Selects the records in the range of `journal.report` that its sections include. */
export function selectReportData(journal: Journal, today: string): ReportData {
  const range = getReportRange(journal.report, today);
  const isIncluded = (...sectionIds: ReportSectionId[]): boolean =>
    sectionIds.some((sectionId) => journal.report.sectionIds.includes(sectionId));

  const isCannabisIncluded = isIncluded(...CANNABIS_SECTION_IDS);
  // The name of urge surfing implies cravings, so its runs count as cannabis information.
  const isRunListed = ({ toolId, startedAt }: CopingRun): boolean =>
    isDateInRange(getTimestampDate(startedAt), range) &&
    (isCannabisIncluded || toolId !== URGE_SURFING_TOOL_ID);
  const isBreakListed = (toleranceBreak: ToleranceBreak): boolean =>
    listBreakRanges([toleranceBreak], range, today).length > 0;

  return {
    journal,
    range,
    today,
    isIncluded,
    days: isIncluded(...CHECK_IN_SECTION_IDS) ? selectRatedDays(journal.checkIns, range) : [],
    sessions: isIncluded(...SESSION_SECTION_IDS) ? selectSessions(journal.sessions, range) : [],
    breaks: isIncluded('breaks') ? journal.breaks.filter(isBreakListed) : [],
    copingRuns: isIncluded('coping') ? journal.copingRuns.filter(isRunListed) : [],
  };
}
