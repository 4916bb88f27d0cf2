import { randomUUID } from 'node:crypto';

import type { CheckIn } from '@/src/types/checkIn';
import type { CopingRun } from '@/src/types/copingRun';
import type { Product } from '@/src/types/product';
import type { Session } from '@/src/types/session';
import type { ToleranceBreak } from '@/src/types/toleranceBreak';

/** The clock of every `renderApp` test starts here: Sunday, January 10, 2027, 9:41 AM Pacific. */
export const NOW = '2027-01-10T09:41:00-08:00';
export const TODAY = '2027-01-10';

function createRecordFields(timestamp = NOW) {
  return { id: randomUUID(), createdAt: timestamp, updatedAt: timestamp };
}

/** Returns a complete check-in for today with a severity of 4. */
export function createCheckIn(overrides: Partial<CheckIn> = {}): CheckIn {
  return {
    ...createRecordFields(),
    date: TODAY,
    status: 'complete',
    step: 7,
    intrusion: 1,
    avoidance: 1,
    moodThinking: 1,
    alertness: 1,
    mood: 3,
    sleepHours: 7,
    sleepQuality: 3,
    hadNightmares: false,
    triggerIds: [],
    triggerNote: '',
    ...overrides,
  };
}

/** Returns a complete check-in on `date` whose cluster ratings add up to `severity`. */
export function createCheckInWithSeverity(
  date: string,
  severity: number,
  overrides: Partial<CheckIn> = {},
): CheckIn {
  const getRating = (clusterIndex: number) => Math.floor((severity + clusterIndex) / 4);
  return createCheckIn({
    date,
    intrusion: getRating(3),
    avoidance: getRating(2),
    moodThinking: getRating(1),
    alertness: getRating(0),
    ...overrides,
  });
}

export function createProduct(overrides: Partial<Product> = {}): Product {
  return {
    ...createRecordFields(),
    strain: 'Harlequin',
    type: 'sativa',
    thcPct: 6.2,
    cbdPct: 9.8,
    terpenesPct: null,
    thcMg: null,
    cbdMg: null,
    archived: false,
    ...overrides,
  };
}

export function createSession(overrides: Partial<Session> = {}): Session {
  const startedAt = overrides.startedAt ?? '2027-01-10T08:00:00-08:00';
  return {
    ...createRecordFields(startedAt),
    productId: null,
    method: 'vape',
    amount: '3 puffs',
    startedAt,
    conditionIds: ['chronic-pain'],
    effectIds: [],
    sideEffectIds: [],
    helped: 2,
    notes: '',
    scanned: false,
    ...overrides,
  };
}

export function createSessionOn(date: string, overrides: Partial<Session> = {}): Session {
  return createSession({ startedAt: `${date}T20:00:00-08:00`, ...overrides });
}

export function createCopingRun(overrides: Partial<CopingRun> = {}): CopingRun {
  const startedAt = overrides.startedAt ?? NOW;
  return {
    ...createRecordFields(startedAt),
    toolId: 'slow-breathing',
    startedAt,
    completed: true,
    outcome: null,
    ...overrides,
  };
}

export function createBreak(overrides: Partial<ToleranceBreak> = {}): ToleranceBreak {
  return {
    ...createRecordFields(),
    goalDays: 7,
    startDate: TODAY,
    status: 'active',
    checkedDays: [],
    endedAt: null,
    ...overrides,
  };
}
