import { randomUUID } from 'expo-crypto';

import { toTimestamp } from '@/src/lib/dates/localDate';
import type { RecordFields } from '@/src/types/common';

/** Returns the id and timestamps of a record created now. */
export function createRecordFields(): RecordFields {
  const timestamp = toTimestamp(new Date());
  return { id: randomUUID(), createdAt: timestamp, updatedAt: timestamp };
}

/** Returns a copy of `record` with `changes` applied and `updatedAt` set to now. */
export function applyRecordChanges<Item extends RecordFields>(
  record: Item,
  changes: Partial<NoInfer<Item>>,
): Item {
  return { ...record, ...changes, updatedAt: toTimestamp(new Date()) };
}
