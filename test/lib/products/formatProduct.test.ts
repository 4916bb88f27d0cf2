import { formatProductDetails } from '@/src/lib/products/formatProduct';
import { createProduct } from '@/test/support/factories';

test('joins a cannabinoid and its value with a no-break space', () => {
  const product = createProduct({ type: 'sativa', thcPct: 6.2, cbdPct: 9.8 });

  expect(formatProductDetails(product, true)).toBe('Sativa · THC\u00a06.2% · CBD\u00a09.8%');
});

test('includes the terpenes, which can be all that distinguishes two batches', () => {
  const product = createProduct({ thcPct: null, cbdPct: null, terpenesPct: 1.6 });

  expect(formatProductDetails(product, true)).toBe('Sativa · Terpenes\u00a01.6%');
});
