import type { Page } from '@playwright/test';

/** Resolves once fonts have loaded, finite CSS animations have ended and React has painted. */
export async function waitForRendering(page: Page): Promise<void> {
  await page.evaluate(async () => {
    const waitForFrame = () => new Promise(requestAnimationFrame);
    await waitForFrame();
    await document.fonts.ready;
    const finiteAnimations = document
      .getAnimations()
      .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
    await Promise.allSettled(finiteAnimations.map(({ finished }) => finished));
    await waitForFrame();
  });
}

export async function switchToDarkScheme(page: Page): Promise<void> {
  await page.emulateMedia({ colorScheme: 'dark' });
  await waitForRendering(page);
}
