const { execFileSync } = require('node:child_process');

const PRINT_FREE_PORT = `
  const server = require('node:net').createServer().listen(0, '127.0.0.1', () => {
    process.stdout.write(String(server.address().port));
    server.close();
  });`;

/** Uses a child process in order to be synchronous, which the Playwright configuration must be. */
function findFreePort() {
  return execFileSync(process.execPath, ['-e', PRINT_FREE_PORT], { encoding: 'utf8' });
}

module.exports = { findFreePort };
