import { en } from '../src/lib/i18n/translations/en';
import { ko } from '../src/lib/i18n/translations/ko';
import { expect, saveScreenshot, test } from './support/fixtures';

for (const [language, { essentials }] of Object.entries({ ko, en })) {
  test(`a member sees the commission notice and product images in ${language}`, async ({
    openApp,
  }) => {
    const page = await openApp({ language });
    await page.getByTestId('tab-more').click();
    await page.getByTestId('more-essentials').click();
    await expect(page.getByText(essentials.commission.message)).toBeInViewport({ ratio: 1 });
    await saveScreenshot(page, `essentials-1-categories-${language}`);

    await page.getByTestId('essentials-category-shoes').click();

    const image = page.locator('img[src*="/essentials/images/"]').first();
    await expect(image).toHaveJSProperty('naturalWidth', 400);
    await saveScreenshot(page, `essentials-2-items-${language}`);
  });

  test(`a moderator opens an item for editing in ${language}`, async ({ openApp }) => {
    const page = await openApp({ account: 'moderator', language });
    await page.getByTestId('tab-more').click();
    await page.getByTestId('more-operator').click();
    await page.getByRole('button', { name: essentials.manage.title }).click();
    await page.getByRole('radio', { name: essentials.categories.gloves }).click();
    await saveScreenshot(page, `essentials-3-manage-${language}`);

    await page
      .getByLabel(essentials.manage.edit.replace('%{name}', '반코팅 목장갑 10켤레'))
      .click();

    await expect(page.getByLabel(essentials.form.link)).toHaveValue('https://example.com/gloves/1');
    await saveScreenshot(page, `essentials-4-form-${language}`);
  });
}
