import { en } from '../src/lib/i18n/translations/en';
import { ko } from '../src/lib/i18n/translations/ko';
import { expect, saveScreenshot, test } from './support/fixtures';

const clickButton = (container, name) => container.getByRole('button', { name }).first().click();
const confirmDialog = (page) => page.getByTestId('confirm-dialog-confirm').click();

async function openOperatorScreen(openApp, language, title) {
  const page = await openApp({ account: 'moderator', language });
  await page.getByTestId('tab-more').click();
  await page.getByTestId('more-operator').click();
  await clickButton(page, title);
  return page;
}

for (const [language, translations] of Object.entries({ ko, en })) {
  const { common, essentials, moderation, settings } = translations;

  test(`the operator handles a takedown and a suspension in ${language}`, async ({
    openApp,
    server,
  }) => {
    const [author, reporter] = [await server.registerMember(), await server.registerMember()];
    const { data: post } = await author.http.post('/posts', {
      board: 'review',
      title: '일당을 떼먹는 곳',
      body: '열흘 치 일당을 두 달째 못 받고 있어요.',
      siteName: '예시건설 오산현장',
      industry: 'construction',
      rating: 1,
    });
    await reporter.http.post('/reports', {
      targetType: 'post',
      targetId: post.id,
      reason: 'other',
    });
    const getPostStatus = async () =>
      (await server.http.get(`/posts/${post.id}`, { validateStatus: null })).status;
    const getAuthorStatus = async () => (await author.http.get('/me')).data.status;
    const page = await openOperatorScreen(openApp, language, moderation.queue.title);
    const card = page.getByTestId(`case-${post.id}`);
    await expect(async () => {
      await page
        .getByTestId(/^case-/)
        .last()
        .hover();
      await page.mouse.wheel(0, 2000);
      await expect(card).toBeInViewport({ timeout: 1000 });
    }).toPass();

    await clickButton(card, moderation.hide.action);
    await page.getByRole('radio', { name: moderation.reasons.takedown }).click();
    await page.getByTestId('hide-submit').click();
    await expect.poll(getPostStatus).toBe(403);

    await clickButton(card, moderation.suspend.action);
    await page.getByRole('radio', { name: moderation.durations.sevenDays }).click();
    await page.getByTestId('suspend-submit').click();
    await expect(card.getByText(moderation.queue.authorSuspended)).toBeVisible();
    await saveScreenshot(page, `operator-1-takedown-${language}`);

    await clickButton(card, moderation.restore.action);
    await confirmDialog(page);
    await expect.poll(getPostStatus).toBe(200);

    await clickButton(page, common.back);
    await clickButton(page, moderation.suspensions.title);
    await clickButton(page, author.user.nickname);
    await confirmDialog(page);
    await expect.poll(getAuthorStatus).toBe('active');
    await author.http.delete('/me?deletePosts=true');
  });

  test(`the operator publishes and deletes an announcement in ${language}`, async ({ openApp }) => {
    const { announcements, announcementForm } = settings;
    const page = await openOperatorScreen(openApp, language, moderation.operator.announcementsHint);
    await clickButton(page, announcementForm.title);
    await page.getByRole('textbox', { name: announcementForm.titleLabel }).fill('약관 변경 안내');
    await page
      .getByRole('textbox', { name: announcementForm.bodyLabel })
      .fill('3월 1일부터 이용약관이 바뀌어요.');
    await saveScreenshot(page, `operator-2-announcement-form-${language}`);
    await clickButton(page, announcementForm.submit);
    await expect(page.getByRole('heading', { name: '약관 변경 안내' })).toBeVisible();
    await saveScreenshot(page, `operator-3-announcements-${language}`);

    const visitorPage = await openApp({ account: 'visitor', language });
    await visitorPage.getByTestId('tab-more').click();
    await expect(visitorPage.getByTestId('announcement-notice')).toContainText('약관 변경 안내');
    await saveScreenshot(visitorPage, `operator-4-announcement-notice-${language}`);

    await clickButton(page, announcements.delete.replace('%{title}', '약관 변경 안내'));
    await confirmDialog(page);
    await expect(page.getByRole('heading', { name: '약관 변경 안내' })).toHaveCount(0);
  });

  test(`the operator adds, moves and deletes an essentials item in ${language}`, async ({
    openApp,
  }) => {
    const getLabel = (action) => essentials.manage[action].replace('%{name}', '목 선풍기');
    const page = await openOperatorScreen(openApp, language, essentials.manage.title);
    await page.getByRole('radio', { name: essentials.categories.summer }).click();
    await clickButton(page, essentials.form.addTitle);
    await clickButton(page, common.save);
    await expect(page.getByText(essentials.form.imageRequired)).toBeVisible();
    await saveScreenshot(page, `operator-5-item-errors-${language}`);

    const fileChooser = page.waitForEvent('filechooser');
    await clickButton(page, essentials.form.chooseImage);
    await (await fileChooser).setFiles('assets/icon.png');
    await page.getByRole('textbox', { name: essentials.form.name }).fill('목 선풍기');
    await page.getByRole('textbox', { name: essentials.form.link }).fill(' Https://example.com/v ');
    await clickButton(page, common.save);
    await expect(page.getByText('https://example.com/v', { exact: true })).toBeVisible();

    await clickButton(page, getLabel('moveUp'));
    await expect(page.getByRole('button', { name: getLabel('moveDown') })).toBeEnabled();

    await clickButton(page, getLabel('delete'));
    await confirmDialog(page);
    await expect(page.getByText('목 선풍기')).toHaveCount(0);
  });
}
