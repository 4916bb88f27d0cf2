import { expect, type Page } from '@playwright/test';

/** Opens `url` and waits until the journal has loaded. The first call also waits for Metro. */
export async function openApp(page: Page, url: string): Promise<void> {
  // Without the hot-reload socket, a source edit cannot reload the page during a test.
  await page.routeWebSocket(/\/(hot|message)/, () => {});
  await page.goto(url);
  await expect(page.getByRole('button', { name: 'Breathe Now' })).toBeVisible({ timeout: 200_000 });
  await expect(page.getByLabel('Opening your journal')).toBeHidden({ timeout: 30_000 });
}
