import { groupBy } from '@/src/lib/collections/groupBy';
import { formatFullDate } from '@/src/lib/dates/formatDates';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import type { RatedDay } from '@/src/lib/insights/selectRecords';
import type { Markup } from '@/src/lib/pdf/markup';
import { renderLongCard, renderNote, renderTable, type Column } from '@/src/lib/reports/elements';
import type { ReportData } from '@/src/lib/reports/reportData';
import { listTriggers } from '@/src/lib/triggers/listTriggers';
import { CLUSTER_IDS } from '@/src/types/checkIn';
import type { ReportSectionId } from '@/src/types/report';

type DayRecords = { day: RatedDay | undefined; sessionCount: number; triggerLabels: string };

type DailyColumn = Column & {
  sectionId: ReportSectionId;
  /** Null and undefined print as a dash. */
  getValue: (records: DayRecords) => string | number | null | undefined;
};

const NUMERIC = { isNumeric: true, widthPercent: 9 };

const COLUMNS: DailyColumn[] = [
  { ...NUMERIC, sectionId: 'symptoms', heading: 'Severity', getValue: ({ day }) => day?.severity },
  {
    sectionId: 'symptoms',
    heading: 'Clusters',
    widthPercent: 12,
    getValue: ({ day }) => day && CLUSTER_IDS.map((id) => day.checkIn[id]).join(' '),
  },
  { ...NUMERIC, sectionId: 'sleep', heading: 'Mood', getValue: ({ day }) => day?.checkIn.mood },
  {
    ...NUMERIC,
    sectionId: 'sleep',
    heading: 'Sleep hours',
    getValue: ({ day }) => day?.checkIn.sleepHours,
  },
  {
    ...NUMERIC,
    sectionId: 'sleep',
    heading: 'Sleep quality',
    getValue: ({ day }) => day?.checkIn.sleepQuality,
  },
  {
    sectionId: 'sleep',
    heading: 'Nightmares',
    widthPercent: 12,
    getValue: ({ day }) => day && (day.checkIn.hadNightmares ? 'Yes' : ''),
  },
  { ...NUMERIC, sectionId: 'use', heading: 'Sessions', getValue: (row) => row.sessionCount },
  { sectionId: 'triggers', heading: 'Triggers', getValue: (row) => row.day && row.triggerLabels },
];

export function renderDailyTableSection(data: ReportData): Markup | null {
  const { journal, days, sessions, isIncluded } = data;
  if (!isIncluded('dailyTable')) return null;

  const dayByDate = new Map(days.map((day) => [day.date, day]));
  const listedSessions = isIncluded('use') ? sessions : [];
  const sessionsByDate = groupBy(listedSessions, ({ startedAt }) => getTimestampDate(startedAt));
  const dates = [...new Set([...dayByDate.keys(), ...sessionsByDate.keys()])].sort();
  if (dates.length === 0) return null;

  const columns = COLUMNS.filter(({ sectionId }) => isIncluded(sectionId));
  const labelById = new Map(listTriggers(journal.triggers).map(({ id, label }) => [id, label]));
  const rows = dates.map((date) => {
    const day = dayByDate.get(date);
    const labels = day?.checkIn.triggerIds.flatMap((id) => labelById.get(id) ?? []) ?? [];
    const sessionCount = sessionsByDate.get(date)?.length ?? 0;
    const records = { day, sessionCount, triggerLabels: labels.join(', ') };
    return [formatFullDate(date), ...columns.map(({ getValue }) => getValue(records) ?? '–')];
  });

  const clusterNote = ' Clusters are intrusion, avoidance, mood and thinking, and alertness.';
  return renderLongCard('Day by day', [
    renderTable([{ heading: 'Date', widthPercent: 13 }, ...columns], rows),
    renderNote(
      `A dash means not logged. Days with nothing logged have no row.${isIncluded('symptoms') ? clusterNote : ''}`,
    ),
  ]);
}
