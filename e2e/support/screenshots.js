import { AxeBuilder } from '@axe-core/playwright';

import { expect, test as appTest } from './fixtures';

const LARGE_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 360, height: 640 };
const LARGE_FONT_SCALE = 1.3;
const MAX_HEIGHT = 3200;
const LAYOUT_DELAY_MS = 200;

/** Runs in the page. Icons have an inline size, so only text is scaled, as on a phone. */
function scaleFonts(scale) {
  for (const { style } of document.getElementById('react-native-stylesheet').sheet.cssRules) {
    for (const property of ['fontSize', 'lineHeight']) {
      if (style?.[property].endsWith('px'))
        style[property] = `${parseFloat(style[property]) * scale}px`;
    }
  }
}

/** Runs in the page. Returns the height that the visible screen scrolls. */
function measureOverflow() {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      getComputedStyle(element).overflowY === 'auto' && !element.closest('[aria-hidden=true]'),
  );
  return Math.max(0, ...scrollViews.map((element) => element.scrollHeight - element.clientHeight));
}

export async function resizeViewport(page, viewport) {
  await page.setViewportSize(viewport);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
}

async function expandViewport(page, { width, height }) {
  await resizeViewport(page, { width, height });
  const overflow = await page.evaluate(measureOverflow);
  await resizeViewport(page, { width, height: Math.min(height + overflow, MAX_HEIGHT) });
}

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // These rules check the browser's Tab key order, which the phone app does not have.
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

/**
 * `captureScreen(name, page)` writes `screenshots/<language>/<name>.<variant>.png` and runs axe.
 * The variants are `390` and `360` (the two viewports), `full` (the whole scroll height) and
 * `large-text` (360 wide at 130% font size, whole scroll height).
 */
export const test = appTest.extend({
  captureScreen: async ({ page: defaultPage, language }, provide) => {
    await provide(async (name, page = defaultPage) => {
      const saveScreenshot = (variant) =>
        page.screenshot({ path: `screenshots/${language}/${name}.${variant}.png` });

      await resizeViewport(page, LARGE_VIEWPORT);
      await saveScreenshot('390');
      await resizeViewport(page, SMALL_VIEWPORT);
      await saveScreenshot('360');

      await page.evaluate(scaleFonts, LARGE_FONT_SCALE);
      await expandViewport(page, SMALL_VIEWPORT);
      await saveScreenshot('large-text');
      await page.evaluate(scaleFonts, 1 / LARGE_FONT_SCALE);

      await expandViewport(page, LARGE_VIEWPORT);
      await saveScreenshot('full');
      expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
      await expect.soft(page.locator('body'), name).not.toContainText('[missing');
      await page.setViewportSize(LARGE_VIEWPORT);
    });
  },
});
