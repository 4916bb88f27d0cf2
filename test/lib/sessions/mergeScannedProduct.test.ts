import { EMPTY_PRODUCT_VALUES, toProductForm } from '@/src/lib/products/productForm';
import { mergeScannedProduct } from '@/src/lib/sessions/mergeScannedProduct';
import { createEmptyForm } from '@/src/lib/sessions/sessionForm';
import type { ProductValues } from '@/src/types/product';
import type { SessionForm } from '@/src/types/sessionDraft';
import { NOW, createProduct, createSession } from '@/test/support/factories';

const HARLEQUIN = createProduct({ id: 'harlequin' });
const EMPTY_PRODUCT_FORM = toProductForm(EMPTY_PRODUCT_VALUES, true);

function mergeScan(fields: Partial<SessionForm>, values: Partial<ProductValues>, unitsPct = true) {
  return mergeScannedProduct(
    { ...createEmptyForm(NOW), ...fields },
    { ...EMPTY_PRODUCT_VALUES, ...values },
    {
      products: [HARLEQUIN],
      sessions: [createSession({ productId: 'harlequin', method: 'vape' })],
      unitsPct,
    },
  );
}

test('fills the product and keeps the rest of the form', () => {
  expect(mergeScan({ notes: 'Rough day' }, { strain: 'Blue Dream', thcPct: 22.4 })).toMatchObject({
    notes: 'Rough day',
    scanned: true,
    productForm: { strain: 'Blue Dream', thcPct: '22.4' },
  });
});

test('keeps typed text where the label was not read', () => {
  const productForm = { ...EMPTY_PRODUCT_FORM, strain: 'Mine', thcPct: '5', cbdPct: '1,5' };

  expect(mergeScan({ productForm }, { thcPct: 22.4 }).productForm).toMatchObject({
    strain: 'Mine',
    thcPct: '22.4',
    cbdPct: '1,5',
  });
});

test.each([
  ['picked', null],
  ['picked and edited', { ...toProductForm(HARLEQUIN, true), thcPct: '7' }],
])('takes no value from a product that was %s', (_state, productForm) => {
  expect(mergeScan({ productId: 'harlequin', productForm }, { thcPct: 22.4 })).toMatchObject({
    productId: null,
    productForm: { ...EMPTY_PRODUCT_FORM, thcPct: '22.4' },
  });
});

test('takes no value from an earlier scan of another strain', () => {
  const firstScan = mergeScan({}, { strain: 'Blue Dream', terpenesPct: 2.1 });

  expect(mergeScan(firstScan, { strain: 'OG Kush' }).productForm?.terpenesPct).toBe('');
});

test('reuses an identical saved product, with its last method', () => {
  expect(mergeScan({}, { ...HARLEQUIN, strain: 'HARLEQUIN' })).toMatchObject({
    productId: 'harlequin',
    productForm: null,
    method: 'vape',
    scanned: true,
  });
});

test.each([
  ['vape', 'edible'],
  ['tincture', 'tincture'],
  ['topical', 'topical'],
] as const)('a label with only mg turns the method %s into %s', (method, expectedMethod) => {
  expect(mergeScan({ method }, { thcMg: 5 })).toMatchObject({
    method: expectedMethod,
    productForm: { thcMg: '5' },
  });
});

test('fills potency in mg/g when that is the setting', () => {
  expect(mergeScan({}, { thcPct: 22.4 }, false).productForm?.thcPct).toBe('224');
});
