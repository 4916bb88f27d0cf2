import { expect, test, type Locator, type Page } from '@playwright/test';

import { openApp } from './support/openApp';

/** A mouse drag does not move a swipe row, so this sends touch events. */
async function swipeLeft(page: Page, row: Locator) {
  // Raw touch events do not wait until the row accepts touches, and `hover` does.
  await row.hover();
  const y = ((await row.boundingBox())?.y ?? 0) + 20;
  const client = await page.context().newCDPSession(page);
  for (let x = 280; x >= 120; x -= 20) {
    const type = x === 280 ? 'touchStart' : 'touchMove';
    await client.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
  }
  await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('logs a session, then deletes it with a swipe', async ({ page }) => {
  await openApp(page, '/sessions?scenario=empty');
  await page.getByRole('button', { name: 'Log your first session' }).click();
  await page.getByLabel('Strain').fill('Harlequin');
  await page.getByLabel('THC', { exact: true }).fill('110');
  await page.getByRole('checkbox', { name: 'Nightmares' }).click();
  await page.getByRole('radio', { name: 'A lot' }).click();
  await page.getByLabel('Notes').fill('Slept through');

  await page.getByRole('button', { name: 'Save session' }).click();
  await expect(page.getByText('Enter 0–100%')).toBeInViewport();
  await page.getByLabel('THC', { exact: true }).fill('22,5');
  await page.getByRole('button', { name: 'Save session' }).click();

  await swipeLeft(page, page.getByRole('button', { name: /^Harlequin.*Helped a lot$/ }));
  await page.getByRole('dialog').getByRole('button', { name: 'Delete session' }).click();
  await expect(page.getByText('No sessions yet')).toBeVisible();
});

test('a double tap on the chip for more conditions selects none', async ({ page }) => {
  await openApp(page, '/sessions/new?scenario=empty');

  await page.getByRole('button', { name: '6 more' }).dblclick();

  await expect(page.getByRole('checkbox', { name: 'Focus', exact: true })).toBeVisible();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
});

test('a double tap on New product does not open the scanner', async ({ page }) => {
  await openApp(page, '/sessions/new?scenario=sample');

  await page.getByRole('button', { name: 'New product' }).dblclick();

  await page.getByLabel('Strain').click();
  await expect(page).toHaveURL(/sessions\/new/);
});

test('loads older sessions as the list scrolls', async ({ page }) => {
  await openApp(page, '/sessions?scenario=large');
  const rows = page.getByRole('button', { name: /(Helped|help|rated)/ });
  const seenHeadings = new Set<string>();
  await rows.first().hover();

  // The first page of this journal covers about 15 days.
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    for (const text of await page.getByRole('heading').allTextContents()) seenHeadings.add(text);
    expect(seenHeadings.size).toBeGreaterThan(25);
  }).toPass({ intervals: [200] });
  expect(await rows.count()).toBeLessThan(100);
});
