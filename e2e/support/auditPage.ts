import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab], [role=link]';

/** Starts to collect console errors, uncaught errors and requests beyond localhost. */
export function watchRuntimeProblems(page: Page) {
  const problems: string[] = [];
  page.on('console', (message) => message.type() === 'error' && problems.push(message.text()));
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== 'localhost') problems.push(request.url());
  });
  return problems;
}

export async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

export function findSmallTargets(page: Page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
        .map((control) => `${control.ariaLabel}: ${control.offsetWidth}×${control.offsetHeight}`),
    MIN_TARGET_SIZE,
  );
}

/** Returns the text that extends past the viewport, outside any horizontal scroller. */
export function findHorizontalOverflow(page: Page) {
  return page.evaluate(() => {
    const isInScroller = (element) =>
      element !== null &&
      (getComputedStyle(element).overflowX === 'auto' || isInScroller(element.parentElement));

    const overflows = [...document.querySelectorAll('[dir=auto], input, textarea, canvas')]
      .filter((element) => !element.closest('[aria-hidden=true]') && !isInScroller(element))
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return left < -1 || right > innerWidth + 1;
      })
      .map((element) => element.textContent || element.tagName);
    if (document.documentElement.scrollWidth > innerWidth) overflows.push('document');
    return overflows;
  });
}

/** Doubles the text size and leaves spacing alone, as a phone's largest setting does. */
export async function doubleTextSize(page: Page) {
  await page.addStyleTag({ content: 'html { font-size: 200% }' });
}
