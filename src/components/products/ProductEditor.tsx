import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Notice } from '@/src/components/ui/Notice';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useScrollToField } from '@/src/hooks/useScrollToField';
import { PRODUCT_FIELDS, toProductForm, validateProductForm } from '@/src/lib/products/productForm';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { confirmDestructiveAction } from '@/src/stores/dialogStore';
import { updateProduct } from '@/src/stores/productStore';
import { useSessions } from '@/src/stores/sessionStore';
import { useSetting } from '@/src/stores/settingsStore';
import { showToast } from '@/src/stores/toastStore';
import type { Product } from '@/src/types/product';

import { ProductFields } from './ProductFields';

/** Corrects or archives `product` in place. */
export function ProductEditor({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const savedForm = toProductForm(product, useSetting('unitsPct'));
  const sessionCount = useSessions().filter(({ productId }) => productId === product.id).length;
  const { scrollRef, contentRef, registerField, scrollToField } = useScrollToField<'potency'>();
  const [form, setForm] = useState(savedForm);
  const [isArchived, setIsArchived] = useState(product.archived);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const isSavedRef = useRef(false);
  const result = validateProductForm(form);
  const hasChanges =
    isArchived !== product.archived ||
    PRODUCT_FIELDS.some((field) => form[field] !== savedForm[field]);

  async function confirmLeaving(): Promise<boolean> {
    if (isSavedRef.current) return true;
    return confirmDestructiveAction({
      title: 'Discard your changes?',
      message: 'Your changes to this product haven’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
  }

  usePreventRemove(hasChanges, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  function submitForm(): void {
    if (isSavedRef.current) return;
    if (!result.isValid) {
      setHasSubmitted(true);
      scrollToField('potency');
      return;
    }
    isSavedRef.current = true;
    updateProduct(product, { ...result.values, archived: isArchived });
    showToast(isArchived && !product.archived ? 'Product archived' : 'Product saved');
    navigation.goBack();
  }

  return (
    <StackScreen
      title="Edit product"
      scrollRef={scrollRef}
      footer={<Button label="Save product" onPress={submitForm} />}
    >
      <View ref={contentRef} className="gap-3">
        {sessionCount > 0 && (
          <Notice
            message={`A correction also applies to the ${formatCount(sessionCount, 'session')} logged with this product. For a new batch, add a new product when you log a session.`}
          />
        )}
        <Card>
          <ProductFields
            form={form}
            errors={hasSubmitted && !result.isValid ? result.errors : undefined}
            potencyFields="both"
            potencyRef={registerField('potency')}
            onChange={setForm}
          />
        </Card>
        <RowGroup>
          <SwitchRow
            title="Archived"
            subtitle="Hidden when you log a session. Past sessions keep it."
            isOn={isArchived}
            onChange={setIsArchived}
          />
        </RowGroup>
      </View>
    </StackScreen>
  );
}
