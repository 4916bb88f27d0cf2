import { hasSameValues } from '@/src/lib/products/findIdenticalProduct';
import { EMPTY_PRODUCT_VALUES } from '@/src/lib/products/productForm';
import { hasNewDistress } from '@/src/lib/sessions/hasNewDistress';
import type { ProductValues } from '@/src/types/product';
import type { Session, SessionValues } from '@/src/types/session';

import { findOrCreateProduct, productStore } from './productStore';
import { saveSession } from './sessionStore';
import { showSupportOffer } from './supportOfferStore';

/**
 * Saves the editor's result to `session`, or to a new session if `session` is undefined.
 * Edited `productValues` never change the picked product, so that past sessions keep theirs.
 */
export function commitSession(
  session: Session | undefined,
  values: SessionValues,
  productValues: ProductValues | null,
): void {
  saveSession(session, { ...values, productId: resolveProductId(values.productId, productValues) });
  if (hasNewDistress(values.sideEffectIds, session?.sideEffectIds)) showSupportOffer();
}

function resolveProductId(pickedId: string | null, values: ProductValues | null): string | null {
  const pickedProduct = productStore.getData().find(({ id }) => id === pickedId);
  if (!values || (pickedProduct && hasSameValues(pickedProduct, values))) return pickedId;
  return hasSameValues(EMPTY_PRODUCT_VALUES, values) ? null : findOrCreateProduct(values);
}
