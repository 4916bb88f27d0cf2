import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

test('starts a break from Home and checks off today', async ({ page }) => {
  await openApp(page, '/?scenario=empty');

  await page.getByRole('button', { name: /^Tolerance break/ }).click();
  await page.getByRole('button', { name: 'Plan a break' }).click();
  await page.getByRole('button', { name: 'Start break' }).click();
  await page.getByRole('button', { name: 'Check off today' }).click();
  await expect(page.getByText('1/7')).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page.getByText('Day 1 · 1 of 7 days checked')).toBeVisible();
});

test('Check off today is in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/break?scenario=empty');

  await page.getByRole('button', { name: 'Plan a break' }).click();
  await page.getByRole('button', { name: 'Start break' }).click();

  await expect(page.getByRole('button', { name: 'Check off today' })).toBeInViewport({ ratio: 1 });
});
