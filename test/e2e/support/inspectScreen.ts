import { join } from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const VIEWPORT_HEIGHT = 844;

/** Runs in the page. Lists visible elements that leave the viewport sideways, and text that leaves its own box. */
function listOverflowingElements() {
  const isInHorizontalScroller = (element: Element | null): boolean =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('main :is([dir=auto], [role], input, textarea, select, svg)')]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      if ((left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element.parentElement)) return true;
      const isWrappingText =
        element.matches('[dir=auto]:not(input, textarea)') && getComputedStyle(element).textOverflow !== 'ellipsis';
      return isWrappingText && element.scrollWidth > element.clientWidth + 2;
    })
    .map((element) => element.getAttribute('aria-label') ?? element.textContent?.slice(0, 60));
}

/** Runs in the page. Scales every style sheet's text, as the system's text size setting does on a phone. */
function scaleText(factor: number) {
  // These limit their scale through props that have no effect in a browser.
  const maxScalesBySelector = { '[role=tab] [dir=auto]': 1, '[data-testid=screen-header] [dir=auto]': 1.15 };
  for (const [selector, maxScale] of Object.entries(maxScalesBySelector)) {
    for (const element of document.querySelectorAll<HTMLElement>(`${selector}:not([aria-hidden])`)) {
      for (const property of ['fontSize', 'lineHeight'] as const) {
        element.style[property] = factor > 1 ? `${parseFloat(getComputedStyle(element)[property]) * maxScale}px` : '';
      }
    }
  }
  const rules = [...document.styleSheets]
    .flatMap((sheet) => [...sheet.cssRules])
    .filter((rule) => rule instanceof CSSStyleRule);
  for (const { style } of rules) {
    for (const property of ['fontSize', 'lineHeight'] as const) {
      if (style[property].endsWith('px')) style[property] = `${parseFloat(style[property]) * factor}px`;
    }
  }
}

async function setViewportWidth(page: Page, width: number) {
  await page.setViewportSize({ width, height: VIEWPORT_HEIGHT });
  // onLayout reaches React through a ResizeObserver and a timer.
  await page.waitForTimeout(150);
}

async function saveScreenshot(page: Page, fileName: string) {
  if (process.env.SCREENSHOT_DIRECTORY)
    await page.screenshot({ path: join(process.env.SCREENSHOT_DIRECTORY, `${fileName}.png`) });
}

async function expectNoOverflow(page: Page, description: string) {
  await expect
    .configure({ soft: true })
    .poll(() => page.evaluate(listOverflowingElements), { message: `${description}: overflow`, timeout: 5000 })
    .toEqual([]);
}

/**
 * Checks the current screen with axe and for horizontal overflow: light and dark, at 320 and 430 dp, and at 200% text.
 * With SCREENSHOT_DIRECTORY set, it also saves `<name>-light.png`, `<name>-dark.png` and `<name>-large-text.png`.
 */
export async function inspectScreen(page: Page, name: string) {
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await setViewportWidth(page, 390);
    await saveScreenshot(page, `${name}-${colorScheme}`);
    for (const width of [430, 320]) {
      const description = `${name}, ${colorScheme}, ${width} dp`;
      await setViewportWidth(page, width);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
        .analyze();
      const failures = violations.flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) => `${id}: ${html.replace(/ class="[^"]*"/g, '').slice(0, 200)} ${failureSummary}`,
        ),
      );
      expect.soft(failures, `${description}: axe`).toEqual([]);
      await expectNoOverflow(page, description);
    }
  }
  await page.evaluate(scaleText, 2);
  await setViewportWidth(page, 320);
  await expectNoOverflow(page, `${name}, 200% text`);
  await saveScreenshot(page, `${name}-large-text`);
  await page.evaluate(scaleText, 0.5);
  await setViewportWidth(page, 390);
}
