import fs from 'node:fs/promises';
import path from 'node:path';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { REPOSITORY_ROOT } from '../environment';
import { DEFAULT_CONTENT } from '../fixtures/content';
import { test } from '../fixtures/test';
import { SCENES } from '../scenes';
import { switchToDarkScheme } from '../scenes/rendering';
import { expandToContentHeight, scrollToTop } from './capture';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'docs', 'screenshots');
const README_SCENE_NAMES = [
  'home-linked',
  'complaint-written',
  'verdict-complainant',
  'trial-handover',
];

async function saveScreenshot(page: Page, fileName: string, { fullPage = true } = {}) {
  await fs.mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp(await page.screenshot({ fullPage }))
    .webp({ quality: 70, smartSubsample: true })
    .toFile(path.join(OUTPUT_DIRECTORY, `${fileName}.webp`));
}

for (const { name, arrange } of SCENES) {
  test(name, { tag: '@docs' }, async ({ phone }) => {
    const { page } = phone;
    await phone.device.emulateSafeArea();
    await arrange(phone, DEFAULT_CONTENT);
    await scrollToTop(page);
    await expandToContentHeight(page);

    await saveScreenshot(page, `${name}-light`);
    await switchToDarkScheme(page);
    await saveScreenshot(page, `${name}-dark`);
  });
}

test.describe('README', () => {
  test.use({ deviceScaleFactor: 2 });

  for (const [index, name] of README_SCENE_NAMES.entries()) {
    const { arrange } = SCENES.find((scene) => scene.name === name)!;

    test(name, { tag: '@docs' }, async ({ phone }) => {
      await phone.device.emulateSafeArea();
      await arrange(phone, DEFAULT_CONTENT);
      await scrollToTop(phone.page);

      await saveScreenshot(phone.page, `readme-${index + 1}`, { fullPage: false });
    });
  }
});
