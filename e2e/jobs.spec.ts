import { jobs as en } from '../src/lib/i18n/translations/en/jobs';
import { jobs as ko } from '../src/lib/i18n/translations/ko/jobs';
import { expect, saveScreenshot, test } from './support/fixtures';

for (const [language, labels] of Object.entries({ ko, en })) {
  test(`a visitor filters by region and opens a job in ${language}`, async ({ openApp }) => {
    const page = await openApp({ account: 'visitor', language });

    await page.getByTestId('tab-jobs').click();
    await expect(page.getByTestId('job-card').first()).toBeVisible();
    await saveScreenshot(page, `jobs-1-list-${language}`);
    await page.getByTestId('jobs-region').click();
    await page.getByLabel(labels.regions.province, { exact: true }).selectOption('41000');
    await page.getByLabel(labels.regions.city, { exact: true }).selectOption('41500');
    await saveScreenshot(page, `jobs-2-region-${language}`);
    await page.getByRole('button', { name: labels.filters.showJobs }).click();
    await expect(page.getByTestId('job-card').first()).toContainText(/경기 이천시|Icheon-si/);
    await page.getByTestId('job-card').first().click();

    await expect(page.getByTestId('job-open-source')).toBeInViewport();
    await saveScreenshot(page, `jobs-3-detail-${language}`);
  });

  test(`a keyword without matches offers a way back in ${language}`, async ({ openApp }) => {
    const page = await openApp({ account: 'visitor', language });
    await page.getByTestId('tab-jobs').click();

    await page.getByTestId('jobs-keyword').fill('우주비행사');

    await expect(page.getByRole('button', { name: labels.filters.clear })).toBeInViewport();
    await saveScreenshot(page, `jobs-4-empty-${language}`);
  });

  test(`near me works on a 320 pt screen in ${language}`, async ({ openApp }) => {
    const viewport = { width: 320, height: 568 };
    const page = await openApp({ account: 'visitor', language, viewport });
    await page.getByTestId('tab-jobs').click();

    await page.getByTestId('jobs-near-me').click();
    await saveScreenshot(page, `jobs-5-permission-${language}`);
    await page.getByRole('button', { name: labels.location.allow }).click();

    await expect(page.getByTestId('job-card').first()).toContainText('km');
    await saveScreenshot(page, `jobs-6-near-me-${language}`);
  });

  test(`More leads to the data credits in ${language}`, async ({ openApp }) => {
    const page = await openApp({ account: 'visitor', language });

    await page.getByTestId('tab-more').click();
    await page.getByTestId('more-data-credits').click();

    await expect(page.getByText(labels.credits.regionsNotice)).toBeInViewport();
    await saveScreenshot(page, `jobs-7-credits-${language}`);
  });

  test(`the operator sees the last run of each source in ${language}`, async ({ openApp }) => {
    const page = await openApp({ account: 'moderator', language });

    await page.getByTestId('tab-more').click();
    await page.getByTestId('more-operator').click();
    await page.getByRole('button', { name: labels.sources.title }).click();

    await expect(page.getByText(labels.sources.statuses.succeeded)).toHaveCount(3);
    await saveScreenshot(page, `jobs-8-sources-${language}`);
  });
}
