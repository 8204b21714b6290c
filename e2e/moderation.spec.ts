import { en } from '../src/lib/i18n/translations/en';
import { ko } from '../src/lib/i18n/translations/ko';
import { expect, saveScreenshot, test } from './support/fixtures';

for (const [language, { common, moderation }] of Object.entries({ ko, en })) {
  const clickButton = (page, name) => page.getByRole('button', { name }).first().click();

  test(`a member reports a post and blocks its author in ${language}`, async ({
    openApp,
    server,
  }) => {
    const page = await openApp({ account: await server.registerMember(), language });
    await page.getByTestId('post-card').first().click();
    await page.getByTestId('post-actions').click();
    await saveScreenshot(page, `moderation-1-menu-${language}`);
    await page.getByTestId('content-actions-report').click();
    await page.getByRole('radio', { name: moderation.reasons.abuse }).click();
    await saveScreenshot(page, `moderation-2-report-${language}`);
    await page.getByTestId('report-submit').click();
    await expect(page.getByText(moderation.report.sent)).toBeVisible();

    await page.getByTestId('post-actions').click();
    await page.getByTestId('content-actions-block').click();
    await page.getByTestId('confirm-dialog-confirm').click();
    await page.getByTestId('tab-more').click();
    await page.getByTestId('more-blocked-users').click();

    await expect(page.getByRole('button', { name: moderation.blockedUsers.unblock })).toBeVisible();
    await saveScreenshot(page, `moderation-3-blocked-${language}`);
  });

  test(`a moderator opens the queue, suspensions and audit log in ${language}`, async ({
    openApp,
  }) => {
    const page = await openApp({ account: 'moderator', language });
    await page.getByTestId('tab-more').click();
    await page.getByTestId('more-operator').click();
    await saveScreenshot(page, `moderation-4-operator-${language}`);

    await clickButton(page, moderation.queue.title);
    await expect(page.getByText('추천인 코드 넣으면 3만 원 줘요')).toBeVisible();
    await saveScreenshot(page, `moderation-5-queue-${language}`);
    await clickButton(page, moderation.hide.action);
    await page.getByRole('radio', { name: moderation.reasons.takedown }).click();
    await saveScreenshot(page, `moderation-6-hide-${language}`);
    await clickButton(page, common.close);
    await clickButton(page, moderation.suspend.action);
    await saveScreenshot(page, `moderation-7-suspend-${language}`);
    await clickButton(page, common.close);
    await page.getByText(moderation.hide.changeReason).first().scrollIntoViewIfNeeded();
    await saveScreenshot(page, `moderation-8-takedown-${language}`);

    await clickButton(page, common.back);
    await clickButton(page, moderation.suspensions.title);
    await expect(page.getByText(moderation.durations.indefinite)).toBeVisible();
    await saveScreenshot(page, `moderation-9-suspensions-${language}`);

    await clickButton(page, common.back);
    await clickButton(page, moderation.operator.auditLog);
    await expect(page.getByText(moderation.audit.actions.suspend_member).first()).toBeVisible();
    await saveScreenshot(page, `moderation-10-audit-${language}`);
  });
}
