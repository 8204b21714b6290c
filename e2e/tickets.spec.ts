import { en } from '../src/lib/i18n/translations/en';
import { ko } from '../src/lib/i18n/translations/ko';
import { waitForImminentRollover } from '../tests/support/rollover';
import { expect, saveScreenshot, test } from './support/fixtures';

test.beforeEach(waitForImminentRollover);

for (const [language, { tickets }] of Object.entries({ ko, en })) {
  test(`a new member checks in and reads the rules in ${language}`, async ({ openApp, server }) => {
    const page = await openApp({ account: await server.registerMember(), language });

    await page.getByTestId('tab-tickets').click();
    await expect(page.getByTestId('tickets-count')).toContainText('0');
    await saveScreenshot(page, `tickets-1-tab-${language}`);
    await page.getByTestId('tickets-checkin').click();

    await expect(page.getByTestId('tickets-count')).toContainText('1');
    await expect(page.getByTestId('tickets-checkin')).toBeDisabled();
    await page.getByTestId('tickets-rules').click();
    await saveScreenshot(page, `tickets-2-rules-${language}`);
  });

  test(`a winner opens a voucher and checks the draw in ${language}`, async ({
    openApp,
    server,
  }) => {
    const { http } = await server.signIn('member');
    const [prize] = (await http.get('/prizes')).data.items;
    const { voucherCode } = (await http.put(`/prizes/${prize.id}/claim`)).data;
    const page = await openApp({ language });

    await page.getByTestId('tab-tickets').click();
    await expect(page.getByText(voucherCode)).toBeVisible();
    await saveScreenshot(page, `tickets-3-prize-${language}`);
    await page.getByTestId(`draw-card-${prize.weekId}`).click();
    await page.getByTestId('draw-formula-result').scrollIntoViewIfNeeded();
    await saveScreenshot(page, `tickets-4-formula-${language}`);
    await page.getByTestId('draw-open-entries').scrollIntoViewIfNeeded();
    await saveScreenshot(page, `tickets-5-hash-${language}`);
    await page.getByTestId('draw-open-entries').click();

    await expect(page.getByTestId('draw-entry-0')).toBeVisible();
    await saveScreenshot(page, `tickets-6-entries-${language}`);
  });

  test(`the operator adds a voucher code in ${language}`, async ({ openApp }) => {
    const page = await openApp({ account: 'moderator', language });
    await page.getByTestId('tab-more').click();
    await page.getByTestId('more-operator').click();
    await page.getByRole('button', { name: tickets.manage.title }).click();
    await expect(page.getByTestId('manage-edit-prize')).toBeVisible();
    await saveScreenshot(page, `tickets-7-manage-${language}`);

    await page.getByTestId('manage-add-vouchers').click();
    await page.getByRole('textbox').fill(`CODE-${language}-0001`);
    await saveScreenshot(page, `tickets-8-vouchers-${language}`);
    await page.getByTestId('operator-form-submit').click();

    await expect(page.getByText(tickets.stock.added.one)).toBeVisible();
  });
}
