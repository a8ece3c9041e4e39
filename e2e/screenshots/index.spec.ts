import fs from 'node:fs/promises';
import path from 'node:path';

import { test } from '@playwright/test';

import { REPOSITORY_ROOT } from '../environment';
import { getSceneName, SCENE_GROUPS } from '../scenes';
import type { Scene, SceneGroup } from '../scenes/types';

const DOCUMENT_PATH = path.join(REPOSITORY_ROOT, 'docs', 'screens.md');
const MARKER = '<!-- `npm run screenshots` writes everything below. -->';
const SCENES_PER_ROW = 2;

function formatCell(group: SceneGroup, scene: Scene): string {
  const images = ['light', 'dark'].map((scheme) => {
    const source = `screenshots/${getSceneName(group, scene)}-${scheme}.webp`;
    return `<img src="${source}" alt="${scene.description}, ${scheme}" width="180" align="top">`;
  });
  return `<td valign="top">${scene.description}<br>${images.join(' ')}</td>`;
}

function formatGroup(group: SceneGroup): string {
  const cells = group.scenes.map((scene) => formatCell(group, scene));
  const rows = [];
  while (cells.length > 0) rows.push(`<tr>\n${cells.splice(0, SCENES_PER_ROW).join('\n')}\n</tr>`);
  return `## ${group.title}\n\n<table>\n${rows.join('\n')}\n</table>`;
}

test('docs/screens.md', { tag: '@docs' }, async () => {
  const [introduction] = (await fs.readFile(DOCUMENT_PATH, 'utf8')).split(MARKER);
  const sections = SCENE_GROUPS.map(formatGroup).join('\n\n');
  await fs.writeFile(DOCUMENT_PATH, `${introduction}${MARKER}\n\n${sections}\n`);
});
