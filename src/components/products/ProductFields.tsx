import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

import { FieldFrame } from '@/src/components/ui/FieldFrame';
import { FieldRow } from '@/src/components/ui/FieldRow';
import { SegmentedControl } from '@/src/components/ui/SegmentedControl';
import { TextField } from '@/src/components/ui/TextField';
import { PRODUCT_TYPE_LABELS } from '@/src/constants/labels';
import {
  getPotencyUnit,
  type ProductField,
  type ProductFormErrors,
} from '@/src/lib/products/productForm';
import { MAX_STRAIN_LENGTH, PRODUCT_TYPES } from '@/src/types/product';
import type { ProductForm } from '@/src/types/sessionDraft';

const MAX_QUANTITY_LENGTH = 16;
const TYPE_OPTIONS = PRODUCT_TYPES.map((value) => ({ value, label: PRODUCT_TYPE_LABELS[value] }));

const PERCENT_FIELDS = [
  { field: 'thcPct', label: 'THC' },
  { field: 'cbdPct', label: 'CBD' },
  { field: 'terpenesPct', label: 'Total terpenes' },
] as const;
const SERVING_FIELDS = [
  { field: 'thcMg', label: 'THC per serving' },
  { field: 'cbdMg', label: 'CBD per serving' },
] as const;

type QuantityFields = typeof PERCENT_FIELDS | typeof SERVING_FIELDS;

export type PotencyFields = 'percent' | 'serving' | 'both';

type Props = {
  form: ProductForm;
  onChange: (form: ProductForm) => void;
  errors?: ProductFormErrors;
  hints?: Partial<Record<ProductField, string>>;
  /** Fields that hold text are shown regardless, so that no hidden value is ever saved. */
  potencyFields: PotencyFields;
  /** The container of the potency fields, for scrolling to their errors. */
  potencyRef?: Ref<View>;
  /** Shown above the potency fields. */
  children?: ReactNode;
};

export function ProductFields({
  form,
  onChange,
  errors = {},
  hints = {},
  potencyFields,
  potencyRef,
  children,
}: Props): ReactElement {
  const hasPercentText = useHasHeldText(form, PERCENT_FIELDS);
  const hasServingText = useHasHeldText(form, SERVING_FIELDS);

  function renderQuantityFields(fields: QuantityFields, unit: string): ReactElement {
    return (
      <FieldRow>
        {fields.map(({ field, label }) => (
          <TextField
            key={field}
            label={label}
            suffix={unit}
            inputMode="decimal"
            maxLength={MAX_QUANTITY_LENGTH}
            value={form[field]}
            error={errors[field]}
            hint={hints[field]}
            onChangeText={(text) => onChange({ ...form, [field]: text })}
          />
        ))}
      </FieldRow>
    );
  }

  return (
    <View className="gap-3">
      <TextField
        label="Strain"
        placeholder="Product name"
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_STRAIN_LENGTH}
        value={form.strain}
        error={errors.strain}
        hint={hints.strain}
        onChangeText={(strain) => onChange({ ...form, strain })}
      />
      <FieldFrame label="Type" hint={hints.type}>
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={form.type}
          onChange={(type) => onChange({ ...form, type })}
        />
      </FieldFrame>
      {children}
      <View ref={potencyRef} className="gap-3">
        {(potencyFields !== 'serving' || hasPercentText) &&
          renderQuantityFields(PERCENT_FIELDS, getPotencyUnit(form.unitsPct))}
        {(potencyFields !== 'percent' || hasServingText) &&
          renderQuantityFields(SERVING_FIELDS, 'mg')}
      </View>
    </View>
  );
}

/** Stays true after the text is deleted, so that a field does not vanish while it is edited. */
function useHasHeldText(form: ProductForm, fields: QuantityFields): boolean {
  const hasText = fields.some(({ field }) => form[field] !== '');
  const [hasHeldText, setHasHeldText] = useState(hasText);
  if (hasText && !hasHeldText) setHasHeldText(true);
  return hasText || hasHeldText;
}
