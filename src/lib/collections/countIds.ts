export type IdCount = { id: string; count: number };

export type IdCounter = {
  /** Counts one record. An id that `ids` repeats counts once. */
  addIds: (ids: string[]) => void;
  /** Returns the counts in descending order, then by id. */
  listCounts: () => IdCount[];
};

export function createIdCounter(): IdCounter {
  const entryById = new Map<string, IdCount>();

  function addIds(ids: string[]): void {
    // An indexed loop avoids a callback per id, which is costly without a JIT.
    for (let index = 0; index < ids.length; index += 1) {
      const id = ids[index] as string;
      const isRepeated = index > 0 && ids.indexOf(id) < index;
      if (isRepeated) continue;
      const entry = entryById.get(id);
      if (entry) entry.count += 1;
      else entryById.set(id, { id, count: 1 });
    }
  }

  return {
    addIds,
    listCounts: () =>
      [...entryById.values()].sort(
        (first, second) => second.count - first.count || (first.id < second.id ? -1 : 1),
      ),
  };
}

/** Counts the `records` that list each id, most frequent first. */
export function countIds<Item>(
  records: Item[],
  getIds: (record: Item) => string[] | null | undefined,
): IdCount[] {
  const { addIds, listCounts } = createIdCounter();
  records.forEach((record) => {
    const ids = getIds(record);
    if (ids?.length) addIds(ids);
  });
  return listCounts();
}
