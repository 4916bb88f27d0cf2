import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Icon } from '@/src/components/ui/Icon';
import { ListRow } from '@/src/components/ui/ListRow';
import { MethodTile } from '@/src/components/ui/MethodTile';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { Text } from '@/src/components/ui/Text';
import { TextField } from '@/src/components/ui/TextField';
import { formatFullDate } from '@/src/lib/dates/formatDates';
import { getTimestampDate } from '@/src/lib/dates/localDate';
import { formatProductDetails, getProductName } from '@/src/lib/products/formatProduct';
import { listProductUsage, type ProductUsage } from '@/src/lib/products/listProductUsage';
import { useSessions } from '@/src/stores/sessionStore';
import { useSetting } from '@/src/stores/settingsStore';
import type { Product } from '@/src/types/product';

const PAGE_SIZE = 12;

type Props = {
  products: Product[];
  selectedId?: string | null;
  onPress: (product: Product) => void;
};

/** Lists `products`, last used first. A long list is searchable and grows a page at a time. */
export function ProductList({ products, ...listProps }: Props): ReactElement {
  const sessions = useSessions();
  return <UsageList usages={listProductUsage(products, sessions)} {...listProps} />;
}

/** Holds the search state, so that a keystroke does not scan every session again. */
function UsageList({
  usages,
  selectedId,
  onPress,
}: Omit<Props, 'products'> & { usages: ProductUsage[] }): ReactElement {
  const unitsPct = useSetting('unitsPct');
  const [query, setQuery] = useState('');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const searchText = query.trim().toLowerCase();
  const matches = usages.filter(({ product }) => product.strain.toLowerCase().includes(searchText));

  return (
    <View className="gap-3">
      {(usages.length > PAGE_SIZE || query !== '') && (
        <TextField
          label="Search by name"
          autoCorrect={false}
          returnKeyType="search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      {matches.length === 0 ? (
        <Text color="foregroundSecondary" className="py-4 text-center">
          No product has that name. Try fewer letters.
        </Text>
      ) : (
        <RowGroup>
          {matches.slice(0, visibleCount).map((usage) => (
            <ListRow
              key={usage.product.id}
              title={getProductName(usage.product)}
              subtitle={describeUsage(usage, unitsPct)}
              leading={<MethodTile method={usage.lastSession?.method ?? 'other'} />}
              trailing={
                usage.product.id === selectedId ? (
                  <Icon name="checkmark-circle" size={24} color="primary" />
                ) : undefined
              }
              onPress={() => onPress(usage.product)}
            />
          ))}
        </RowGroup>
      )}
      {matches.length > visibleCount && (
        <Button
          label="Show more"
          variant="secondary"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </View>
  );
}

function describeUsage({ product, lastSession }: ProductUsage, unitsPct: boolean): string {
  const lastUse = lastSession
    ? `Last used ${formatFullDate(getTimestampDate(lastSession.startedAt))}`
    : 'No sessions';
  return `${formatProductDetails(product, unitsPct)}\n${lastUse}`.trim();
}
