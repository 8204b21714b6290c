import { createNickname } from '../tests/support/serverClient';
import { expect, saveScreenshot, test } from './support/fixtures';

for (const language of ['ko', 'en']) {
  test(`a member changes their nickname and deletes the account in ${language}`, async ({
    openApp,
    server,
  }) => {
    const page = await openApp({ account: await server.registerMember(), language });
    const goBack = () => page.locator('[data-testid="header-back"]:visible').click();
    await page.getByTestId('tab-more').click();
    await saveScreenshot(page, `settings-more-${language}`);

    for (const row of [
      'announcements',
      'language',
      'recovery-code',
      'privacy',
      'terms',
      'privacy-policy',
    ]) {
      await page.getByTestId(`more-${row}`).click();
      await saveScreenshot(page, `settings-${row}-${language}`);
      await goBack();
    }

    const nickname = createNickname();
    await page.getByTestId('more-change-nickname').click();
    await page.getByTestId('nickname-input').fill(nickname);
    await page.getByTestId('nickname-submit').click();
    await expect(page.getByTestId('recovery-code')).toBeVisible();
    await saveScreenshot(page, `settings-nickname-${language}`);
    await goBack();
    await expect(page.getByTestId('more-nickname')).toHaveText(nickname);

    await page.getByTestId('more-delete-account').click();
    await saveScreenshot(page, `settings-deletion-${language}`);
    await page.getByTestId('delete-account-submit').click();
    await page.getByTestId('confirm-dialog-confirm').click();
    await page.getByTestId('more-sign-in').scrollIntoViewIfNeeded();
    await expect(page.getByTestId('more-nickname')).toHaveCount(0);
    await saveScreenshot(page, `settings-visitor-${language}`);
  });
}
