import { closeDialog, showDialog } from '@/src/stores/dialogStore';
import type { Product } from '@/src/types/product';

import { ProductList } from './ProductList';

const NONE_ACTION = { id: 'none', label: 'No product', variant: 'secondary' } as const;
const CANCEL_ACTION = { id: 'cancel', label: 'Cancel', variant: 'plain' } as const;

/** Resolves to the user's choice, where a null `productId` is "No product", or to null on cancel. */
export async function showProductPicker(
  products: Product[],
  selectedId: string | null,
): Promise<{ productId: string | null } | null> {
  const choiceId = await showDialog<string>({
    title: 'Choose a product',
    content: products.length > 0 && (
      <ProductList
        products={products}
        selectedId={selectedId}
        onPress={({ id }) => closeDialog(id)}
      />
    ),
    actions: selectedId ? [NONE_ACTION, CANCEL_ACTION] : [CANCEL_ACTION],
  });
  if (choiceId === null || choiceId === CANCEL_ACTION.id) return null;
  return { productId: choiceId === NONE_ACTION.id ? null : choiceId };
}
