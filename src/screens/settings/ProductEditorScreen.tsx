import type { ReactElement } from 'react';

import { ProductEditor } from '@/src/components/products/ProductEditor';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { StackScreen } from '@/src/components/ui/StackScreen';
import type { ScreenProps } from '@/src/navigation/routes';
import { useProduct } from '@/src/stores/productStore';

export function ProductEditorScreen({
  navigation,
  route,
}: ScreenProps<'ProductEditor'>): ReactElement {
  const product = useProduct(route.params.productId);
  if (product) return <ProductEditor key={product.id} product={product} />;

  return (
    <StackScreen title="Edit product">
      <EmptyState icon="pricetag" title="This product is no longer in your journal">
        <Button label="Back to Products" onPress={() => navigation.goBack()} />
      </EmptyState>
    </StackScreen>
  );
}
