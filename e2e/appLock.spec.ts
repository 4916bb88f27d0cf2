import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

test('the Tab key reaches no journal control while the app is locked', async ({ page }) => {
  await openApp(page, '/');
  for (const name of ['Continue', 'Continue', 'Continue', 'Finish']) {
    await page.getByRole('button', { name }).click();
  }
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('switch', { name: /^App lock/ }).click();
  await expect(page.getByRole('switch', { name: /^App lock/ })).toBeChecked();
  await openApp(page, '/settings');
  await expect(page.getByText('Daily reminder')).toBeAttached();
  await page.getByRole('button', { name: 'Ground Me Now' }).focus();

  // The first stop is the lock screen's scroll view.
  await page.keyboard.press('Tab');
  await page.keyboard.press('Tab');

  await expect(page.getByRole('button', { name: 'Unlock' })).toBeFocused();
});
