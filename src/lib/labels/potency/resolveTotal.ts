/** The mass that remains when THCA or CBDA loses its carboxyl group. */
const DECARBOXYLATION_FACTOR = 0.877;
/** Below this acid amount, a plain row near the converted acid is a coincidence. */
const MIN_SIGNIFICANT_ACID = 5;
/** A printed total is trusted within this share of the total computed from its parts, plus 1. */
const TOTAL_TOLERANCE = 0.25;

/** Undefined where the row is not printed, and null where it is printed and unusable. */
export type Reading = number | null | undefined;

export type CannabinoidReadings = {
  total: Reading;
  /** "THC" or "CBD" without a qualifier: the total on some labels, the neutral form on others. */
  plain: Reading;
  acid: Reading;
  delta9?: Reading;
};

function computeTotal(neutral: number, acid: number): number {
  return Math.round((neutral + DECARBOXYLATION_FACTOR * acid) * 100) / 100;
}

function isNear(printedTotal: number, computedTotal: number): boolean {
  return Math.abs(printedTotal - computedTotal) <= computedTotal * TOTAL_TOLERANCE + 1;
}

/** Returns null where the parts contradict `total`, because one of them is misread. */
function verifyTotal(total: number, neutral: Reading, acid: Reading): number | null {
  if (typeof neutral !== 'number' || typeof acid !== 'number') return total;
  return isNear(total, computeTotal(neutral, acid)) ? total : null;
}

/** Returns the total of one cannabinoid, or null if the readings do not determine it. */
export function resolveTotal({ total, plain, acid, delta9 }: CannabinoidReadings): number | null {
  if (typeof total === 'number') return verifyTotal(total, delta9, acid);
  if (typeof plain === 'number' && delta9 !== undefined) return verifyTotal(plain, delta9, acid);

  const neutral = delta9 === undefined ? plain : delta9;
  if (neutral === null || acid === null) return null;
  if (neutral === undefined || acid === undefined) {
    // One part alone cannot stand in for a total that is printed and unusable.
    if (total === null || plain === null) return null;
    return acid === undefined ? (neutral ?? null) : computeTotal(0, acid);
  }

  const isPlainTotal =
    delta9 === undefined && acid >= MIN_SIGNIFICANT_ACID && isNear(neutral, computeTotal(0, acid));
  return isPlainTotal ? neutral : computeTotal(neutral, acid);
}
