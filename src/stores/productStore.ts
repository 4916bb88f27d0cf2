import { useStore } from 'zustand';

import { findIdenticalProduct, hasSameValues } from '@/src/lib/products/findIdenticalProduct';
import { getProductKey } from '@/src/lib/storage/storageKeys';
import type { Product, ProductValues } from '@/src/types/product';

import { createCollectionStore } from './persistence/createCollectionStore';
import { applyRecordChanges, createRecordFields } from './recordFields';

export const productStore = createCollectionStore<Product>({
  name: 'products',
  getKey: getProductKey,
});

export function useProducts(): Product[] {
  return useStore(productStore.state, (state) => state.records);
}

/** Returns undefined if `productId` is null or its product was never stored. */
export function useProduct(productId: string | null): Product | undefined {
  return useProducts().find(({ id }) => id === productId);
}

/** Changes `product` in place, and thereby every session that refers to it. */
export function updateProduct(
  product: Product,
  changes: Partial<ProductValues & Pick<Product, 'archived'>>,
): void {
  productStore.saveRecord(applyRecordChanges(product, changes));
}

/**
 * Archives every other active product that has `values`, and returns true if there was one.
 * Unlike a merge, this changes no session and can be undone.
 */
export function archiveDuplicateProducts(productId: string, values: ProductValues): boolean {
  const duplicates = productStore
    .getData()
    .filter((other) => other.id !== productId && !other.archived && hasSameValues(other, values));
  for (const duplicate of duplicates) updateProduct(duplicate, { archived: true });
  return duplicates.length > 0;
}

/** Returns the id of the product with `values`, which is created or restored if necessary. */
export function findOrCreateProduct(values: ProductValues): string {
  const savedProduct = findIdenticalProduct(productStore.getData(), values);
  if (savedProduct?.archived) updateProduct(savedProduct, { archived: false });
  if (savedProduct) return savedProduct.id;

  const product = { ...createRecordFields(), ...values, archived: false };
  productStore.saveRecord(product);
  return product.id;
}
