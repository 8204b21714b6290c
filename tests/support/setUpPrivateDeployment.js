import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { createServerClient } from './serverClient';
import { PYTHON_PATH, SERVER_DIRECTORY } from './setUpTestServer';

const CELERY_BODY_PATTERN = /(?<=\\"body\\": \\")[\w+/=]+/g;

function readFirstLine(childProcess) {
  return new Promise((resolve, reject) => {
    createInterface(childProcess.stdout).once('line', resolve);
    childProcess.on('error', reject);
    childProcess.on('exit', () => reject(new Error(`${childProcess.spawnargs.join(' ')} exited.`)));
  });
}

function decodeCeleryBodies(text) {
  return text.replace(CELERY_BODY_PATTERN, (body) => Buffer.from(body, 'base64').toString());
}

/** Runs the production entry on a PostgreSQL and a Redis of its own for the tests of one file. */
export function setUpPrivateDeployment() {
  let deploymentProcess;
  let description;
  let redisCommands = '';

  async function runDatabaseClient(command, ...flags) {
    const commandArguments = [...flags, description.environment.DATABASE_URL];
    return (await promisify(execFile)(command, commandArguments)).stdout;
  }

  const deployment = {
    runSql: (sql) => runDatabaseClient('psql', '--command', sql),
    dumpDatabase: () => runDatabaseClient('pg_dump'),
    /** Returns every command that Redis has received, which includes expired and consumed data. */
    getRedisCommands: () => decodeCeleryBodies(redisCommands),
    readLogs: () =>
      Object.values(description.logPaths)
        .map((logPath) => readFileSync(logPath, 'utf8'))
        .join('\n'),
  };

  beforeAll(async () => {
    deploymentProcess = spawn(PYTHON_PATH, ['-m', 'tests.support.private_deployment'], {
      cwd: SERVER_DIRECTORY,
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    description = JSON.parse(await readFirstLine(deploymentProcess));
    Object.assign(deployment, createServerClient(description.apiUrl));

    // redis-cli exits when its server does.
    const monitor = spawn('redis-cli', ['-u', description.environment.REDIS_URL, 'monitor']);
    monitor.stdout.on('data', (chunk) => (redisCommands += chunk));
    await readFirstLine(monitor);
  });

  afterAll(async () => {
    deploymentProcess.stdin.end();
    if (deploymentProcess.exitCode === null) await once(deploymentProcess, 'exit');
  });

  return deployment;
}
