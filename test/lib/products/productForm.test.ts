import {
  EMPTY_PRODUCT_VALUES,
  toProductForm,
  validateProductForm,
} from '@/src/lib/products/productForm';
import type { ProductForm } from '@/src/types/sessionDraft';

function validateFields(fields: Partial<ProductForm>) {
  return validateProductForm({ ...toProductForm(EMPTY_PRODUCT_VALUES, true), ...fields });
}

describe('validateProductForm', () => {
  test.each(['22,5', ' 22.5 ', '22.5%', '22.5 %', '225 mg/g', '22,500'])(
    'reads "%s" as 22.5 percent',
    (thcPct) => {
      expect(validateFields({ thcPct })).toMatchObject({ values: { thcPct: 22.5 } });
    },
  );

  test.each([
    ['225', 22.5],
    ['22.5%', 22.5],
    ['0,7', 0.07],
    ['1,000', 100],
  ])('stores "%s" in an mg/g field as %d percent', (thcPct, expectedPct) => {
    expect(validateFields({ thcPct, unitsPct: false })).toMatchObject({
      values: { thcPct: expectedPct },
    });
  });

  test.each([
    ['5 MG', 5],
    ['2,5', 2.5],
    ['.5', 0.5],
    ['1,000', 1000],
    ['0', 0],
  ])('reads a serving of "%s" as %d mg', (thcMg, expectedMg) => {
    expect(validateFields({ thcMg })).toMatchObject({ values: { thcMg: expectedMg } });
  });

  test('treats blank fields as unknown', () => {
    expect(validateFields({ strain: '  ', cbdPct: ' ' })).toEqual({
      isValid: true,
      values: EMPTY_PRODUCT_VALUES,
    });
  });

  test.each(['110', '100.1', '-1', 'abc', '1e1', '1.2.3', '2 2', '%', '5 mg'])(
    'rejects a THC percentage of "%s"',
    (thcPct) => {
      expect(validateFields({ thcPct, cbdPct: '1' })).toEqual({
        isValid: false,
        errors: { thcPct: 'Enter 0–100%' },
      });
    },
  );

  test.each([
    [{ terpenesPct: '20.1' }, { terpenesPct: 'Enter 0–20%' }],
    [{ terpenesPct: '201', unitsPct: false }, { terpenesPct: 'Enter 0–200 mg/g' }],
    [{ cbdMg: '1001' }, { cbdMg: 'Enter 0–1,000 mg' }],
    [{ thcMg: '5%' }, { thcMg: 'Enter 0–1,000 mg' }],
    [{ thcPct: '60', cbdPct: '41' }, { cbdPct: 'THC and CBD together can’t be more than 100%' }],
  ])('names the limit that %j exceeds', (fields, errors) => {
    expect(validateFields(fields)).toEqual({ isValid: false, errors });
  });

  test('accepts values at their limits', () => {
    expect(validateFields({ thcPct: '99.9', cbdPct: '0.1', terpenesPct: '20' }).isValid).toBe(true);
  });
});

test.each([true, false])('values survive a round trip through text (unitsPct %s)', (unitsPct) => {
  const values = { ...EMPTY_PRODUCT_VALUES, thcPct: 22.437, cbdPct: 0.07, thcMg: 2.5 };

  expect(validateProductForm(toProductForm(values, unitsPct))).toEqual({ isValid: true, values });
});
