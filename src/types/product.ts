import * as z from 'zod/mini';

import { createNumberSchema, createTextSchema, recordFields } from './common';

export const PRODUCT_TYPES = ['indica', 'sativa', 'hybrid', 'unknown'] as const;
export const MAX_STRAIN_LENGTH = 80;
export const MAX_CANNABINOID_PCT = 100;
export const MAX_TERPENES_PCT = 20;
export const MAX_SERVING_MG = 1000;

/** Potency is always stored as a percentage. `thcMg` and `cbdMg` are per serving. */
export const productSchema = z
  .object({
    ...recordFields,
    strain: createTextSchema(MAX_STRAIN_LENGTH),
    type: z.enum(PRODUCT_TYPES),
    thcPct: z.nullable(createNumberSchema(0, MAX_CANNABINOID_PCT)),
    cbdPct: z.nullable(createNumberSchema(0, MAX_CANNABINOID_PCT)),
    terpenesPct: z.nullable(createNumberSchema(0, MAX_TERPENES_PCT)),
    thcMg: z.nullable(createNumberSchema(0, MAX_SERVING_MG)),
    cbdMg: z.nullable(createNumberSchema(0, MAX_SERVING_MG)),
    archived: z.boolean(),
  })
  .check(
    z.refine(
      (product) => (product.thcPct ?? 0) + (product.cbdPct ?? 0) <= MAX_CANNABINOID_PCT,
      `thcPct + cbdPct must be at most ${MAX_CANNABINOID_PCT}`,
    ),
  );

export type Product = z.infer<typeof productSchema>;
export type ProductType = Product['type'];

/** The fields that describe a product, as printed on its label. */
export type ProductValues = Omit<Product, 'id' | 'createdAt' | 'updatedAt' | 'archived'>;
