/** Captures the sample journal and writes the README's strip of screenshots. */
import { test } from '@playwright/test';

import { openApp } from '@/e2e/support/openApp';

const OUTPUT_PATH = 'docs/screenshots.png';
/** Long enough for the charts to draw and for the breathing disc to expand. */
const SETTLE_MS = 2500;

const SCREENS = [
  { path: '/', colorScheme: 'light' },
  { path: '/check-in', colorScheme: 'light' },
  { path: '/insights', colorScheme: 'light' },
  { path: '/what-helps', colorScheme: 'light' },
  { path: '/coping', colorScheme: 'dark' },
  { path: '/breathe', colorScheme: 'dark' },
] as const;

test('README screenshots', async ({ page }) => {
  const images: string[] = [];
  for (const { path, colorScheme } of SCREENS) {
    await page.emulateMedia({ colorScheme });
    await openApp(page, `${path}?scenario=sample`);
    await page.waitForTimeout(SETTLE_MS);
    const image = await page.screenshot();
    images.push(`<img src="data:image/png;base64,${image.toString('base64')}">`);
  }

  await page.goto('about:blank');
  await page.setContent(`<style>
    main { display: inline-flex; gap: 20px; padding: 20px; background: #dadcd4; }
    img { border-radius: 24px; }
  </style><main>${images.join('')}</main>`);
  await page.locator('main').screenshot({ path: OUTPUT_PATH });
});
