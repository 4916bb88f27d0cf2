export type Run<Item> = [Item, ...Item[]];

export function getLastItem<Item>(run: Run<Item>): Item {
  return run.at(-1) ?? run[0];
}

/** Splits `items` between each two neighbors for which `isContinuation` is false. */
export function splitIntoRuns<Item>(
  items: Item[],
  isContinuation: (previous: Item, item: Item) => boolean,
): Run<Item>[] {
  const runs: Run<Item>[] = [];
  for (const item of items) {
    const run = runs.at(-1);
    if (run && isContinuation(getLastItem(run), item)) run.push(item);
    else runs.push([item]);
  }
  return runs;
}
