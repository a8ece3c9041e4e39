// Runs `npm run dev` on a scratch database, checks both servers and the schema, then sends Ctrl-C.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

const API_URL = 'http://localhost:8000/readyz';
const PREVIEW_URL = 'http://localhost:8081/';
const TIMEOUT_MS = 180_000;
const POLLING_INTERVAL_MS = 500;

const isServing = (url) =>
  fetch(url).then(
    (response) => response.ok,
    () => false,
  );

async function waitUntil(description, isMet) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    assert(Date.now() < deadline, `Timed out after ${TIMEOUT_MS} ms waiting for ${description}`);
    await setTimeout(POLLING_INTERVAL_MS);
  }
}

const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
databaseUrl.pathname = '/gavelpaw_dev_check';
const env = { ...process.env, DATABASE_URL: databaseUrl.href };
const runInServer = (...command) =>
  execFileSync('poetry', ['-C', 'server', 'run', ...command], { env, stdio: 'inherit' });

for (const url of [API_URL, PREVIEW_URL]) {
  assert(!(await isServing(url)), `${url} is already in use`);
}

// `detached` gives the command its own process group, which is what Ctrl-C signals.
const devProcess = spawn('npm', ['run', 'dev'], { env, detached: true, stdio: ['ignore', 1, 2] });
const exit = once(devProcess, 'exit');
try {
  await waitUntil(API_URL, () => isServing(API_URL));
  await waitUntil(PREVIEW_URL, () => isServing(PREVIEW_URL));
  const bundlePath = /<script src="([^"]+)"/.exec(await (await fetch(PREVIEW_URL)).text())[1];
  assert(await isServing(new URL(bundlePath, PREVIEW_URL)), `${bundlePath} failed to bundle`);
  runInServer('alembic', 'check');
} finally {
  process.kill(-devProcess.pid, 'SIGINT');
}
await exit;
for (const url of [API_URL, PREVIEW_URL]) {
  await waitUntil(`${url} to stop`, async () => !(await isServing(url)));
}
runInServer('python', '-m', 'dev', '--drop');
console.log('npm run dev served the API and the preview, and stopped on SIGINT');
