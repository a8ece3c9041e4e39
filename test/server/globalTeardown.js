const { execFileSync } = require('node:child_process');
const { once } = require('node:events');

const DROP_DATABASE_PROGRAM = `
import asyncio, os
from dev.database import drop_database
asyncio.run(drop_database(os.environ["DATABASE_URL"]))
`;

module.exports = async function stopServer() {
  const { server, spawnOptions } = globalThis.testServer;
  if (server.kill()) await once(server, 'exit');
  execFileSync('poetry', ['run', 'python', '-c', DROP_DATABASE_PROGRAM], spawnOptions);
};
