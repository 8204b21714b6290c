import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { confirmDialog, pressButton, pressTestId, selectRadio } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

async function createReview(title, siteName = '예시물류 동탄1센터') {
  const author = await server.registerMember();
  const { data: post } = await author.http.post('/posts', {
    board: 'review',
    title,
    body: '쉬는 시간 없이 하루 종일 상하차만 했어요.',
    siteName,
    industry: 'logistics',
    rating: 2,
  });
  return post;
}

async function reportAsNewMembers(post, reporterCount) {
  for (let index = 0; index < reporterCount; index++) {
    const reporter = await server.registerMember();
    await reporter.http.post('/reports', { targetType: 'post', targetId: post.id, reason: 'spam' });
  }
}

async function openPostActions(post) {
  await userEvent.press(await screen.findByText(post.title));
  await pressTestId('post-actions');
}

async function hideAsAbuse() {
  await pressTestId('content-actions-hide');
  await selectRadio('Abuse or harassment');
  await pressTestId('hide-submit');
}

async function restoreHiddenItem() {
  await selectRadio('Hidden');
  await pressButton('Restore');
  await confirmDialog();
  await screen.findByText('Nothing is hidden');
}

async function expectAbsentFromFeed(post) {
  await screen.findByTestId('post-list');
  await waitFor(() => expect(screen.queryByText(post.title)).not.toBeOnTheScreen());
}

test('acceptance check 11: a post reported by 5 users is hidden from the feed', async () => {
  const post = await createReview('다섯 명이 신고할 글');
  await reportAsNewMembers(post, 4);
  const app = await renderApp({ server });
  await openPostActions(post);

  await pressTestId('content-actions-report');
  await selectRadio('Spam or advertising');
  await pressButton('Send report');

  expect(await screen.findByText('This post is hidden.')).toBeVisible();
  await app.goBack();
  await expectAbsentFromFeed(post);
});

test('a block removes the author from the feed until it is lifted', async () => {
  const post = await createReview('차단할 사람의 글');
  const app = await renderApp({ server, account: await server.registerMember() });
  await openPostActions(post);
  await pressTestId('content-actions-block');
  await confirmDialog();
  await expectAbsentFromFeed(post);

  await app.navigate('BlockedUsers');
  await pressButton(/^Unblock/);
  await screen.findByText("You haven't blocked anyone");
  await app.goBack();

  expect(await screen.findByText(post.title)).toBeVisible();
});

test('a moderator hides a post and restores it from the hidden list', async () => {
  const post = await createReview('운영자가 숨길 글');
  const app = await renderApp({ server, account: 'moderator' });
  await openPostActions(post);
  await hideAsAbuse();
  await screen.findByText('A moderator hid it as abusive.');
  await app.goBack();
  await expectAbsentFromFeed(post);

  await app.navigate('ReportQueue');
  await restoreHiddenItem();
  await app.goBack();

  expect(await screen.findByText(post.title)).toBeVisible();
});

test('hiding and restoring a comment updates the open post', async () => {
  const post = await createReview('댓글이 달릴 글');
  const commenter = await server.registerMember();
  await commenter.http.post('/comments', { postId: post.id, body: '숨겨질 댓글' });
  const route = ['PostDetail', { postId: post.id }];
  const app = await renderApp({ server, account: 'moderator', route });
  await pressButton('Comment options');
  await hideAsAbuse();
  await waitFor(() => expect(screen.queryByText('숨겨질 댓글')).not.toBeOnTheScreen());

  await app.navigate('ReportQueue');
  await restoreHiddenItem();
  await app.goBack();

  expect(await screen.findByText('숨겨질 댓글')).toBeVisible();
});

test('hiding and restoring a review updates the open site page', async () => {
  await createReview('남아 있을 후기', '예시건설 평택현장');
  const post = await createReview('현장에서 빠질 후기', '예시건설 평택현장');
  const route = ['SiteDetail', { siteId: post.siteId }];
  const app = await renderApp({ server, account: 'moderator', route });
  await openPostActions(post);
  await hideAsAbuse();
  await screen.findByText('A moderator hid it as abusive.');
  await app.goBack();
  await screen.findByText(/^1 review/);
  await waitFor(() => expect(screen.queryByText(post.title)).not.toBeOnTheScreen());

  await app.navigate('ReportQueue');
  await restoreHiddenItem();
  await app.goBack();

  expect(await screen.findByText(/^2 reviews/)).toBeVisible();
  expect(await screen.findByText(post.title)).toBeVisible();
});

test('a dismissal removes the case and leaves the post in the feed', async () => {
  const post = await createReview('기각될 신고의 글');
  await reportAsNewMembers(post, 1);
  const app = await renderApp({ server, account: 'moderator', route: ['ReportQueue'] });

  await pressButton('Dismiss');
  await confirmDialog();

  await waitFor(() => expect(screen.queryByTestId(`case-${post.id}`)).not.toBeOnTheScreen());
  await app.goBack();
  expect(await screen.findByText(post.title)).toBeVisible();
});

test('an essentials item that a moderator adds reaches a member with its image', async () => {
  await renderApp({ server, account: 'moderator', route: ['ManageEssentials'] });
  await pressButton('Add item');
  await pressButton('Choose photo');
  fireEvent.changeText(screen.getByLabelText('Name'), '방수 안전화');
  fireEvent.changeText(screen.getByLabelText('Affiliate link'), 'https://example.com/boots');

  await pressButton('Save');

  await screen.findByText('방수 안전화');
  const member = await server.signIn('member');
  const [item] = (await member.http.get('/essentials?category=shoes')).data.items;
  expect(item).toMatchObject({ name: '방수 안전화', affiliateUrl: 'https://example.com/boots' });
  expect((await server.http.get(item.imageUrl)).headers['content-type']).toBe('image/jpeg');
});
