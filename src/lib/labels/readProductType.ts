import type { ProductType } from '@/src/types/product';

import { foldText } from './normalizeText';
import type { Row } from './ocrLine';

export type KnownProductType = Exclude<ProductType, 'unknown'>;

const TYPE_PATTERNS: Record<KnownProductType, RegExp> = {
  hybrid: /hybr[il1]d|\((?:h|[is]\/?h)\)/,
  indica: /[il1|]nd[il1]ca(?!t)|\([il1|]\)(?! ?[a-z]+ ?(?:serving|piece|unit))/,
  sativa: /sat[il1]va|(?<![a-z])\(s\)/,
};
const SPECIES_NAME = /cannabis sativa (?:l\b|extract|seed|oil)/g;

/** "Indica-dominant hybrid" is a hybrid, and so is a label that names both parents. */
export function readProductType(rows: Row[]): KnownProductType | null {
  const text = rows
    .flat()
    .map((cell) => foldText(cell.text).replace(SPECIES_NAME, ''))
    .join('\n');
  const isIndica = TYPE_PATTERNS.indica.test(text);
  const isSativa = TYPE_PATTERNS.sativa.test(text);

  if (TYPE_PATTERNS.hybrid.test(text) || (isIndica && isSativa)) return 'hybrid';
  if (isIndica) return 'indica';
  return isSativa ? 'sativa' : null;
}
