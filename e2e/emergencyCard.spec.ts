import { expect, test, type Page } from '@playwright/test';

import { openApp } from './support/openApp';

const TYPED_TEXT = '<script>alert(1)</script> 🐕\nThe back porch';

async function fillSafePlace(page: Page) {
  await openApp(page, '/emergency-card?scenario=empty');
  await page.getByRole('button', { name: 'Fill in my card' }).click();
  await page.getByLabel('My safe place').fill(TYPED_TEXT);
  await page.getByRole('button', { name: 'Done' }).click();
}

test('the printed card shows a field as typed, and no other heading', async ({ page }) => {
  await fillSafePlace(page);

  const popup = page.waitForEvent('popup');
  await page.getByRole('button', { name: 'Share PDF' }).click();
  const printPage = await popup;

  await expect(printPage.locator('h2')).toHaveText(['My safe place', 'Veterans Crisis Line']);
  expect(await printPage.locator('article p').innerText()).toBe(TYPED_TEXT);
});

test('shares the card as an image', async ({ page }) => {
  await fillSafePlace(page);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Share image' }).click();

  expect((await download).suggestedFilename()).toBe('emergency-card.png');
});
