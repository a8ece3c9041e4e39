// Exports the iOS and Android bundles, and checks their modules and their size.
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { createTemporaryDirectory, REPOSITORY_ROOT, runExpo } from './runExpo.mjs';

const PLATFORMS = ['ios', 'android'];
const MAX_BYTECODE_MEGABYTES = 5.5;
const DEV_OR_TEST_SOURCE_PATTERN = /^\/(dev|test|e2e)\/|^\/src\/.*\/__tests__\//;

const outputDirectory = createTemporaryDirectory();
const readJson = (name) => JSON.parse(fs.readFileSync(path.join(outputDirectory, name), 'utf8'));

runExpo(REPOSITORY_ROOT, [
  'export',
  ...PLATFORMS.flatMap((platform) => ['--platform', platform]),
  '--source-maps',
  '--output-dir',
  outputDirectory,
]);

for (const platform of PLATFORMS) {
  const bundleName = readJson('metadata.json').fileMetadata[platform].bundle;
  const { sources } = readJson(`${bundleName}.map`);
  const megabytes = fs.statSync(path.join(outputDirectory, bundleName)).size / 1e6;
  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode, ${sources.length} modules`,
  );

  assert(sources.includes('/index.ts'), 'Source paths must be relative to the repository root');
  assert.deepEqual(
    sources.filter((source) => DEV_OR_TEST_SOURCE_PATTERN.test(source)),
    [],
    `The ${platform} bundle contains dev or test modules`,
  );
  assert(
    megabytes <= MAX_BYTECODE_MEGABYTES,
    `The ${platform} bundle exceeds MAX_BYTECODE_MEGABYTES=${MAX_BYTECODE_MEGABYTES}`,
  );
}
