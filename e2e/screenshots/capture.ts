import type { Page } from '@playwright/test';

import { waitForRendering } from '../scenes/rendering';

export async function scrollToTop(page: Page): Promise<void> {
  await page.evaluate(() => {
    for (const element of document.querySelectorAll('div')) element.scrollTop = 0;
  });
  await waitForRendering(page);
}

/** Lengthens the document by what its scroll view hides, and returns that height in pixels. */
function extendDocument(): number {
  if (document.querySelector('[role=dialog]')) return 0;
  const overflowHeights = Array.from(document.querySelectorAll('div'))
    .filter((element) => ['auto', 'scroll'].includes(getComputedStyle(element).overflowY))
    .map((element) => element.scrollHeight - element.clientHeight);
  const overflowHeight = Math.max(0, ...overflowHeights);
  if (overflowHeight > 0) {
    const { style, offsetHeight } = document.documentElement;
    style.height = `${offsetHeight + overflowHeight}px`;
  }
  return overflowHeight;
}

/**
 * Shows all of a scrolling screen, except behind a dialog. The window keeps its size, so layouts
 * that depend on it do not change. A virtualised list grows in several steps.
 */
export async function expandToContentHeight(page: Page): Promise<void> {
  while ((await page.evaluate(extendDocument)) > 0) await waitForRendering(page);
}
