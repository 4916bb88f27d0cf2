import { CLUSTER_LABELS, MOOD_LABELS, SLEEP_QUALITY_LABELS } from '@/src/constants/labels';
import { getSeverity } from '@/src/lib/checkIns/severity';
import { listTriggers } from '@/src/lib/triggers/listTriggers';
import { CLUSTER_IDS, MAX_CLUSTER_RATING, MAX_SEVERITY, type CheckIn } from '@/src/types/checkIn';
import type { Journal } from '@/src/types/journal';

import { formatBooleanCell, formatCsv, formatListCell, type CsvColumn } from './formatCsv';

const CLUSTER_COLUMNS = CLUSTER_IDS.map((clusterId): CsvColumn<CheckIn> => [
  `${CLUSTER_LABELS[clusterId]} (0-${MAX_CLUSTER_RATING})`,
  (checkIn) => checkIn[clusterId],
]);

/** Returns one row per check-in, oldest first. An unanswered question is an empty cell. */
export function createCheckInsCsv({
  checkIns,
  triggers,
}: Pick<Journal, 'checkIns' | 'triggers'>): Promise<string> {
  const triggerLabelById = new Map(listTriggers(triggers).map(({ id, label }) => [id, label]));
  const getTriggerLabel = (id: string): string => triggerLabelById.get(id) ?? 'Unknown trigger';
  const sortedCheckIns = [...checkIns].sort((first, second) => (first.date < second.date ? -1 : 1));

  return formatCsv(sortedCheckIns, [
    ['Date', ({ date }) => date],
    ['Status', ({ status }) => (status === 'complete' ? 'Complete' : 'Unfinished')],
    [`Symptom total (0-${MAX_SEVERITY})`, getSeverity],
    ...CLUSTER_COLUMNS,
    ['Mood (1-5)', ({ mood }) => mood],
    ['Mood', ({ mood }) => mood && MOOD_LABELS[mood]],
    ['Hours slept', ({ sleepHours }) => sleepHours],
    ['Sleep quality (1-5)', ({ sleepQuality }) => sleepQuality],
    ['Sleep quality', ({ sleepQuality }) => sleepQuality && SLEEP_QUALITY_LABELS[sleepQuality]],
    ['Nightmares noted', ({ hadNightmares }) => formatBooleanCell(hadNightmares)],
    ['Triggers', ({ triggerIds }) => formatListCell(triggerIds, getTriggerLabel)],
    ['Note', ({ triggerNote }) => triggerNote],
  ]);
}
