import { createNickname } from '../tests/support/serverClient';
import { expect, saveScreenshot, test } from './support/fixtures';

const PHOTO_PATH = 'assets/icon.png';

async function fillPost(page, title, body = 'Heavy work, but the breaks were kept.') {
  await page.getByTestId('composer-title').fill(title);
  await page.getByTestId('composer-body').fill(body);
}

async function fillReview(page, title) {
  await page.getByLabel('Site name').fill('Dongtan Center');
  await page.getByRole('radio', { name: 'Logistics' }).click();
  await page.getByRole('radio', { name: '4 stars' }).click();
  await fillPost(page, title);
}

async function addPhotos(page, photoCount) {
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByTestId('composer-add-photos').click();
  await (await fileChooser).setFiles(Array(photoCount).fill(PHOTO_PATH));
  await expect(page.getByTestId('composer-add-photos')).toHaveText(`${photoCount}/5`);
}

async function expectLoadedImage(container) {
  await expect
    .poll(() =>
      container
        .locator('img')
        .last()
        .evaluate((image) => image.naturalWidth),
    )
    .toBeGreaterThan(0);
}

test('a review with a photo is read by a second member and by a visitor', async ({
  openApp,
  server,
}) => {
  const title = `Review ${createNickname()}`;
  const authorPage = await openApp({ account: await server.registerMember() });
  await authorPage.getByRole('button', { name: 'Write a post' }).click();
  await fillReview(authorPage, title);
  await addPhotos(authorPage, 1);
  await authorPage.getByLabel("Day's pay").fill('137,000');
  await authorPage.getByTestId('composer-submit').click();
  await expect(authorPage.getByTestId('post-article')).toContainText('137,000 won');

  for (const account of [await server.registerMember(), 'visitor']) {
    const page = await openApp({ account });
    await page.getByText(title).click();
    await expect(page.getByTestId('post-article')).toContainText('Dongtan Center');
    await expect(page.getByTestId('post-article')).not.toContainText('137,000');
    await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
    await expectLoadedImage(page.getByTestId('photo-viewer'));
  }
});

async function openPhotoViewer(openApp, server) {
  const page = await openApp({ account: await server.registerMember() });
  await page.getByRole('button', { name: 'Write a post' }).click();
  await page.getByLabel('Board').selectOption({ label: 'Free' });
  await fillPost(page, 'Two photos');
  await addPhotos(page, 2);
  await page.getByTestId('composer-submit').click();
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await expectLoadedImage(page.getByTestId('photo-viewer'));
  return page;
}

test('a double tap in the photo viewer zooms in', async ({ openApp, server }) => {
  const page = await openPhotoViewer(openApp, server);
  const photo = page.getByTestId('photo-viewer').locator('img').last();
  const { width } = await photo.boundingBox();

  await page.mouse.dblclick(180, 370);

  await expect.poll(async () => (await photo.boundingBox()).width).toBeCloseTo(width * 2.5);
});

test('a swipe in the photo viewer moves to the next photo', async ({ openApp, server }) => {
  const page = await openPhotoViewer(openApp, server);

  await page.mouse.move(300, 370);
  await page.mouse.down();
  await page.mouse.move(100, 370, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('2 / 2')).toBeVisible();
});

test('a post written offline appears once after reconnection', async ({ openApp, server }) => {
  const title = `Offline ${createNickname()}`;
  const member = await server.registerMember();
  const page = await openApp({ account: member });
  await page.getByRole('radio', { name: 'Free' }).click();
  await expect(page.getByTestId('post-card').first()).toBeVisible();
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Write a post' }).click();
  await fillPost(page, title);
  await page.getByTestId('composer-submit').click();
  await expect(page.getByTestId('queued-post')).toContainText('Pending');
  await saveScreenshot(page, 'community-offline-en');
  await page.context().setOffline(false);

  await expect(page.getByTestId('post-card').filter({ hasText: title })).toHaveCount(1);
  await expect(page.getByTestId('queued-post')).toHaveCount(0);
  expect((await member.http.get('/me/posts')).data.items).toHaveLength(1);
});

test('a scrolled feed returns to the top to show a queued post', async ({ openApp, server }) => {
  const page = await openApp({ account: await server.registerMember() });
  await page.getByTestId('post-card').first().hover();
  await page.mouse.wheel(0, 1000);
  await page.context().setOffline(true);

  await page.getByRole('button', { name: 'Write a post' }).click();
  await fillReview(page, 'Written further down');
  await page.getByTestId('composer-submit').click();

  await expect(page.getByTestId('queued-post')).toBeInViewport();
});

test('a comment from a second browser context appears without a refresh', async ({
  openApp,
  server,
}) => {
  const readerPage = await openApp({ account: 'visitor' });
  const commenterPage = await openApp({ account: await server.registerMember() });
  for (const page of [readerPage, commenterPage]) {
    await page.getByTestId('post-card').first().click();
    await expect(page.getByTestId('post-article')).toBeVisible();
  }
  const body = `Live ${createNickname()}`;

  await commenterPage.getByTestId('comment-input').fill(body);
  await commenterPage.getByRole('button', { name: 'Send comment' }).click();

  await expect(readerPage.getByText(body)).toBeVisible();
});

for (const language of ['ko', 'en']) {
  test(`the feed, a post and the composer open in ${language}`, async ({ openApp }) => {
    const page = await openApp({ language });

    await expect(page.getByTestId('post-card').first()).toBeVisible();
    await saveScreenshot(page, `community-1-feed-${language}`);
    await page.getByTestId('post-card').first().click();
    await expect(page.getByTestId('comment-send')).toBeInViewport();
    await saveScreenshot(page, `community-2-post-${language}`);
    await page.getByTestId('header-back').click();
    await page.getByTestId('community-write').click();
    await expect(page.getByTestId('composer-submit')).toBeInViewport();
    await saveScreenshot(page, `community-3-composer-${language}`);
  });
}
