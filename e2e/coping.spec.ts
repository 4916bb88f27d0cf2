import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

test('a tool plays offline, pauses, and returns to the Coping tab', async ({ page, context }) => {
  await openApp(page, '/coping?scenario=empty');
  await context.setOffline(true);

  await page.getByRole('button', { name: /^Slow breathing/ }).click();
  await expect(page.getByRole('heading', { name: 'Breathe out' })).toBeVisible({ timeout: 15_000 });
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(page.getByText(/^Paused/)).toBeVisible();
  await page.getByRole('button', { name: 'Close' }).click();

  await expect(page.getByRole('heading', { name: 'Coping tools' })).toBeVisible();
});
