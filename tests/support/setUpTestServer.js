import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import { findFreePort } from './findFreePort';
import { createServerClient, createTestDatabaseUrl } from './serverClient';

export const SERVER_DIRECTORY = path.resolve(__dirname, '../../server');
export const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

function waitUntilReady(serverProcess) {
  let output = '';
  return new Promise((resolve, reject) => {
    for (const stream of [serverProcess.stdout, serverProcess.stderr]) {
      stream.on('data', (chunk) => {
        output += chunk;
        if (output.includes('API ready')) resolve();
      });
    }
    serverProcess.on('error', reject);
    serverProcess.on('exit', () => reject(new Error(`The test server exited:\n${output}`)));
  });
}

/** Runs gunicorn and Celery on a new database for the tests of one file. */
export function setUpTestServer({ isSeeded = false } = {}) {
  const env = {
    ...process.env,
    API_HOST: '127.0.0.1',
    API_PORT: findFreePort(),
    DATABASE_URL: createTestDatabaseUrl(),
    PYTHONUNBUFFERED: '1',
    RATELIMIT_ENABLED: 'false',
  };
  const options = { cwd: SERVER_DIRECTORY, env };
  let serverProcess;

  beforeAll(() => {
    const flags = isSeeded ? ['--temporary'] : ['--temporary', '--no-seed'];
    serverProcess = spawn(PYTHON_PATH, ['-m', 'dev', 'serve', ...flags], options);
    return waitUntilReady(serverProcess);
  });

  afterAll(async () => {
    if (serverProcess.kill('SIGTERM')) await once(serverProcess, 'exit');
  });

  return {
    ...createServerClient(`http://127.0.0.1:${env.API_PORT}`),
    /** Runs Python with this server's settings and resolves to its standard output. */
    runPython: async (...pythonArguments) =>
      (await promisify(execFile)(PYTHON_PATH, pythonArguments, options)).stdout,
  };
}
