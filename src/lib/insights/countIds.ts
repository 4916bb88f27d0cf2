export type IdCount = { id: string; count: number };

/** Counts the `records` that list each id. The result is by descending count, then by id. */
export function countIds<Item>(
  records: Item[],
  getIds: (record: Item) => string[] | null | undefined,
): IdCount[] {
  const countById = new Map<string, number>();
  const countId = (id: string, index: number, ids: string[]): void => {
    const isRepeated = index > 0 && ids.indexOf(id) < index;
    if (!isRepeated) countById.set(id, (countById.get(id) ?? 0) + 1);
  };
  records.forEach((record) => getIds(record)?.forEach(countId));

  return [...countById]
    .map(([id, count]) => ({ id, count }))
    .sort((first, second) => second.count - first.count || (first.id < second.id ? -1 : 1));
}
