import { PRODUCT_TYPE_LABELS } from '@/src/constants/labels';
import { formatDecimal } from '@/src/lib/text/formatNumbers';
import { joinDetails } from '@/src/lib/text/joinDetails';
import type { ProductValues } from '@/src/types/product';

export const MG_PER_GRAM_PER_PCT = 10;
const NO_BREAK_SPACE = '\u00a0';

/** `product` is undefined when the session has none or its product could not be read. */
export function getProductName(product: ProductValues | undefined): string {
  if (!product) return 'No product noted';
  return product.strain || 'Unnamed product';
}

/** `22.5%` if `unitsPct` is true, otherwise `225 mg/g`. */
export function formatPotency(pct: number, unitsPct: boolean): string {
  return unitsPct ? `${formatDecimal(pct)}%` : `${formatDecimal(pct * MG_PER_GRAM_PER_PCT)} mg/g`;
}

/** `THC 6.2% · CBD 9.8%` or `5 mg THC · 5 mg CBD`; empty when nothing is known. */
export function formatProductPotency(product: ProductValues, unitsPct: boolean): string {
  return joinDetails(listPotencyDetails(product, unitsPct));
}

/** Like `formatProductPotency`, with no line break within a value. */
export function formatNonBreakingPotency(product: ProductValues, unitsPct: boolean): string {
  return joinDetails(listPotencyDetails(product, unitsPct).map(preventLineBreaks));
}

/** `Sativa · THC 6.2% · Terpenes 1.6%`, with no line break within a value; empty if all is unknown. */
export function formatProductDetails(product: ProductValues, unitsPct: boolean): string {
  return joinDetails([
    product.type !== 'unknown' && PRODUCT_TYPE_LABELS[product.type],
    formatNonBreakingPotency(product, unitsPct),
    product.terpenesPct !== null &&
      preventLineBreaks(`Terpenes ${formatPotency(product.terpenesPct, unitsPct)}`),
  ]);
}

function preventLineBreaks(text: string): string {
  return text.replace(/ /g, NO_BREAK_SPACE);
}

function listPotencyDetails(product: ProductValues, unitsPct: boolean): string[] {
  const { thcPct, cbdPct, thcMg, cbdMg } = product;
  return [
    thcPct !== null && `THC ${formatPotency(thcPct, unitsPct)}`,
    cbdPct !== null && `CBD ${formatPotency(cbdPct, unitsPct)}`,
    thcMg !== null && `${formatDecimal(thcMg)} mg THC`,
    cbdMg !== null && `${formatDecimal(cbdMg)} mg CBD`,
  ].filter((detail) => detail !== false);
}
