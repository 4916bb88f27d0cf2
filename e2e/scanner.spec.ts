import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

test('a scanned label fills in the session editor', async ({ page }) => {
  await openApp(page, '/sessions/new?scenario=empty');
  await page.getByRole('button', { name: 'Scan label' }).click();
  await page.getByRole('button', { name: 'Take a photo' }).click();
  await page.getByRole('button', { name: 'Confirm' }).click();

  await expect(page.getByRole('button', { name: 'Save session' })).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Strain' })).toHaveValue('Blue Dream');
  await expect(page.getByRole('textbox', { name: 'Total terpenes' })).toHaveValue('2.1');
});
