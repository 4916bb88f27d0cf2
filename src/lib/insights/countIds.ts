export type IdCount = { id: string; count: number };

/** Counts the `records` that list each id. The result is by descending count, then by id. */
export function countIds<Item>(
  records: Item[],
  getIds: (record: Item) => string[] | null | undefined,
): IdCount[] {
  const countById = new Map<string, number>();
  for (const record of records) {
    getIds(record)?.forEach((id, index, ids) => {
      const isRepeated = index > 0 && ids.indexOf(id) < index;
      if (!isRepeated) countById.set(id, (countById.get(id) ?? 0) + 1);
    });
  }
  return [...countById]
    .map(([id, count]) => ({ id, count }))
    .sort((first, second) => second.count - first.count || (first.id < second.id ? -1 : 1));
}
