export type Random = {
  /** Returns a number in [0, 1). */
  getFraction(): number;
  /** Both bounds are inclusive. */
  getInteger(minimum: number, maximum: number): number;
  getBoolean(probability: number): boolean;
  pickItem<Item>(items: readonly Item[]): Item;
  /** Returns a string with the shape of a UUID. */
  createId(): string;
};

const MODULUS = 2_147_483_647;
const MULTIPLIER = 48_271;

/** Returns a deterministic Lehmer generator. `seed` is a positive integer. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS;

  function getFraction(): number {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  function getInteger(minimum: number, maximum: number): number {
    return minimum + Math.floor(getFraction() * (maximum - minimum + 1));
  }

  return {
    getFraction,
    getInteger,
    getBoolean: (probability) => getFraction() < probability,
    pickItem: (items) => items[getInteger(0, items.length - 1)]!,
    createId: () => 'xx-x-x-x-xxx'.replace(/x/g, () => getInteger(0x1000, 0xffff).toString(16)),
  };
}
