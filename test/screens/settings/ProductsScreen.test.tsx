import { screen } from '@testing-library/react-native';

import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { createProduct, createSession } from '@/test/support/factories';
import { getButton, getRadio, queryButton } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

const PATH = '/settings/products';
const PRODUCT = createProduct();
const JOURNAL = { products: [PRODUCT], sessions: [createSession({ productId: PRODUCT.id })] };

async function openProductEditor() {
  const app = await renderApp({ path: PATH, journal: JOURNAL });
  await app.user.press(getButton(/^Harlequin/));
  return app;
}

test('corrects a product in place', async () => {
  const { user } = await openProductEditor();

  await user.paste(screen.getByLabelText('THC'), '16,2');
  await user.press(getButton('Save product'));

  expect(getButton(/THC 16.2%/)).toBeOnTheScreen();
  expect(getJournal().products).toMatchObject([{ id: PRODUCT.id, thcPct: 16.2 }]);
});

test('blocks an invalid correction', async () => {
  const { user } = await openProductEditor();

  await user.paste(screen.getByLabelText('Total terpenes'), '21');
  await user.press(getButton('Save product'));

  expect(screen.getByText('Enter 0–20%')).toBeOnTheScreen();
  expect(getJournal().products).toEqual([PRODUCT]);
});

test('asks before an unsaved correction is lost', async () => {
  const { user } = await openProductEditor();
  await user.paste(screen.getByLabelText('Strain'), 'Harle-Tsu');

  await user.press(getButton('Back'));
  await user.press(getButton('Keep editing'));

  expect(screen.getByLabelText('Strain')).toHaveDisplayValue('Harle-Tsu');
});

test('moves an archived product to the archive', async () => {
  const { user } = await openProductEditor();

  await user.press(screen.getByRole('switch', { name: /^Archived/ }));
  await user.press(getButton('Save product'));

  expect(screen.getByText('No products in use')).toBeOnTheScreen();
  await user.press(getRadio('Archived'));
  expect(getButton(/^Harlequin/)).toBeOnTheScreen();
});

test('does not archive a product when the changes are discarded', async () => {
  const { user } = await openProductEditor();
  await user.press(screen.getByRole('switch', { name: /^Archived/ }));

  await user.press(getButton('Back'));
  await user.press(getButton('Discard'));

  expect(getJournal().products).toEqual([PRODUCT]);
});

test('leaves an archived product out of the picker', async () => {
  const products = [PRODUCT, createProduct({ strain: 'Haze', archived: true })];
  const { user } = await renderApp({ path: '/sessions/new', journal: { products } });

  await user.press(getButton(/^Choose a product/));

  expect(getButton(/^Harlequin/)).toBeOnTheScreen();
  expect(queryButton(/^Haze/)).toBeNull();
});

test('shows potency in mg/g when that is the setting', async () => {
  await renderApp({ path: PATH, journal: JOURNAL, settings: { unitsPct: false } });

  expect(getButton(/THC 62 mg\/g · CBD 98 mg\/g/)).toBeOnTheScreen();
});

test('searches a long list by name', async () => {
  const products = Array.from({ length: 20 }, (_, index) =>
    createProduct({ strain: `Batch ${index}` }),
  );
  const { user } = await renderApp({ path: PATH, journal: { products } });

  await user.paste(screen.getByLabelText('Search by name'), ' batch 19');

  expect(screen.getAllByRole('button', { name: /^Batch/ })).toHaveLength(1);
});
