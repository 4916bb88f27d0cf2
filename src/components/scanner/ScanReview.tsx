import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ProductFields, type PotencyFields } from '@/src/components/products/ProductFields';
import { Button } from '@/src/components/ui/Button';
import { Card } from '@/src/components/ui/Card';
import { IconButton } from '@/src/components/ui/IconButton';
import { Notice } from '@/src/components/ui/Notice';
import { SubScreen } from '@/src/components/ui/SubScreen';
import { useProductForm } from '@/src/hooks/useProductForm';
import { useAnnouncement } from '@/src/hooks/useScreenReader';
import { useScrollToField } from '@/src/hooks/useScrollToField';
import type { LabelReview } from '@/src/lib/labels/createLabelReview';
import { toProductForm } from '@/src/lib/products/productForm';
import { useSetting } from '@/src/stores/settingsStore';
import type { ProductValues } from '@/src/types/product';

import { RecognizedLines } from './RecognizedLines';

const INSTRUCTION = 'Check these against the package.';
const UNREAD_HINT = 'Not read from label';

type Props = {
  review: LabelReview;
  onConfirm: (values: ProductValues) => void;
  onRescan: () => void;
};

function selectPotencyFields({
  thcPct,
  cbdPct,
  terpenesPct,
  thcMg,
  cbdMg,
}: ProductValues): PotencyFields {
  if ((thcMg ?? cbdMg) !== null) return 'serving';
  return (thcPct ?? cbdPct ?? terpenesPct) === null ? 'both' : 'percent';
}

export function ScanReview({ review, onConfirm, onRescan }: Props): ReactElement {
  const scannedForm = toProductForm(review.values, useSetting('unitsPct'));
  const { scrollRef, contentRef, registerField, scrollToField } = useScrollToField<
    'name' | 'potency'
  >();
  const { form, setForm, errors, submitForm, confirmLeaving } = useProductForm({
    initialForm: scannedForm,
    discardPrompt: {
      title: 'Discard this scan?',
      message: 'What was read and your corrections haven’t been added to the session.',
    },
    onInvalid: () => scrollToField('potency'),
    onSubmit: onConfirm,
  });
  useAnnouncement(INSTRUCTION);

  const blankFields = review.unreadFields.filter((field) => form[field] === scannedForm[field]);

  function selectName(strain: string): void {
    setForm({ ...form, strain });
    scrollToField('name');
  }

  return (
    <SubScreen
      title="Review scan"
      exitButton="close"
      scrollRef={scrollRef}
      action={
        <IconButton
          icon="camera-outline"
          label="Scan again"
          onPress={() => confirmLeaving(onRescan)}
        />
      }
      footer={<Button label="Confirm" onPress={submitForm} />}
    >
      <View ref={contentRef} className="gap-3">
        <Notice message={INSTRUCTION} />
        <View ref={registerField('name')}>
          <Card>
            <ProductFields
              form={form}
              errors={errors}
              hints={Object.fromEntries(blankFields.map((field) => [field, UNREAD_HINT]))}
              potencyFields={selectPotencyFields(review.values)}
              potencyRef={registerField('potency')}
              onChange={setForm}
            />
          </Card>
        </View>
        {review.nameOptions.length > 0 && (
          <RecognizedLines
            texts={review.nameOptions}
            selectedText={form.strain}
            onSelect={selectName}
          />
        )}
      </View>
    </SubScreen>
  );
}
