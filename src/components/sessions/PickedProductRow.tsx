import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/src/components/ui/IconButton';
import { IconTile } from '@/src/components/ui/IconTile';
import { ListRow } from '@/src/components/ui/ListRow';
import { MethodTile } from '@/src/components/ui/MethodTile';
import { useIsNarrowWindow } from '@/src/hooks/useIsNarrowWindow';
import { formatNonBreakingPotency, getProductName } from '@/src/lib/products/formatProduct';
import { useSetting } from '@/src/stores/settingsStore';
import type { Product } from '@/src/types/product';
import type { Method } from '@/src/types/session';

/** At a font scale of 1. In a narrower window, two icons leave too little width for the name. */
const MIN_CHEVRON_WINDOW_WIDTH = 200;

type Props = {
  product: Product | undefined;
  method: Method;
  onPress: () => void;
  onEdit: (() => void) | undefined;
};

/** Opens the product picker, and shows `product` once one is picked. */
export function PickedProductRow({ product, method, onPress, onEdit }: Props): ReactElement {
  const unitsPct = useSetting('unitsPct');
  const isNarrowWindow = useIsNarrowWindow(MIN_CHEVRON_WINDOW_WIDTH);
  const hasChevron = !onEdit || !isNarrowWindow;

  return (
    <View className="-my-3 flex-row items-center gap-1">
      <View className="flex-1">
        {product ? (
          <ListRow
            title={getProductName(product)}
            subtitle={formatNonBreakingPotency(product, unitsPct)}
            accessibilityHint="Choose another product"
            leading={<MethodTile method={method} />}
            trailing={hasChevron ? undefined : null}
            onPress={onPress}
          />
        ) : (
          <ListRow
            title="Choose a product"
            subtitle="One you’ve used before"
            leading={<IconTile icon="pricetag" />}
            onPress={onPress}
          />
        )}
      </View>
      {onEdit && (
        <View className="-mr-2">
          <IconButton icon="create-outline" label="Edit product details" onPress={onEdit} />
        </View>
      )}
    </View>
  );
}
