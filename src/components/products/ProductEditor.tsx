import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { Notice } from '@/src/components/ui/Notice';
import { RowGroup } from '@/src/components/ui/RowGroup';
import { StackScreen } from '@/src/components/ui/StackScreen';
import { SwitchRow } from '@/src/components/ui/SwitchRow';
import { useProductForm } from '@/src/hooks/useProductForm';
import { useScrollToField } from '@/src/hooks/useScrollToField';
import { toProductForm } from '@/src/lib/products/productForm';
import { formatCount } from '@/src/lib/text/formatNumbers';
import { archiveDuplicateProducts, updateProduct } from '@/src/stores/productStore';
import { useSessions } from '@/src/stores/sessionStore';
import { useSetting } from '@/src/stores/settingsStore';
import { showSavedToast } from '@/src/stores/showSavedToast';
import type { Product } from '@/src/types/product';

import { ProductFields } from './ProductFields';

/** Corrects or archives `product` in place. */
export function ProductEditor({ product }: { product: Product }): ReactElement {
  const navigation = useNavigation();
  const unitsPct = useSetting('unitsPct');
  const sessionCount = useSessions().filter(({ productId }) => productId === product.id).length;
  const { scrollRef, contentRef, registerField, scrollToField } = useScrollToField<'potency'>();
  const [isArchived, setIsArchived] = useState(product.archived);

  const { form, setForm, errors, submitForm } = useProductForm({
    initialForm: toProductForm(product, unitsPct),
    hasOtherChanges: isArchived !== product.archived,
    discardPrompt: {
      title: 'Discard your changes?',
      message: 'Your changes to this product haven’t been saved.',
    },
    onInvalid: () => scrollToField('potency'),
    onSubmit(values) {
      updateProduct(product, { ...values, archived: isArchived });
      if (!isArchived && archiveDuplicateProducts(product.id, values)) {
        showSavedToast('Product saved. Its duplicate moved to Archived.');
      } else {
        showSavedToast(isArchived && !product.archived ? 'Product archived' : 'Product saved');
      }
      navigation.goBack();
    },
  });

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
            errors={errors}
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
