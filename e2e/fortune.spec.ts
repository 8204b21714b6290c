import { fortune as en } from '../src/lib/i18n/translations/en/fortune';
import { fortune as ko } from '../src/lib/i18n/translations/ko/fortune';
import { expect, saveScreenshot, test } from './support/fixtures';

for (const [language, text] of Object.entries({ ko, en })) {
  test(`a member reads their fortune in ${language}`, async ({ openApp }) => {
    const page = await openApp({ language });
    const clickRadio = (name) => page.getByRole('radio', { name, exact: true }).click();
    await page.getByTestId('tab-more').click();
    await page.getByTestId('more-fortune').click();
    await page.getByRole('checkbox', { name: text.consent.checkbox }).click();
    await saveScreenshot(page, `fortune-1-consent-${language}`);

    await page.getByRole('button', { name: text.consent.accept }).click();
    await clickRadio(text.form.calendars.lunar);
    await page.getByRole('textbox', { name: text.form.birthDate }).fill('19881218');
    await page.getByRole('textbox', { name: text.form.birthTime }).fill('1430');
    await clickRadio(text.form.genders.male);
    await saveScreenshot(page, `fortune-2-form-${language}`);

    await page.getByRole('button', { name: text.form.submit }).click();
    await saveScreenshot(page, `fortune-3-chart-${language}`);

    await page.getByTestId('fortune-luck').evaluate((card) => card.scrollIntoView(false));
    await expect(page.getByText(text.luck.now, { exact: true })).toBeInViewport();
    await saveScreenshot(page, `fortune-4-luck-${language}`);

    await clickRadio(text.tabs.today);
    await saveScreenshot(page, `fortune-5-today-${language}`);
    await clickRadio(text.tabs.reading);
    await saveScreenshot(page, `fortune-6-reading-${language}`);

    await page.getByRole('button', { name: text.convention.title }).click();
    await expect(page.getByText(text.convention.dayBoundary.title)).toBeVisible();
    await saveScreenshot(page, `fortune-7-convention-${language}`);

    await page.keyboard.press('Escape');
    await page.setViewportSize({ width: 320, height: 740 });
    await clickRadio(text.tabs.chart);
    await page.getByTestId('fortune-elements').evaluate((card) => card.scrollIntoView(false));
    await saveScreenshot(page, `fortune-8-narrow-${language}`);
  });
}
