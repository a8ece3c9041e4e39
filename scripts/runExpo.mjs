import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import os from 'node:os';
import path from 'node:path';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

export const REPOSITORY_ROOT = path.resolve(import.meta.dirname, '..');
/** A reserved name: the checks write it into their output and never connect to it. */
export const RELEASE_HOST = 'gavelpaw.example';

/** Runs the Expo CLI with a release build's settings. */
export function runExpo(projectDirectory, cliArguments) {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...cliArguments], {
    cwd: projectDirectory,
    env: { ...process.env, CI: '1', EXPO_PUBLIC_API_URL: `https://${RELEASE_HOST}` },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** The directory is removed when the process exits. */
export function createTemporaryDirectory() {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'gavelpaw-'));
  process.on('exit', () => fs.rmSync(directory, { recursive: true }));
  return directory;
}
