import { expect, test } from '@playwright/test';

import { openApp } from './support/openApp';

test('a check-in answered with double taps appears on Home and in History', async ({ page }) => {
  const getButton = (name: string | RegExp) => page.getByRole('button', { name, exact: true });
  const getRadio = (name: string | RegExp) => page.getByRole('radio', { name, exact: true });
  await openApp(page, '/?scenario=empty');

  await getButton('Start check-in').click();
  for (const name of [/^Moderately,/, /^A little,/, /^Quite a bit,/, /^Not at all,/, 'Low']) {
    await getRadio(name).dblclick({ delay: 60 });
  }
  await getRadio('5 hours').click();
  await getButton('Half an hour more').click();
  await getRadio('Poor').click();
  await getButton('Next').click();
  await page.getByRole('checkbox', { name: 'Crowds' }).click();
  await getButton('Next').click();
  await getButton('Finish').click();

  await expect(page.getByText('Check-in done')).toBeVisible();
  await getButton(/^History/).click();
  await expect(getRadio(/today, severity 6 of 16/)).toBeChecked();
  await expect(getButton(/Mood low · Slept 5\.5 hours\s+Crowds/)).toBeVisible();
});

test('a double tap on Clear answer clears the mood and nothing else', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page, '/check-in?scenario=empty');
  for (const name of [/^Moderately,/, /^A little,/, /^Quite a bit,/, /^Not at all,/, /^Low/]) {
    await page.getByRole('radio', { name }).click();
  }
  await page.getByRole('radio', { name: '5 hours' }).waitFor();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('button', { name: 'Clear answer' }).dblclick({ delay: 60 });

  await expect(page.getByRole('progressbar', { name: 'Step 5 of 8' })).toBeVisible();
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('a double tap that closes a dialog does not press Next beneath it', async ({ page }) => {
  await openApp(page, '/check-in?scenario=empty');
  await page.getByRole('button', { name: /^Call the/ }).click();

  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).dblclick({ delay: 60 });

  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByText('Pick the closest answer to go on.')).toBeHidden();
});
