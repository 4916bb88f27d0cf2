import { findIdenticalProduct } from '@/src/lib/products/findIdenticalProduct';
import {
  EMPTY_PRODUCT_VALUES,
  PRODUCT_FIELDS,
  toProductForm,
  validateProductForm,
} from '@/src/lib/products/productForm';
import type { Product, ProductValues } from '@/src/types/product';
import type { Method, Session } from '@/src/types/session';
import type { ProductForm, SessionForm } from '@/src/types/sessionDraft';

import { pickProduct } from './pickProduct';

const INHALED_METHODS: Method[] = ['flower-smoke', 'vape', 'concentrate'];

type ScanContext = { products: Product[]; sessions: Session[]; unitsPct: boolean };

/** Fills the product of `form` with `values`. An unread value leaves typed text in place. */
export function mergeScannedProduct(
  form: SessionForm,
  values: ProductValues,
  { products, sessions, unitsPct }: ScanContext,
): SessionForm {
  const scannedForm = toProductForm(values, form.productForm?.unitsPct ?? unitsPct);
  const productForm = {
    ...scannedForm,
    ...getTypedFields(form, values, products),
    ...getChangedFields(scannedForm, EMPTY_PRODUCT_VALUES),
  };
  const method = inferMethod(form.method, values);

  const result = validateProductForm(productForm);
  const savedProduct = result.isValid ? findIdenticalProduct(products, result.values) : undefined;
  return savedProduct
    ? { ...pickProduct({ ...form, method }, savedProduct.id, sessions), scanned: true }
    : { ...form, productId: null, productForm, method, scanned: true };
}

/** Excludes values that came from the picked product, or from a scan of another strain. */
function getTypedFields(
  { productId, productForm, scanned }: SessionForm,
  values: ProductValues,
  products: Product[],
): Partial<ProductForm> {
  if (!productForm || (scanned && isDifferentStrain(productForm.strain, values.strain))) return {};
  const pickedProduct = products.find(({ id }) => id === productId);
  return getChangedFields(productForm, pickedProduct ?? EMPTY_PRODUCT_VALUES);
}

function isDifferentStrain(strain: string, otherStrain: string): boolean {
  return strain !== '' && otherStrain !== '' && strain.toLowerCase() !== otherStrain.toLowerCase();
}

function getChangedFields(form: ProductForm, baseValues: ProductValues): Partial<ProductForm> {
  const baseForm = toProductForm(baseValues, form.unitsPct);
  const changedFields = PRODUCT_FIELDS.filter((field) => form[field] !== baseForm[field]);
  return Object.fromEntries(changedFields.map((field) => [field, form[field]]));
}

/** A product that is labelled only in mg per serving is not inhaled. */
function inferMethod(method: Method, { thcPct, cbdPct, thcMg, cbdMg }: ProductValues): Method {
  const isServingOnly = (thcMg ?? cbdMg) !== null && (thcPct ?? cbdPct) === null;
  return isServingOnly && INHALED_METHODS.includes(method) ? 'edible' : method;
}
