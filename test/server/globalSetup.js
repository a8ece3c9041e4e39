const { spawn } = require('node:child_process');
const { randomBytes } = require('node:crypto');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');
const { setTimeout } = require('node:timers/promises');

const HOST = '127.0.0.1';
const STARTUP_TIMEOUT_MS = 120_000;
const POLLING_INTERVAL_MS = 100;

async function findFreePort() {
  const listener = net.createServer().listen(0, HOST);
  await once(listener, 'listening');
  const { port } = listener.address();
  await once(listener.close(), 'close');
  return port;
}

/** A new database name on the PostgreSQL server of DATABASE_URL. */
function createDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql://localhost');
  url.pathname = `/gavelpaw_jest_${randomBytes(4).toString('hex')}`;
  return url.href;
}

async function waitUntilReady(server, apiUrl) {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (server.exitCode === null && Date.now() < deadline) {
    const response = await fetch(`${apiUrl}/readyz`).catch(() => undefined);
    if (response?.ok) return true;
    await setTimeout(POLLING_INTERVAL_MS);
  }
  return false;
}

/** Starts the server's dev entry, which creates and migrates the database. */
module.exports = async function startServer() {
  const port = await findFreePort();
  const apiUrl = `http://${HOST}:${port}`;
  const spawnOptions = {
    cwd: path.resolve(__dirname, '../../server'),
    env: {
      ...process.env,
      HOST,
      PORT: String(port),
      DATABASE_URL: createDatabaseUrl(),
      JUDGE_BASE_URL: undefined,
      SAMPLE_JUDGE_DELAY_SECONDS: '0',
    },
  };

  const server = spawn('poetry', ['run', 'python', '-m', 'dev'], spawnOptions);
  let output = '';
  server.stdout.on('data', (chunk) => (output += chunk));
  server.stderr.on('data', (chunk) => (output += chunk));
  await once(server, 'spawn');

  if (!(await waitUntilReady(server, apiUrl))) {
    server.kill();
    throw new Error(`The dev server did not become ready at ${apiUrl}:\n${output}`);
  }
  process.env.TEST_API_URL = apiUrl;
  globalThis.testServer = { server, spawnOptions };
};
