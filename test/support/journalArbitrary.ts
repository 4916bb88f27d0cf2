import * as fc from 'fast-check';

import { addDaysToDate } from '@/src/lib/dates/dayIndex';
import { EMPTY_EMERGENCY_CARD } from '@/src/types/emergencyCard';
import type { Journal } from '@/src/types/journal';
import { PRODUCT_TYPES } from '@/src/types/product';
import { REPORT_RANGE_PRESETS, REPORT_SECTION_IDS } from '@/src/types/report';
import { METHODS } from '@/src/types/session';
import { DEFAULT_SETTINGS } from '@/src/types/settings';

// Ids and dates come from small ranges, so that two generated journals overlap.
const id = fc.nat(15).map((index) => `id-${index}`);
const ids = fc.uniqueArray(id, { maxLength: 3 });
const date = fc.nat(20).map((index) => addDaysToDate('2026-11-20', index * 3));
const timestamp = fc
  .tuple(date, fc.constantFrom('T23:30:00-08:00', 'T00:15:00+05:45', 'T12:00:00Z'))
  .map((parts) => parts.join(''));
const text = fc.string({ unit: 'binary', maxLength: 12 });
const recordFields = { id, createdAt: timestamp, updatedAt: timestamp };

const createInteger = (min: number, max: number) => fc.integer({ min, max });
const createDecimal = (max: number) => fc.option(fc.nat(max * 100).map((value) => value / 100));

function createRecords(fields: Record<string, fc.Arbitrary<unknown>>) {
  const record = fc.record({ ...recordFields, ...fields }, { noNullPrototype: true });
  return fc.uniqueArray(record, { selector: (item) => item.id, maxLength: 6 });
}

const sessionFields = {
  productId: fc.option(id),
  method: fc.constantFrom(...METHODS),
  amount: text,
  startedAt: timestamp,
  conditionIds: fc.uniqueArray(id, { minLength: 1, maxLength: 3 }),
  effectIds: ids,
  sideEffectIds: ids,
  helped: fc.option(createInteger(0, 3)),
  notes: text,
  scanned: fc.boolean(),
};

const checkIns = createRecords({
  date,
  status: fc.constantFrom('draft', 'complete'),
  step: createInteger(0, 7),
  intrusion: createInteger(0, 4),
  avoidance: createInteger(0, 4),
  moodThinking: createInteger(0, 4),
  alertness: createInteger(0, 4),
  mood: fc.option(createInteger(1, 5)),
  sleepHours: fc.option(fc.nat(32).map((halfHourCount) => halfHourCount / 2)),
  sleepQuality: fc.option(createInteger(1, 5)),
  hadNightmares: fc.boolean(),
  triggerIds: ids,
  triggerNote: text,
}).map((records) => [...new Map(records.map((record) => [record.date, record])).values()]);

const breaks = createRecords({
  goalDays: createInteger(1, 90),
  startDate: date,
  status: fc.constantFrom('completed', 'ended'),
  checkedDays: fc.uniqueArray(date, { maxLength: 4 }),
  endedAt: timestamp,
}).map((records) =>
  records.map((record, index) =>
    index === 1 ? { ...record, status: 'active', endedAt: null } : record,
  ),
);

/** Valid journals with every kind of record, and arbitrary Unicode in every text field. */
export const journalArbitrary = fc.record({
  settings: fc
    .record({ theme: fc.constantFrom('system', 'light', 'dark'), unitsPct: fc.boolean() })
    .map((preferences) => ({ ...DEFAULT_SETTINGS, ...preferences })),
  triggers: createRecords({
    label: text.filter(Boolean),
    custom: fc.boolean(),
    archived: fc.boolean(),
  }),
  checkIns,
  products: createRecords({
    strain: text,
    type: fc.constantFrom(...PRODUCT_TYPES),
    thcPct: createDecimal(50),
    cbdPct: createDecimal(50),
    terpenesPct: createDecimal(20),
    thcMg: createDecimal(1000),
    cbdMg: createDecimal(1000),
    archived: fc.boolean(),
  }),
  sessions: createRecords(sessionFields),
  sessionDrafts: createRecords({
    form: fc.record({ ...sessionFields, productForm: fc.constant(null) }),
  }),
  copingRuns: createRecords({
    toolId: id,
    startedAt: timestamp,
    completed: fc.boolean(),
    outcome: fc.constantFrom('better', 'same', 'worse', null),
  }),
  breaks,
  emergencyCard: fc.record(
    Object.fromEntries(Object.keys(EMPTY_EMERGENCY_CARD).map((name) => [name, text])),
  ),
  report: fc.record({
    providerNotes: text,
    providerQuestions: text,
    rangePreset: fc.constantFrom(...REPORT_RANGE_PRESETS),
    lastRangeStart: fc.option(date),
    lastRangeEnd: fc.option(date),
    sectionIds: fc.subarray([...REPORT_SECTION_IDS]),
  }),
}) as fc.Arbitrary<Journal>;
