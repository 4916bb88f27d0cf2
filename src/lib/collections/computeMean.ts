/**
 * Returns the mean of `getValue` over `items`, or NaN if there are none. The `mean` of
 * simple-statistics uses compensated summation, which is several times slower without a JIT.
 */
export function computeMean<Item>(items: Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0) / items.length;
}
