/** `1 day`, `2 days`, `1,200 sessions`. `noun` must form its plural with "s". */
export function formatCount(count: number, noun: string): string {
  return `${formatInteger(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Groups thousands with commas. `toLocaleString` builds an Intl formatter on every call. */
export function formatInteger(value: number): string {
  return String(value).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** Rounds to at most `maxFractionDigits` and drops trailing zeros: `22.5`, `5`. */
export function formatDecimal(value: number, maxFractionDigits = 2): string {
  return String(Number(value.toFixed(maxFractionDigits)));
}
