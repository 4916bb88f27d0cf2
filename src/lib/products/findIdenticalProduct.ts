import type { Product, ProductValues } from '@/src/types/product';

import { PRODUCT_FIELDS } from './productForm';

/** The letter case of the strain is ignored, since labels often print it in capitals. */
export function hasSameValues(product: ProductValues, values: ProductValues): boolean {
  return PRODUCT_FIELDS.every((field) =>
    field === 'strain'
      ? product.strain.toLowerCase() === values.strain.toLowerCase()
      : product[field] === values[field],
  );
}

/** Prefers a product that is not archived. */
export function findIdenticalProduct(
  products: Product[],
  values: ProductValues,
): Product | undefined {
  const matches = products.filter((product) => hasSameValues(product, values));
  return matches.find(({ archived }) => !archived) ?? matches[0];
}
