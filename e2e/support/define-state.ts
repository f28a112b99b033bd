import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { MIN_TOUCH_TARGET } from '@/config/tokens';

import type { Preview } from './preview';
import { expect, test } from './test';

const CONTROL_SELECTOR = ['button', 'switch', 'radio', 'tab', 'slider']
  .map(role => `[role="${role}"]`)
  .concat('input', 'textarea')
  .map(
    selector => `${selector}:not([aria-hidden="true"], [aria-hidden="true"] *)`,
  )
  .join();

async function listAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These two concern a browser's Tab order, which the phones do not have.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}

function listSmallControls(page: Page): Promise<string[]> {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls: HTMLElement[], minSize) =>
      controls
        .filter(control => control.checkVisibility({ opacityProperty: true }))
        .filter(
          control =>
            Math.min(control.offsetWidth, control.offsetHeight) < minSize,
        )
        .map(control => control.ariaLabel ?? control.outerHTML),
    MIN_TOUCH_TARGET,
  );
}

/** Text that spills out of its own box or past a side of the screen. */
function listOverflowingTexts(page: Page): Promise<string[]> {
  return page
    .locator(
      '[dir="auto"]:not([role="tab"] *, [data-testid="stage"] *, [aria-hidden="true"], [aria-hidden="true"] *, input, textarea)',
    )
    .evaluateAll((texts: HTMLElement[]) =>
      texts
        .filter(text => getComputedStyle(text).textOverflow !== 'ellipsis')
        .filter(text => {
          const { left, right } = text.getBoundingClientRect();
          return (
            text.scrollWidth > text.clientWidth + 1 ||
            left < 0 ||
            right > innerWidth
          );
        })
        .map(text => text.innerText),
    );
}

/**
 * One state of one screen. `npm run screenshots` saves its picture on every
 * device, and both that and `npm test` audit its accessibility and layout.
 */
export function defineState(
  name: string,
  arrange: (preview: Preview) => Promise<void>,
): void {
  test(`${name} is accessible and unclipped`, async ({
    preview,
    screenshotDirectory,
  }) => {
    const { page } = preview;
    await arrange(preview);
    await preview.waitUntilSettled();
    if (screenshotDirectory) {
      await page.screenshot({ path: `${screenshotDirectory}/${name}.png` });
    }
    expect({
      violations: await listAccessibilityViolations(page),
      smallControls: await listSmallControls(page),
      overflowingTexts: await listOverflowingTexts(page),
    }).toEqual({ violations: [], smallControls: [], overflowingTexts: [] });
  });
}
