import { screen } from '@testing-library/react-native';

import { EMPTY_PRODUCT_VALUES } from '@/src/lib/products/productForm';
import { getJournal } from '@/src/stores/persistence/storeRegistry';
import { createProduct, createSession } from '@/test/support/factories';
import { getButton, getRadio, queryButton } from '@/test/support/queries';
import { renderApp } from '@/test/support/renderApp';

import { completeAndSave, EDITOR_PATH, JOURNAL, PRODUCT, SESSION } from './sessionSetup';

const PRODUCTS_PATH = '/settings/products';

async function openProductEditor() {
  const app = await renderApp({ path: PRODUCTS_PATH, journal: JOURNAL });
  await app.user.press(getButton(/^Harlequin/));
  return app;
}

describe('the product of a session', () => {
  async function pickProduct(user) {
    await user.press(getButton(/^Choose a product/));
    await user.press(getButton(/^Harlequin/));
  }

  test('prefills the method of its last session when picked', async () => {
    const sessions = [SESSION, createSession({ method: 'topical' })];
    const { user } = await renderApp({ path: EDITOR_PATH, journal: { ...JOURNAL, sessions } });

    await pickProduct(user);

    expect(getRadio('Vape')).toBeChecked();
  });

  test('becomes a new product when its values change', async () => {
    const { user } = await renderApp({ path: EDITOR_PATH, journal: JOURNAL });

    await pickProduct(user);
    await user.press(getButton('Edit product details'));
    await user.paste(screen.getByLabelText('THC'), '7.5%');
    await completeAndSave(user);

    const { products, sessions } = getJournal();
    expect(products).toMatchObject([PRODUCT, { strain: 'Harlequin', thcPct: 7.5, cbdPct: 9.8 }]);
    expect(sessions.map(({ productId }) => productId)).toEqual(products.map(({ id }) => id));
  });

  test('is reused when identical values are typed', async () => {
    const product = createProduct({ ...EMPTY_PRODUCT_VALUES, strain: 'Haze', archived: true });
    const { user } = await renderApp({ path: EDITOR_PATH, journal: { products: [product] } });

    await user.paste(screen.getByLabelText('Strain'), 'haze');
    await completeAndSave(user);

    expect(getJournal()).toMatchObject({
      products: [{ id: product.id, archived: false }],
      sessions: [{ productId: product.id }],
    });
  });

  test('is entered in mg/g and stored as a percentage', async () => {
    const { user } = await renderApp({ path: EDITOR_PATH, settings: { unitsPct: false } });

    await user.paste(screen.getByLabelText('THC'), '225');
    await completeAndSave(user);

    expect(getJournal().products).toMatchObject([{ thcPct: 22.5 }]);
  });

  test('keeps typed mg values in view when the method changes', async () => {
    const { user } = await renderApp({ path: EDITOR_PATH });

    await user.press(getRadio('Tincture'));
    await user.paste(screen.getByLabelText('CBD per serving'), '10');
    await user.press(getRadio('Vape'));

    expect(screen.getByLabelText('CBD per serving')).toHaveDisplayValue('10');
  });
});

describe('the product settings', () => {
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
    const { user } = await renderApp({ path: EDITOR_PATH, journal: { products } });

    await user.press(getButton(/^Choose a product/));

    expect(getButton(/^Harlequin/)).toBeOnTheScreen();
    expect(queryButton(/^Haze/)).toBeNull();
  });

  test('shows potency in mg/g when that is the setting', async () => {
    await renderApp({ path: PRODUCTS_PATH, journal: JOURNAL, settings: { unitsPct: false } });

    expect(getButton(/THC 62 mg\/g · CBD 98 mg\/g/)).toBeOnTheScreen();
  });

  test('searches a long list by name', async () => {
    const products = Array.from({ length: 20 }, (_, index) =>
      createProduct({ strain: `Batch ${index}` }),
    );
    const { user } = await renderApp({ path: PRODUCTS_PATH, journal: { products } });

    await user.paste(screen.getByLabelText('Search by name'), ' batch 19');

    expect(screen.getAllByRole('button', { name: /^Batch/ })).toHaveLength(1);
  });
});

describe('a correction that equals another product', () => {
  const misspelledProduct = createProduct({ strain: 'Harleqin' });
  const sessions = [SESSION, createSession({ productId: misspelledProduct.id })];

  async function correctProduct({ isArchived = false } = {}) {
    const journal = { products: [PRODUCT, misspelledProduct], sessions };
    const app = await renderApp({ path: PRODUCTS_PATH, journal });
    await app.user.press(getButton(/^Harleqin/));
    await app.user.paste(screen.getByLabelText('Strain'), 'harlequin');
    if (isArchived) await app.user.press(screen.getByRole('switch', { name: /^Archived/ }));
    await app.user.press(getButton('Save product'));
    return app;
  }

  test.each([false, true])('leaves one in the picker when Archived is %s', async (isArchived) => {
    const { user, restartApp } = await correctProduct({ isArchived });
    await restartApp(EDITOR_PATH);

    await user.press(getButton(/^Choose a product/));

    expect(screen.getAllByRole('button', { name: /^harlequin/i })).toHaveLength(1);
  });

  test('keeps both products and their sessions', async () => {
    await correctProduct();

    expect(getJournal()).toMatchObject({
      products: [
        { id: PRODUCT.id, archived: true },
        { id: misspelledProduct.id, archived: false },
      ],
      sessions,
    });
  });

  test('says where the duplicate is', async () => {
    await correctProduct();

    expect(screen.getByText('Product saved. Its duplicate moved to Archived.')).toBeOnTheScreen();
  });
});
