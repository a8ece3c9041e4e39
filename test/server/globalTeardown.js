const { execFileSync } = require('node:child_process');
const { once } = require('node:events');

module.exports = async function stopServer() {
  const { server, spawnOptions } = globalThis.testServer;
  if (server.kill()) await once(server, 'exit');
  execFileSync('poetry', ['run', 'python', '-m', 'dev', '--drop'], spawnOptions);
};
