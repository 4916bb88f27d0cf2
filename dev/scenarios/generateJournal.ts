import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { EMPTY_EMERGENCY_CARD } from '@/src/types/emergencyCard';
import { EMPTY_JOURNAL, type Journal } from '@/src/types/journal';
import type { Product } from '@/src/types/product';
import { DEFAULT_SETTINGS } from '@/src/types/settings';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

import { createRandom, type Random } from './createRandom';
import {
  generateCheckIn,
  generateCopingRun,
  generateProduct,
  generateRecordFields,
  generateSession,
} from './generateRecords';
import { SAMPLE_PRODUCTS } from './sampleProducts';

export type JournalOptions = {
  /** The journal covers `dayCount` days that end on the day before `today`. */
  today: string;
  dayCount: number;
  sessionCount: number;
  /** The share of days that have a check-in. */
  checkInRate: number;
  seed: number;
};

const BREAK_DAY_COUNT = 10;
const DAYS_FROM_BREAK_TO_TODAY = 62;
/** Each product is bought again, as a new record, after this many days. */
const BATCH_DAY_COUNT = 90;

function generateBreak(random: Random, startDate: string): ToleranceBreak {
  const endDate = addDaysToDate(startDate, BREAK_DAY_COUNT - 1);
  return {
    ...generateRecordFields(random, startDate, 8),
    goalDays: BREAK_DAY_COUNT,
    startDate,
    status: 'completed',
    checkedDays: Array.from({ length: BREAK_DAY_COUNT }, (_, index) =>
      addDaysToDate(startDate, index),
    ),
    endedAt: generateRecordFields(random, endDate, 21).createdAt,
  };
}

/** Returns an invented, onboarded journal with one past break. Equal options give equal records. */
export function generateJournal(options: JournalOptions): Journal {
  const { today, dayCount, sessionCount, checkInRate, seed } = options;
  const random = createRandom(seed);
  const dates = Array.from({ length: dayCount }, (_, index) =>
    addDaysToDate(today, index - dayCount),
  );
  const pastBreak = generateBreak(random, addDaysToDate(today, -DAYS_FROM_BREAK_TO_TODAY));

  const checkIns = dates.flatMap((date, index) => {
    if (!random.getBoolean(checkInRate)) return [];
    const breakOffset = pastBreak.checkedDays.includes(date) ? 0.4 : 0;
    const baseline = 2.3 - (0.7 * index) / dayCount + 0.25 * Math.sin(index / 9) + breakOffset;
    return [generateCheckIn(random, date, baseline)];
  });

  const useDates = dates.filter(
    (date, index) =>
      index === dayCount - 1 || (!pastBreak.checkedDays.includes(date) && random.getBoolean(0.75)),
  );
  const productByBatch = new Map<string, Product>();
  const sessions = Array.from({ length: sessionCount }, (_, index) => {
    const dateIndex = Math.ceil(((index + 1) * useDates.length) / sessionCount) - 1;
    const date = useDates[dateIndex] ?? today;
    const sample = random.pickItem(SAMPLE_PRODUCTS);
    const batchKey = `${sample.values.strain}/${Math.floor(dateIndex / BATCH_DAY_COUNT)}`;
    const product = productByBatch.get(batchKey) ?? generateProduct(random, date, sample);
    productByBatch.set(batchKey, product);
    return generateSession(random, date, sample, product.id);
  });

  return {
    ...EMPTY_JOURNAL,
    settings: { ...DEFAULT_SETTINGS, onboarded: true },
    checkIns,
    products: [...productByBatch.values()],
    sessions,
    copingRuns: dates
      .filter(() => random.getBoolean(0.25))
      .map((date) => generateCopingRun(random, date)),
    breaks: [pastBreak],
    emergencyCard: {
      ...EMPTY_EMERGENCY_CARD,
      name: 'Sam',
      contactName: 'Alex',
      contactPhone: '(202) 555-0142',
      calmingMethods: 'A quiet room, cold water, my dog',
      safePlace: 'The back porch',
      doNotDo: 'Touch me without asking, or stand behind me',
    },
  };
}
