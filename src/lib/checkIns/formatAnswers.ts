import { MOOD_LABELS, SLEEP_QUALITY_LABELS } from '@/src/constants/labels';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { joinDetails } from '@/src/lib/text/joinDetails';
import { MAX_SEVERITY, type CheckInAnswers } from '@/src/types/checkIn';
import type { TriggerOption } from '@/src/types/trigger';

/** `Severity 6 of 16` */
export function formatSeverity(severity: number): string {
  return `Severity ${severity} of ${MAX_SEVERITY}`;
}

/** `5.5 hours · Poor · Nightmares`; empty when nothing is answered. */
export function formatSleep({ sleepHours, sleepQuality, hadNightmares }: CheckInAnswers): string {
  return joinDetails([
    sleepHours !== null && formatCount(sleepHours, 'hour'),
    sleepQuality !== null && SLEEP_QUALITY_LABELS[sleepQuality],
    hadNightmares && 'Nightmares',
  ]);
}

/** `Mood low · Slept 5.5 hours · Nightmares`; empty when nothing is answered. */
export function formatMoodAndSleep({ mood, sleepHours, hadNightmares }: CheckInAnswers): string {
  return joinDetails([
    mood !== null && `Mood ${MOOD_LABELS[mood]?.toLowerCase()}`,
    sleepHours !== null && `Slept ${formatCount(sleepHours, 'hour')}`,
    hadNightmares && 'Nightmares',
  ]);
}

/** The labels of the chosen `triggers`, then the note on its own line; empty without either. */
export function formatTriggers(answers: CheckInAnswers, triggers: TriggerOption[]): string {
  const labels = triggers
    .filter(({ id }) => answers.triggerIds.includes(id))
    .map(({ label }) => label);
  return `${labels.join(', ')}\n${answers.triggerNote.trim()}`.trim();
}
