import { createHash } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { groupByMonth } from '../../src/modules/work-log/services/workEntry';
import { createServerClient } from '../../tests/support/serverClient';

export { expect };

const toStoredText = (data) => JSON.stringify({ version: 1, data });

// `keep-all` is the browser's equivalent of AppText's `lineBreakStrategyIOS`.
const PAGE_STYLE = `
  body { word-break: keep-all }
  [data-testid="test-login-handle"] { display: none }
`;

function getWorkLogStorageEntries(workEntries) {
  return [...groupByMonth(workEntries)].map(([month, entries]) => ({
    name: `work-log:${month}`,
    value: toStoredText(entries),
  }));
}

async function getAccountStorageEntries(server, account) {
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
    // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructuring pattern
    ({}, provide) => provide(createServerClient(`http://127.0.0.1:${process.env.E2E_API_PORT}`)),
    { scope: 'worker' },
  ],

  /**
   * Opens the app in a new browser context and returns its page. `account` is 'newUser', 'visitor',
   * a test login's kind, or the result of `server.registerMember()`. `workEntries` are stored first.
   */
  openApp: async ({ browser, baseURL, server }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(
      async ({ account = 'member', language = 'en', workEntries = [], ...contextOptions } = {}) => {
        const localStorage = [
          ...(await getAccountStorageEntries(server, account)),
          ...getWorkLogStorageEntries(workEntries),
        ];
        const context = await browser.newContext({
          locale: language,
          storageState: { cookies: [], origins: [{ origin: baseURL, localStorage }] },
          ...contextOptions,
        });
        contexts.push(context);
        const page = await context.newPage();
        page.on('pageerror', (error) => pageErrors.push(error.message));
        await page.goto('/');
        await page.addStyleTag({ content: PAGE_STYLE });
        return page;
      },
    );

    await Promise.all(contexts.map((context) => context.close()));
    expect(pageErrors).toEqual([]);
  },
});

export async function waitUntilLoaded(page) {
  const spinners = page.locator('[role="progressbar"]:not([aria-hidden="true"] *):visible');
  await expect(spinners).toHaveCount(0);
}

/** Saves `test-results/screenshots/<name>.png` once nothing is loading or moving. */
export async function saveScreenshot(page, name) {
  await waitUntilLoaded(page);
  await page.waitForTimeout(400);
  await page.screenshot({ path: `test-results/screenshots/${name}.png` });
}
