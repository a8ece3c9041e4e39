import path from 'node:path';

import { REPOSITORY_ROOT } from '../environment';
import { DEFAULT_CONTENT } from '../fixtures/content';
import { test } from '../fixtures/test';
import { SCENES } from '../scenes';
import { expandToContentHeight, scrollToTop } from './capture';
import { reportFontScale, scaleText } from './fontScale';
import { EMOJI_CONTENT, KOREAN_CONTENT, LONGEST_CONTENT } from './stressContent';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'e2e', 'screenshots', 'stress');

const VARIANTS = [
  { id: 'small', viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  { id: 'large-text', fontScale: 2 },
  { id: 'longest', content: LONGEST_CONTENT },
  { id: 'emoji', content: EMOJI_CONTENT },
  { id: 'korean', content: KOREAN_CONTENT },
];

for (const { id, viewport, insets, fontScale, content } of VARIANTS) {
  const scenes = content ? SCENES.filter(({ hasUserText }) => hasUserText) : SCENES;

  for (const { name, arrange } of scenes) {
    test(`${name} (${id})`, { tag: ['@stress', `@${id}`] }, async ({ phone }) => {
      const { page } = phone;
      if (viewport) await page.setViewportSize(viewport);
      if (fontScale) await reportFontScale(page, fontScale);
      await phone.device.emulateSafeArea(insets);
      await arrange(phone, content ?? DEFAULT_CONTENT);
      if (fontScale) await scaleText(page, fontScale);
      await scrollToTop(page);

      await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, id, 'window', `${name}.png`) });
      await expandToContentHeight(page);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, id, 'full', `${name}.png`),
        fullPage: true,
      });
    });
  }
}
