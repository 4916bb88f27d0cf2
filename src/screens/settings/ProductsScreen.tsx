import { useState, type ReactElement } from 'react';

import { ProductList } from '@/src/components/products/ProductList';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { StackScreen } from '@/src/components/ui/StackScreen';
import type { ScreenProps } from '@/src/navigation/routes';
import { useProducts } from '@/src/stores/productStore';

const FILTER_OPTIONS = [
  { value: false, label: 'In use' },
  { value: true, label: 'Archived' },
];

export function ProductsScreen({ navigation }: ScreenProps<'Products'>): ReactElement {
  const products = useProducts();
  const [isArchiveShown, setIsArchiveShown] = useState(false);
  const listedProducts = products.filter(({ archived }) => archived === isArchiveShown);

  return (
    <StackScreen title="Products">
      {products.length > 0 && (
        <SegmentedControl
          label="Products to show"
          options={FILTER_OPTIONS}
          value={isArchiveShown}
          onChange={setIsArchiveShown}
        />
      )}
      {listedProducts.length > 0 && (
        <ProductList
          key={String(isArchiveShown)}
          products={listedProducts}
          onPress={({ id }) => navigation.navigate('ProductEditor', { productId: id })}
        />
      )}
      {listedProducts.length === 0 && isArchiveShown && (
        <EmptyState
          icon="archive"
          title="Nothing archived"
          message="Archive a product you no longer use to keep your list short."
        >
          <Button
            label="Show products in use"
            variant="secondary"
            onPress={() => setIsArchiveShown(false)}
          />
        </EmptyState>
      )}
      {listedProducts.length === 0 && !isArchiveShown && (
        <EmptyState
          icon="pricetag"
          title={products.length === 0 ? 'No products yet' : 'No products in use'}
          message="A product appears here when you add it to a session."
        >
          <Button label="Log a session" onPress={() => navigation.navigate('SessionEditor')} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
