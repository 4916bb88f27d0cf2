import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

const PASSWORD = 'quiet harbor';
const KEY_DERIVATION_TIMEOUT_MS = 60_000;

test('an encrypted backup restores the journal after delete-all', async ({ page }) => {
  await openApp(page, '/settings/delete-all?scenario=sample');
  await page.getByRole('button', { name: /^Make a backup first/ }).click();
  await page.getByRole('radio', { name: /^With a password/ }).click();
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByLabel('Repeat password').fill(PASSWORD);
  const downloadEvent = page.waitForEvent('download', { timeout: KEY_DERIVATION_TIMEOUT_MS });
  await page.getByRole('button', { name: 'Make backup' }).click();
  const backupPath = await (await downloadEvent).path();
  await page.getByRole('button', { name: 'Yes, I saved it' }).click();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();

  await page.getByRole('button', { name: 'Restore from a backup' }).click();
  const fileChooserEvent = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose backup file' }).click();
  await (await fileChooserEvent).setFiles(backupPath);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Open backup' }).click();
  await expect(page.getByText('130 to add')).toBeVisible({ timeout: KEY_DERIVATION_TIMEOUT_MS });

  await page.getByRole('button', { name: 'Restore this backup' }).click();
  await expect(page.getByText('Your journal is restored')).toBeVisible();
});
