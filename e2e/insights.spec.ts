import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

test('Insights draws six charts and leads to the sessions behind What helps', async ({ page }) => {
  await openApp(page, '/insights?scenario=sample');

  await page.getByRole('radio', { name: '90 days' }).click();
  await expect(page.getByLabel(/^Days logged: \d+ of 90$/)).toBeVisible();
  await expect(page.locator('canvas')).toHaveCount(6);

  await page.getByRole('button', { name: 'Compare products and methods' }).click();
  await page.getByRole('radio', { name: 'By method' }).click();
  await page
    .getByRole('button', { name: /Helped a lot or fully in \d+ of \d+/ })
    .first()
    .click();

  await expect(page.getByRole('button', { name: /, \d+:\d\d [AP]M · / }).first()).toBeVisible();
});
