import fs from 'node:fs';
import path from 'node:path';

import { defineConfig } from '@playwright/test';
import which from 'which';

import {
  API_PORT,
  API_URL,
  getDatabaseUrl,
  HOST,
  PREVIEW_PORT,
  PREVIEW_URL,
  REPOSITORY_ROOT,
  SERVER_DIRECTORY,
  TEMPORARY_DIRECTORY,
} from './e2e/environment';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];
const PREVIEW_DIRECTORY = path.join(TEMPORARY_DIRECTORY, 'preview');

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`None of ${CHROMIUM_COMMANDS.join(', ')} is on PATH: set CHROMIUM_PATH`);
  }
  return executablePath;
}

fs.mkdirSync(TEMPORARY_DIRECTORY, { recursive: true });

export default defineConfig({
  testDir: 'e2e/specs',
  outputDir: path.join(REPOSITORY_ROOT, 'test-results', `e2e-${API_PORT}`),
  globalTeardown: path.join(REPOSITORY_ROOT, 'e2e', 'globalTeardown.ts'),
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  retries: 0,
  reporter: 'list',
  timeout: 120_000,
  // Below the app's 15 s request timeout, and above its 10 s polling interval.
  expect: { timeout: 14_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-gpu',
        '--disable-quic',
        '--disable-sync',
        '--no-first-run',
      ],
    },
  },
  webServer: [
    {
      name: 'API',
      command: 'poetry run python -m dev --reset',
      cwd: SERVER_DIRECTORY,
      url: `${API_URL}/readyz`,
      env: {
        HOST,
        PORT: String(API_PORT),
        DATABASE_URL: getDatabaseUrl(),
        JUDGE_BASE_URL: '',
        SAMPLE_JUDGE_DELAY_SECONDS: '0',
      },
      timeout: 120_000,
    },
    {
      name: 'Preview',
      command: [
        `npx expo export --platform web --output-dir "${PREVIEW_DIRECTORY}"`,
        `node ../e2e/servePreview.mjs "${PREVIEW_DIRECTORY}" ${HOST} ${PREVIEW_PORT}`,
      ].join(' && '),
      cwd: path.join(REPOSITORY_ROOT, 'dev'),
      url: PREVIEW_URL,
      env: {
        EXPO_OFFLINE: '1',
        EXPO_PUBLIC_API_URL: API_URL,
        // Metro caches modules with EXPO_PUBLIC_API_URL inlined, so each port has its own cache.
        TMPDIR: TEMPORARY_DIRECTORY,
        TEMP: TEMPORARY_DIRECTORY,
      },
      timeout: 600_000,
    },
  ],
});
