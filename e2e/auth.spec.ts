import { toKoreaTime } from '../src/lib/korea-time';
import { createNickname } from '../tests/support/serverClient';
import { expect, saveScreenshot, test } from './support/fixtures';

for (const language of ['ko', 'en']) {
  test(`a new user signs up in ${language}`, async ({ openApp }) => {
    const page = await openApp({ account: 'newUser', language });

    await page.getByTestId('age-gate-birth-year').fill('1985');
    await saveScreenshot(page, `auth-1-age-${language}`);
    await page.getByTestId('age-gate-next').click();
    await page.getByTestId('terms-accept').click();
    await saveScreenshot(page, `auth-2-terms-${language}`);
    await page.getByTestId('terms-next').click();
    await page.getByTestId('nickname-input').fill(createNickname());
    await saveScreenshot(page, `auth-3-nickname-${language}`);
    await page.getByTestId('nickname-submit').click();
    await page.getByTestId('recovery-code-saved').click();
    await saveScreenshot(page, `auth-4-recovery-code-${language}`);
    await page.getByTestId('recovery-code-start').click();

    await expect(page.getByTestId('tab-community')).toBeVisible();
  });
}

test('the birthday question scrolls into view on a small screen', async ({ openApp }) => {
  const page = await openApp({ account: 'newUser', viewport: { width: 320, height: 480 } });
  const birthYear = toKoreaTime(Date.now()).getFullYear() - 14;

  await page.getByTestId('age-gate-birth-year').fill(String(birthYear));

  await expect(page.getByRole('radio', { name: 'Not yet' })).toBeInViewport({ ratio: 1 });
});
