import {
  EMPTY_PRODUCT_VALUES,
  PRODUCT_FIELDS,
  type ProductField,
} from '@/src/lib/products/productForm';
import { MAX_STRAIN_LENGTH, type ProductValues } from '@/src/types/product';

import { cleanLines } from './normalizeText';
import type { OcrLine } from './ocrLine';
import { parseLabel } from './parseLabel';
import { groupRows } from './rows/groupRows';

export type LabelReview = {
  values: ProductValues;
  unreadFields: ProductField[];
  /** The distinct recognized lines that contain a word, in reading order and cut to fit a name. */
  nameOptions: string[];
};

const WORD = /[A-Za-zÀ-ÿ]{2}/;

export function createLabelReview(lines: OcrLine[]): LabelReview {
  const label = parseLabel(lines);
  const texts = groupRows(cleanLines(lines))
    .flat()
    .map(({ text }) => text.slice(0, MAX_STRAIN_LENGTH).trim());

  return {
    values: {
      ...label,
      strain: label.strain ?? EMPTY_PRODUCT_VALUES.strain,
      type: label.type ?? EMPTY_PRODUCT_VALUES.type,
    },
    unreadFields: PRODUCT_FIELDS.filter((field) => label[field] === null),
    nameOptions: [...new Set(texts.filter((text) => WORD.test(text)))],
  };
}
