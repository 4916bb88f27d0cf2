import { expect, test, type Page } from '@playwright/test';

import { doubleTextSize } from './support/auditPage';
import { openApp } from './support/openApp';

test.use({ viewport: { width: 320, height: 568 } });

test('every answer of the rating steps is in view without scrolling', async ({ page }) => {
  await openApp(page, '/check-in?scenario=empty');

  for (const stepNumber of [1, 2, 3, 4, 5]) {
    await expect(page.getByRole('progressbar', { name: `Step ${stepNumber} of 8` })).toBeVisible();
    const highestAnswer = page.getByRole('radio').last();
    await expect(highestAnswer).toBeInViewport({ ratio: 0.5 });
    await highestAnswer.click();
  }
});

test('the sleep step shows its last question before Next', async ({ page }) => {
  await openApp(page, '/check-in?scenario=empty');
  for (const name of [/^Moderately,/, /^A little,/, /^Quite a bit,/, /^Not at all,/, /^Low/]) {
    await page.getByRole('radio', { name }).click();
  }
  const nightmaresSwitch = page.getByRole('switch', { name: 'Had nightmares' });
  await nightmaresSwitch.waitFor();

  await page.getByRole('button', { name: 'Next' }).scrollIntoViewIfNeeded();

  await expect(nightmaresSwitch).toBeInViewport();
});

test('the alternatives to a denied camera are in view', async ({ page }) => {
  await openApp(page, '/scanner?scenario=empty&camera=denied');

  await page.getByRole('button', { name: 'Take a photo' }).click();

  await expect(page.getByRole('heading', { name: /camera/i })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Type it in' })).toBeInViewport({ ratio: 0.5 });
});

test('the buttons of a long dialog are in view', async ({ page }) => {
  await openApp(page, '/sessions/new?scenario=sample');

  await page.getByRole('button', { name: /^Choose/ }).click();

  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
});

test.describe('below a notice at 200% text', () => {
  async function expectButtonAfterFailure(page: Page, name: string) {
    await doubleTextSize(page);
    await page.getByRole('button', { name }).click();
    await page.getByRole('button', { name: 'OK', exact: true }).click();
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 0.5 });
  }

  test('a restore that failed can be retried', async ({ page }) => {
    await openApp(page, '/backup/restore?storage=write-error');
    const fileChooserEvent = page.waitForEvent('filechooser');
    await page.getByRole('button', { name: 'Choose backup file' }).click();
    await (await fileChooserEvent).setFiles('test/fixtures/backup-v1-plain.json');

    await expectButtonAfterFailure(page, 'Restore this backup');
  });

  test('a backup that failed can be retried', async ({ page }) => {
    await openApp(page, '/backup?storage=corrupt&share=failed');
    await page.getByRole('radio', { name: /^Without/ }).click();

    await expectButtonAfterFailure(page, 'Make backup');
  });

  test('a report that failed can be retried', async ({ page }) => {
    await openApp(page, '/report?scenario=sample&storage=corrupt&print=failed');

    await expectButtonAfterFailure(page, 'Generate PDF');
  });
});
