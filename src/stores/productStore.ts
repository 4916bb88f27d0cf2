import { useStore } from 'zustand';

import { findIdenticalProduct } from '@/src/lib/products/findIdenticalProduct';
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

/** Returns the id of the product with `values`, which is created or restored if necessary. */
export function findOrCreateProduct(values: ProductValues): string {
  const savedProduct = findIdenticalProduct(productStore.getData(), values);
  if (savedProduct?.archived) updateProduct(savedProduct, { archived: false });
  if (savedProduct) return savedProduct.id;

  const product = { ...createRecordFields(), ...values, archived: false };
  productStore.saveRecord(product);
  return product.id;
}
