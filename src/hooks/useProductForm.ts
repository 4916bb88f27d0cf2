import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import {
  PRODUCT_FIELDS,
  type ProductFormErrors,
  validateProductForm,
} from '@/src/lib/products/productForm';
import { confirmDestructiveAction } from '@/src/stores/dialogStore';
import type { ProductValues } from '@/src/types/product';
import type { ProductForm } from '@/src/types/sessionDraft';

type Options = {
  initialForm: ProductForm;
  /** True if the screen has unsaved changes outside the form. */
  hasOtherChanges?: boolean;
  discardPrompt: { title: string; message: string };
  onInvalid: () => void;
  /** Called at most once. */
  onSubmit: (values: ProductValues) => void;
};

type ProductFormState = {
  form: ProductForm;
  setForm: (form: ProductForm) => void;
  /** Undefined until the first submission. */
  errors: ProductFormErrors | undefined;
  submitForm: () => void;
  /** Calls `onLeave`, after asking if there are unsaved changes. */
  confirmLeaving: (onLeave: () => void) => void;
};

/** A product form that is not stored until it is submitted, so leaving its route asks first. */
export function useProductForm({
  initialForm,
  hasOtherChanges = false,
  discardPrompt,
  onInvalid,
  onSubmit,
}: Options): ProductFormState {
  const navigation = useNavigation();
  const [form, setForm] = useState(initialForm);
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const isSubmittedRef = useRef(false);

  const result = validateProductForm(form);
  const hasChanges =
    hasOtherChanges || PRODUCT_FIELDS.some((field) => form[field] !== initialForm[field]);

  function confirmLeaving(onLeave: () => void): void {
    if (!hasChanges || isSubmittedRef.current) return onLeave();
    void confirmDestructiveAction({
      ...discardPrompt,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    }).then((isDiscarded) => isDiscarded && onLeave());
  }

  function submitForm(): void {
    if (isSubmittedRef.current) return;
    if (!result.isValid) {
      setAreErrorsShown(true);
      return onInvalid();
    }
    isSubmittedRef.current = true;
    onSubmit(result.values);
  }

  usePreventRemove(hasChanges, ({ data }) =>
    confirmLeaving(() => navigation.dispatch(data.action)),
  );

  const errors = areErrorsShown && !result.isValid ? result.errors : undefined;
  return { form, setForm, errors, submitForm, confirmLeaving };
}
