import { parseISO } from 'date-fns/parseISO';

import { CONDITIONS } from '@/src/constants/content';
import { toTimestamp } from '@/src/lib/dates/localDate';
import type { CheckIn } from '@/src/types/checkIn';
import type { RecordFields } from '@/src/types/common';
import type { CopingRun } from '@/src/types/copingRun';
import type { Product } from '@/src/types/product';
import type { Session } from '@/src/types/session';

import type { Random } from './createRandom';
import type { SampleProduct } from './sampleProducts';

const TRIGGER_IDS = ['crowds', 'crowds', 'loud-noises', 'driving', 'conflict', 'news', 'pain'];
const TOOL_IDS = ['slow-breathing', 'slow-breathing', 'five-senses', 'urge-surfing'];
const SESSION_NOTES = ['Took the edge off before dinner.', 'Long day. Went for a walk after.'];

export function generateRecordFields(random: Random, date: string, hour: number): RecordFields {
  const moment = parseISO(date);
  moment.setHours(hour, random.getInteger(0, 11) * 5);
  const timestamp = toTimestamp(moment);
  return { id: random.createId(), createdAt: timestamp, updatedAt: timestamp };
}

function generateRating(random: Random, mean: number, minimum: number, maximum: number): number {
  const rating = Math.round(mean + (random.getFraction() - 0.5) * 2);
  return Math.min(maximum, Math.max(minimum, rating));
}

/** `baseline` is the mean cluster rating (0–4) on a day with fair sleep and no trigger. */
export function generateCheckIn(random: Random, date: string, baseline: number): CheckIn {
  const triggerIds = random.getBoolean(0.45) ? [random.pickItem(TRIGGER_IDS)] : [];
  const sleepQuality = generateRating(random, 1.5 + random.getFraction() * 3, 1, 5);
  const mean = baseline + triggerIds.length * 0.5 + (3 - sleepQuality) * 0.25;

  return {
    ...generateRecordFields(random, date, 20),
    date,
    status: 'complete',
    step: 7,
    intrusion: generateRating(random, mean + 0.1, 0, 4),
    avoidance: generateRating(random, mean - 0.5, 0, 4),
    moodThinking: generateRating(random, mean - 0.2, 0, 4),
    alertness: generateRating(random, mean + 0.5, 0, 4),
    mood: generateRating(random, 5 - mean, 1, 5),
    sleepHours: 3 + sleepQuality * 0.5 + random.getInteger(0, 5) * 0.5,
    sleepQuality,
    hadNightmares: random.getBoolean(sleepQuality <= 2 ? 0.5 : 0.1),
    triggerIds,
    triggerNote:
      triggerIds[0] === 'crowds' && random.getBoolean(0.3) ? 'The store was packed.' : '',
  };
}

export function generateProduct(random: Random, date: string, sample: SampleProduct): Product {
  return {
    ...generateRecordFields(random, date, 8),
    thcPct: null,
    cbdPct: null,
    terpenesPct: null,
    thcMg: null,
    cbdMg: null,
    archived: false,
    ...sample.values,
  };
}

export function generateSession(
  random: Random,
  date: string,
  sample: SampleProduct,
  productId: string,
): Session {
  const fields = generateRecordFields(random, date, sample.startHour);
  const conditionIds = sample.conditionIds.slice(0, random.getBoolean(0.4) ? 2 : 1);
  const helped = generateRating(random, sample.meanHelped, 0, 3);

  return {
    ...fields,
    productId,
    method: sample.method,
    amount: sample.amount,
    startedAt: fields.createdAt,
    conditionIds,
    effectIds: CONDITIONS.filter(({ id }) => conditionIds.includes(id))
      .flatMap(({ effectIds }) => effectIds.slice(0, 2))
      .filter(() => random.getBoolean(helped / 3.5)),
    sideEffectIds: sample.sideEffectIds.filter(() => random.getBoolean(0.25)),
    helped: random.getBoolean(0.04) ? null : helped,
    notes: random.getBoolean(0.08) ? random.pickItem(SESSION_NOTES) : '',
    scanned: false,
  };
}

export function generateCopingRun(random: Random, date: string): CopingRun {
  const fields = generateRecordFields(random, date, random.pickItem([3, 12, 18]));
  const completed = random.getBoolean(0.8);
  return {
    ...fields,
    toolId: random.pickItem(TOOL_IDS),
    startedAt: fields.createdAt,
    completed,
    outcome: completed ? random.pickItem(['better', 'better', 'same', null]) : null,
  };
}
