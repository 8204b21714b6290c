import { expect, saveScreenshot, test } from './support/fixtures';

const SITE_NAME = '샘플 가온물류 동탄1센터';

for (const language of ['ko', 'en']) {
  test(`a visitor finds a site without tapping the search field in ${language}`, async ({
    openApp,
  }) => {
    const page = await openApp({ account: 'visitor', language });

    await page.getByTestId('community-search').click();
    await expect(page.getByTestId('search-input')).toBeFocused();
    await saveScreenshot(page, `sites-1-search-${language}`);
    await page.keyboard.type('동탄');
    await expect(page.getByTestId('site-card')).toHaveCount(2);
    await saveScreenshot(page, `sites-2-results-${language}`);
    await page.getByTestId('site-card').filter({ hasText: SITE_NAME }).click();

    await expect(page.getByTestId('site-rating')).toContainText('4.2');
    await expect(page.getByTestId('site-median-pay')).toContainText('120,000');
    await saveScreenshot(page, `sites-3-page-${language}`);
    await page
      .getByTestId('site-boards')
      .evaluate((element) => element.scrollIntoView({ block: 'center' }));
    await saveScreenshot(page, `sites-4-reviews-${language}`);
  });
}
