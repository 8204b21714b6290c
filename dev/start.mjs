// Starts the development server and then Expo. With --fake, starts only Expo, on the fake API.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';

const isFakeApi = process.argv.includes('--fake');
const apiPort = process.env.API_PORT ?? '8000';
const expoPort = process.env.EXPO_PORT ?? '8081';
const children = [];

function stopChildren() {
  children.forEach((child) => child.kill('SIGTERM'));
}

/** Starts a process whose exit stops the others. */
function startChild(command, commandArguments, options) {
  const child = spawn(command, commandArguments, options);
  children.push(child);
  child.on('error', (error) => {
    console.error(`Cannot run ${command}: ${error.message}. See the prerequisites in README.md.`);
    process.exit(1);
  });
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 0;
    stopChildren();
  });
  return child;
}

/** Resolves to true when the API is ready, and to false if the server exits first. */
function startServer() {
  const server = startChild(
    'poetry',
    ['-C', 'server', 'run', 'python', '-m', 'dev', 'serve', ...process.argv.slice(2)],
    {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: { ...process.env, API_PORT: apiPort, PYTHONUNBUFFERED: '1' },
    },
  );
  return new Promise((resolve) => {
    createInterface({ input: server.stdout }).on('line', (line) => {
      console.log(line);
      if (line.startsWith('API ready')) resolve(true);
    });
    void once(server, 'exit').then(() => resolve(false));
  });
}

function startExpo() {
  const expoCli = createRequire(import.meta.url).resolve('expo/bin/cli');
  startChild(process.execPath, [expoCli, 'start', 'dev', '--dev-client', '--port', expoPort], {
    stdio: 'inherit',
    env: { ...process.env, EXPO_PUBLIC_API_PORT: apiPort, EXPO_PUBLIC_FAKE_API: String(isFakeApi) },
  });
  console.log(`Browser preview at http://localhost:${expoPort}`);
}

['SIGINT', 'SIGTERM', 'SIGHUP'].forEach((signal) => process.on(signal, stopChildren));

if (isFakeApi || (await startServer())) startExpo();
