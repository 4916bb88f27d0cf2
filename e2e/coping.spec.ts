import { expect, test } from '@playwright/test';

import { doubleTextSize } from './support/auditPage';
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

test('pausing keeps the buttons on one row with 200% text on a small phone', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/breathe?scenario=empty');
  await doubleTextSize(page);

  await page.getByRole('button', { name: 'Pause' }).click();

  const resumeBox = await page.getByRole('button', { name: 'Resume' }).boundingBox();
  const endBox = await page.getByRole('button', { name: 'End' }).boundingBox();
  expect(endBox.y).toBe(resumeBox.y);
});
