import { useStore } from 'zustand';

import type { Product } from '@/src/types/product';

import { createCollectionStore } from './persistence/createCollectionStore';

export const productStore = createCollectionStore<Product>({ name: 'products' });

export function useProducts(): Product[] {
  return useStore(productStore.state, (state) => state.records);
}

/** Returns undefined if `productId` is null or its product was never stored. */
export function useProduct(productId: string | null): Product | undefined {
  return useProducts().find(({ id }) => id === productId);
}
