import { createStore, type StoreApi } from 'zustand';

import { groupBy } from '@/src/lib/collections/groupBy';
import type { RecordFields } from '@/src/types/common';
import type { StoreName } from '@/src/types/journal';

import type { PersistedStore } from './persistedStore';

type CollectionState<Item> = {
  /** The records of each storage key. An array is replaced, never mutated. */
  partitions: ReadonlyMap<string, Item[]>;
  /** All records, by storage key and then in order of insertion. */
  records: Item[];
};

type CollectionOptions<Item> = {
  name: StoreName;
  /** Defaults to one key, `name`. The result must never change for a given record. */
  getKey?: (record: Item) => string;
  prerequisites?: StoreName[];
};

export interface CollectionStore<Item> extends PersistedStore<Item[]> {
  state: StoreApi<CollectionState<Item>>;
  /** Inserts `record`, or replaces the record with its id. */
  saveRecord(record: Item): void;
  removeRecord(record: Item): void;
}

export function createCollectionStore<Item extends RecordFields>({
  name,
  getKey = () => name,
  prerequisites,
}: CollectionOptions<Item>): CollectionStore<Item> {
  const state = createStore<CollectionState<Item>>(() => ({ partitions: new Map(), records: [] }));

  function setPartitions(partitions: ReadonlyMap<string, Item[]>): void {
    const sortedPartitions = [...partitions.keys()].sort().map((key) => partitions.get(key) ?? []);
    state.setState({ partitions, records: ([] as Item[]).concat(...sortedPartitions) });
  }

  function updatePartition(key: string, updateRecords: (records: Item[]) => Item[]): void {
    const partitions = new Map(state.getState().partitions);
    const records = updateRecords(partitions.get(key) ?? []);
    if (records.length > 0) partitions.set(key, records);
    else partitions.delete(key);
    setPartitions(partitions);
  }

  function saveRecord(record: Item): void {
    updatePartition(getKey(record), (records) =>
      records.some(({ id }) => id === record.id)
        ? records.map((other) => (other.id === record.id ? record : other))
        : [...records, record],
    );
  }

  return {
    name,
    prerequisites,
    state,
    saveRecord,
    removeRecord: (record) =>
      updatePartition(getKey(record), (records) => records.filter(({ id }) => id !== record.id)),
    isValidEntry: (_key, data) => Array.isArray(data) && data.every(hasId),
    hydrate(entries) {
      // The player can log a run while the journal is still loading.
      const earlyRecords = state.getState().records;
      setPartitions(entries as ReadonlyMap<string, Item[]>);
      earlyRecords.forEach(saveRecord);
      return entries;
    },
    getEntries: () => state.getState().partitions,
    getData: () => state.getState().records,
    replaceData(records) {
      const partitions = groupBy(records, getKey);
      // An unchanged partition keeps its identity, so that it is not written again.
      for (const [key, current] of state.getState().partitions) {
        if (hasSameItems(current, partitions.get(key))) partitions.set(key, current);
      }
      setPartitions(partitions);
    },
    reset: () => setPartitions(new Map()),
    subscribe: state.subscribe,
  };
}

function hasId(record: Partial<RecordFields> | null): boolean {
  return typeof record?.id === 'string';
}

function hasSameItems<Item>(items: Item[], otherItems: Item[] | undefined): boolean {
  return (
    items.length === otherItems?.length && items.every((item, index) => item === otherItems[index])
  );
}
