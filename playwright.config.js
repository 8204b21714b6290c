const { execFileSync } = require('node:child_process');

const { defineConfig } = require('@playwright/test');

const { findFreePort } = require('./tests/support/findFreePort');
const { createTestDatabaseUrl } = require('./tests/support/serverClient');

// Worker processes load this file again and inherit the ports that the main process chose.
process.env.E2E_API_PORT ??= findFreePort();
process.env.E2E_EXPO_PORT ??= findFreePort();

const baseURL = `http://localhost:${process.env.E2E_EXPO_PORT}`;

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 180_000,
  expect: { timeout: 15_000 },
  // A login revokes the earlier sessions of a test login, so tests cannot run in parallel.
  workers: 1,
  // The layout sweep runs first, before the other tests add content with random names.
  projects: [
    { name: 'layout', testMatch: 'layout/*.spec.ts' },
    { name: 'flows', testIgnore: 'layout/**' },
  ],
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 360, height: 740 },
    deviceScaleFactor: 2,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: 'node dev/start.mjs --temporary',
    url: baseURL,
    timeout: 180_000,
    gracefulShutdown: { signal: 'SIGTERM', timeout: 20_000 },
    env: {
      API_HOST: '127.0.0.1',
      API_PORT: process.env.E2E_API_PORT,
      EXPO_PORT: process.env.E2E_EXPO_PORT,
      EXPO_PUBLIC_API_URL: `http://127.0.0.1:${process.env.E2E_API_PORT}`,
      DATABASE_URL: createTestDatabaseUrl(),
      RATELIMIT_ENABLED: 'false',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
  },
});
