import { en } from '../src/lib/i18n/translations/en';
import { ko } from '../src/lib/i18n/translations/ko';
import { waitForImminentRollover } from '../tests/support/rollover';
import { expect, saveScreenshot, test } from './support/fixtures';

test.beforeEach(waitForImminentRollover);

const SITE = '여주 가남 물류센터 심야 상하차';
const GYEONGGI = '41000';

const clickButton = (page, name) => page.getByRole('button', { name }).last().click();

async function turnOnAlerts(page, { common, notifications }, language) {
  await page.getByTestId('tab-more').click();
  await page.getByTestId('more-notification-settings').click();
  await saveScreenshot(page, `notifications-1-defaults-${language}`);
  await page.getByRole('switch', { name: notifications.types.incentive }).click();
  await saveScreenshot(page, `notifications-2-permission-${language}`);
  await clickButton(page, notifications.permission.allow);

  await clickButton(page, notifications.settings.minAmount);
  await page.getByRole('radio', { name: '30,000' }).click();
  await saveScreenshot(page, `notifications-3-amount-${language}`);
  await clickButton(page, common.save);
  await clickButton(page, notifications.settings.addRegion);
  await page.getByRole('combobox').first().selectOption(GYEONGGI);
  await clickButton(page, common.save);
  await saveScreenshot(page, `notifications-4-settings-${language}`);
}

async function publishNotice(page, { common, notifications }, language) {
  await page.getByTestId('tab-more').click();
  await page.getByTestId('more-operator').click();
  await clickButton(page, /incentive|인센티브/i);
  await clickButton(page, notifications.publish.title);
  await page.getByRole('textbox', { name: notifications.publish.site }).fill(SITE);
  await page.getByRole('radio', { name: common.industries.logistics }).click();
  await page.getByRole('combobox').first().selectOption(GYEONGGI);
  await page.getByRole('textbox', { name: notifications.amount }).fill('50000');
  await saveScreenshot(page, `notifications-5-form-${language}`);
  await clickButton(page, notifications.publish.review);
  await expect(page.getByTestId('confirm-dialog-confirm')).toBeVisible();
  await page.screenshot({
    path: `test-results/screenshots/notifications-6-reach-${language}.png`,
    animations: 'disabled',
  });
  await page.getByTestId('confirm-dialog-confirm').click();
}

for (const [language, texts] of Object.entries({ ko, en })) {
  test(`a published notice appears as a banner that opens it in ${language}`, async ({
    openApp,
    server,
  }) => {
    const memberPage = await openApp({ account: await server.registerMember(), language });
    const operatorPage = await openApp({ account: 'moderator', language });
    await turnOnAlerts(memberPage, texts, language);

    await publishNotice(operatorPage, texts, language);

    const banner = memberPage.getByTestId('notification-banner');
    await expect(banner).toContainText(SITE);
    await saveScreenshot(memberPage, `notifications-7-banner-${language}`);
    await banner.click();
    await expect(memberPage.getByText(texts.notifications.incentives.linkedNotice)).toBeVisible();
    await saveScreenshot(memberPage, `notifications-8-notices-${language}`);
    await saveScreenshot(operatorPage, `notifications-9-history-${language}`);
  });

  test(`the inbox lists the seeded notifications in ${language}`, async ({ openApp }) => {
    const page = await openApp({ language });

    await page.getByTestId('tab-more').click();
    await page.getByTestId('more-inbox').click();

    await expect(page.getByText('이천 마장 물류센터 야간조')).toBeVisible();
    await saveScreenshot(page, `notifications-inbox-${language}`);
  });
}
