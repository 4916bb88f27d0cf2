import { useState, type ReactElement, type Ref } from 'react';
import type { View } from 'react-native';

import { ProductFields } from '@/src/components/products/ProductFields';
import { showProductPicker } from '@/src/components/products/showProductPicker';
import { Button } from '@/src/components/ui/Button';
import { ButtonRow } from '@/src/components/ui/ButtonRow';
import { Card } from '@/src/components/ui/Card';
import { DoubleTapGuard } from '@/src/components/ui/DoubleTapGuard';
import { FieldFrame } from '@/src/components/ui/FieldFrame';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { Text } from '@/src/components/ui/Text';
import { METHOD_LABELS } from '@/src/constants/labels';
import {
  EMPTY_PRODUCT_VALUES,
  toProductForm,
  type ProductFormErrors,
} from '@/src/lib/products/productForm';
import { pickProduct } from '@/src/lib/sessions/pickProduct';
import { SERVING_METHODS } from '@/src/lib/sessions/sessionForm';
import { useProduct, useProducts } from '@/src/stores/productStore';
import { sessionStore } from '@/src/stores/sessionStore';
import { useSetting } from '@/src/stores/settingsStore';
import { METHODS } from '@/src/types/session';
import type { SessionForm } from '@/src/types/sessionDraft';

import { PickedProductRow } from './PickedProductRow';

const METHOD_OPTIONS = METHODS.map((value) => ({ value, label: METHOD_LABELS[value] }));
const NO_PRODUCT = { productId: null, productForm: null, scanned: false };

type Props = {
  form: SessionForm;
  errors: ProductFormErrors | undefined;
  potencyRef: Ref<View>;
  onChange: (changes: Partial<SessionForm>) => void;
  onScan: () => void;
};

export function SessionProductCard({
  form,
  errors,
  potencyRef,
  onChange,
  onScan,
}: Props): ReactElement {
  const unitsPct = useSetting('unitsPct');
  const activeProducts = useProducts().filter(({ archived }) => !archived);
  const product = useProduct(form.productId);
  const [isExpanded, setIsExpanded] = useState(false);
  const canPick = product !== undefined || activeProducts.length > 0;
  const hasFields = isExpanded || form.productForm !== null || !canPick;

  async function chooseProduct(): Promise<void> {
    const choice = await showProductPicker(activeProducts, form.productId);
    if (!choice) return;
    setIsExpanded(false);
    const { productId } = choice;
    onChange(productId ? pickProduct(form, productId, sessionStore.getData()) : NO_PRODUCT);
  }

  function startNewProduct(): void {
    setIsExpanded(true);
    onChange(NO_PRODUCT);
  }

  function startScan(): void {
    // The scanner offers manual entry, for which the fields must be open on return.
    if (!product) setIsExpanded(true);
    onScan();
  }

  const methodField = (
    <FieldFrame label="Method">
      <SegmentedControl
        label="Method"
        options={METHOD_OPTIONS}
        value={form.method}
        onChange={(method) => onChange({ method })}
      />
    </FieldFrame>
  );

  return (
    <Card>
      {canPick && (
        <PickedProductRow
          product={product}
          method={form.method}
          onPress={() => void chooseProduct()}
          onEdit={product && !hasFields ? () => setIsExpanded(true) : undefined}
        />
      )}
      <ButtonRow>
        <Button
          label="Scan label"
          icon="scan"
          variant="secondary"
          size="compact"
          onPress={startScan}
        />
        {(product || !hasFields) && (
          <Button
            label="New product"
            icon="add"
            variant="secondary"
            size="compact"
            onPress={startNewProduct}
          />
        )}
      </ButtonRow>
      {hasFields && product && (
        <Text variant="caption" color="foregroundMuted">
          Changed values are saved as a new product, so past sessions keep theirs.
        </Text>
      )}
      {hasFields ? (
        <ProductFields
          key={form.productId}
          form={form.productForm ?? toProductForm(product ?? EMPTY_PRODUCT_VALUES, unitsPct)}
          errors={errors}
          potencyFields={SERVING_METHODS.includes(form.method) ? 'serving' : 'percent'}
          potencyRef={potencyRef}
          onChange={(productForm) => onChange({ productForm })}
        >
          {methodField}
        </ProductFields>
      ) : (
        methodField
      )}
      {/* The pressed button is removed, and the adjacent control grows into its position. */}
      {isExpanded && <DoubleTapGuard key={`guard-${form.productId}`} />}
    </Card>
  );
}
