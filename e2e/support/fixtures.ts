import { createHash } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { createServerClient } from '../../tests/support/serverClient';

export { expect };

const toStoredText = (data) => JSON.stringify({ version: 1, data });

async function getStorageEntries(server, account) {
  if (account === 'newUser') return [];
  const entries = [{ name: 'hasFinishedOnboarding', value: toStoredText(true) }];
  if (account === 'visitor') return entries;

  const { accessToken, recoveryCode, user } =
    typeof account === 'string' ? await server.signIn(account) : account;
  const accountKey = createHash('sha256').update(recoveryCode).digest('hex');
  const session = { accessToken, recoveryCode, accountKey, member: user };
  return [...entries, { name: 'secure:session', value: toStoredText(session) }];
}

export const test = base.extend({
  server: [
    ({}, provide) => provide(createServerClient(`http://127.0.0.1:${process.env.E2E_API_PORT}`)),
    { scope: 'worker' },
  ],

  /**
   * Opens the app in a new browser context and returns its page. `account` is 'newUser', 'visitor',
   * a test login's kind, or the result of `server.registerMember()`.
   */
  openApp: async ({ browser, baseURL, server }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async ({ account = 'member', language = 'en', ...contextOptions } = {}) => {
      const localStorage = await getStorageEntries(server, account);
      const context = await browser.newContext({
        locale: language,
        storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
        ...contextOptions,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error.message));
      await page.goto('/');
      await page.addStyleTag({ content: '[data-testid="test-login-handle"] { display: none }' });
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

/** Saves `test-results/screenshots/<name>.png` once nothing is loading or moving. */
export async function saveScreenshot(page, name) {
  await expect(page.locator('[role="progressbar"]:not([aria-valuenow]):visible')).toHaveCount(0);
  await page.waitForTimeout(400);
  await page.screenshot({ path: `test-results/screenshots/${name}.png` });
}
