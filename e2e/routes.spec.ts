import { expect, test } from '@playwright/test';

import {
  doubleTextSize,
  findAxeViolations,
  findHorizontalOverflow,
  findSmallTargets,
  watchRuntimeProblems,
} from './support/auditPage';
import { openApp } from './support/openApp';

const PATHS = [
  '/',
  '/sessions',
  '/sessions/new',
  '/scanner',
  '/check-in',
  '/insights',
  '/what-helps',
  '/history',
  '/report',
  '/coping',
  '/breathe',
  '/ground',
  '/crisis',
  '/break',
  '/emergency-card',
  '/settings',
  '/settings/triggers',
  '/settings/products',
  '/settings/tip',
  '/settings/about',
  '/settings/delete-all',
  '/backup',
  '/backup/restore',
];
const EMPTY_STATE_PATHS = ['/', '/sessions', '/insights', '/what-helps', '/emergency-card'];

const URLS = [
  ...PATHS.map((path) => `${path}?scenario=sample`),
  ...EMPTY_STATE_PATHS.map((path) => `${path}?scenario=empty`),
  '/',
  '/?scenario=sample&lock=on',
  '/?scenario=sample&storage=read-error',
  '/?scenario=sample&storage=corrupt',
];

const LAYOUT_SETTLE_MS = 500;

// Colors are audited at rest, not in the middle of a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

for (const url of URLS) {
  test(`${url} passes the audit`, async ({ page }) => {
    const runtimeProblems = watchRuntimeProblems(page);
    await openApp(page, url);
    await page.waitForTimeout(LAYOUT_SETTLE_MS);

    expect.soft(await findSmallTargets(page), 'targets under 44 points').toEqual([]);
    expect.soft(await findHorizontalOverflow(page), 'overflow at 390 points').toEqual([]);
    expect.soft(await findAxeViolations(page), 'axe, light').toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    await page.waitForTimeout(LAYOUT_SETTLE_MS);
    expect.soft(await findAxeViolations(page), 'axe, dark').toEqual([]);

    await page.setViewportSize({ width: 320, height: 568 });
    await doubleTextSize(page);
    await expect.soft
      .poll(() => findHorizontalOverflow(page), { message: 'overflow at 320 points, 200% text' })
      .toEqual([]);

    expect(runtimeProblems, 'console errors and external requests').toEqual([]);
  });
}
