import type { Page } from '@playwright/test';

import { PREVIEW_URL } from '../environment';

/** react-native-web reports a constant font scale, in this form once minified. */
const FONT_SCALE_SOURCE = 'fontScale:1,';

/** Call before launch. Makes `useWindowDimensions` report `fontScale`, as a phone does. */
export async function reportFontScale(page: Page, fontScale: number): Promise<void> {
  await page.route(`${PREVIEW_URL}/_expo/**/index-*.js`, async (route) => {
    const response = await route.fetch();
    const source = await response.text();
    if (!source.includes(FONT_SCALE_SOURCE)) {
      throw new Error(`The bundle does not contain "${FONT_SCALE_SOURCE}"`);
    }
    await route.fulfill({
      response,
      body: source.replaceAll(FONT_SCALE_SOURCE, `fontScale:${fontScale},`),
    });
  });
}

interface Fiber {
  return: Fiber | null;
  type: unknown;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Multiplies font sizes and line heights as React Native does on a phone, within each text's
 * `allowFontScaling` and `maxFontSizeMultiplier`, which the web drops and only React's tree holds.
 */
export async function scaleText(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((scale) => {
    function getMultiplier(element: HTMLElement): number {
      const entry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      let fiber = (entry?.[1] as Fiber | undefined)?.return;
      for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
        const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
        if (allowFontScaling === false) return 1;
        if (maxFontSizeMultiplier) return Math.min(scale, maxFontSizeMultiplier);
      }
      return scale;
    }

    const hasOwnText = (element: HTMLElement) =>
      element.matches('input, textarea') ||
      Array.from(element.childNodes).some(({ nodeType }) => nodeType === Node.TEXT_NODE);

    // Sizes are read before any is written, because nested texts inherit them.
    const texts = Array.from(document.querySelectorAll<HTMLElement>('body *'))
      .filter(hasOwnText)
      .map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontSize, lineHeight, multiplier: getMultiplier(element) };
      });
    for (const { element, fontSize, lineHeight, multiplier } of texts) {
      element.style.fontSize = `calc(${fontSize} * ${multiplier})`;
      if (lineHeight !== 'normal') element.style.lineHeight = `calc(${lineHeight} * ${multiplier})`;
    }
  }, fontScale);
}
