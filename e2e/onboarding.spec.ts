import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

test('a new user sets up a reminder, then locks the journal', async ({ page }) => {
  await openApp(page, '/');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByText('Help is one tap away')).toBeVisible();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('switch', { name: /^Daily reminder/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: /^App lock/ }).click();
  await expect(page.getByRole('switch', { name: /^App lock/ })).toBeChecked();

  await openApp(page, '/settings');
  await expect(page.getByRole('tab', { name: 'Settings' })).toBeHidden();
  await page.getByRole('button', { name: 'Unlock' }).click();
  await expect(page.getByText('Around 8:00 PM')).toBeVisible();
});

test('a double tap on Finish leads to Home, not to the tab beneath the button', async ({
  page,
}) => {
  await openApp(page, '/');
  for (let index = 0; index < 3; index++) {
    await page.getByRole('button', { name: 'Continue' }).click();
  }

  await page.getByRole('button', { name: 'Finish' }).dblclick({ delay: 50 });

  await expect(page.getByRole('tab', { name: 'Home' })).toHaveAttribute('aria-selected', 'true');
});

test('the disclaimer’s title is in view on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await openApp(page, '/');

  await expect(page.getByText('Not medical care')).toBeInViewport({ ratio: 1 });
});
