import { act, screen, waitFor, within } from '@testing-library/react-native';

import {
  deleteOpenPost,
  doubleTap,
  enterText,
  sendComment,
  submitPost,
} from '../../../../tests/support/community';
import { confirmDialog, pressButton } from '../../../../tests/support/interactions';
import {
  finishSignUp,
  reachNicknameStep,
  submitNickname,
} from '../../../../tests/support/onboarding';
import {
  createComment,
  delayResponses,
  getNickname,
  getRequests,
  POST_ID,
  refuseRoute,
  renderCommunity,
  renderPostDetail,
} from './renderCommunity';

const ownPost = { authorNickname: getNickname() };
const twoImages = { imageIds: ['a', 'b'], imageUrls: ['/images/a.jpg', '/images/b.jpg'] };

describe('comments', () => {
  test('a sent comment is listed with its ticket and clears the input', async () => {
    await renderPostDetail();

    await sendComment('Thanks');

    expect(await screen.findByTestId('comment-row')).toHaveTextContent(/Thanks/);
    expect(await screen.findByText('1 comment')).toBeVisible();
    expect(screen.getByText('Comment posted. You earned 1 lucky ticket.')).toBeVisible();
    expect(screen.getByTestId('comment-input')).toHaveDisplayValue('');
  });

  test('a sent comment stays listed when the refetch fails', async () => {
    const app = await renderPostDetail();
    await screen.findByText('No comments yet');
    refuseRoute(app, 'GET /posts/{postId}/comments', 503, 'unavailable');

    await sendComment('Thanks');

    await screen.findByTestId('offline-banner');
    expect(screen.getByTestId('comment-row')).toHaveTextContent(/Thanks/);
  });

  test('a refused comment stays in the input with the reason', async () => {
    const app = await renderPostDetail();
    refuseRoute(app, 'POST /comments', 422, 'contact_details_detected');

    await sendComment('010-1234-5678');

    expect(await screen.findByText('Remove contact details.')).toBeVisible();
    expect(screen.getByTestId('comment-input')).toHaveDisplayValue('010-1234-5678');
  });

  test('a double tap queues one comment', async () => {
    const app = await renderPostDetail();
    await app.setOnline(false);
    await enterText('comment-input', 'Thanks');

    await doubleTap('comment-send');

    expect(await screen.findAllByTestId('queued-comment')).toHaveLength(1);
  });

  test('going back while a comment is being sent keeps the post open for a refusal', async () => {
    const app = await renderPostDetail();
    refuseRoute(app, 'POST /comments', 422, 'contact_details_detected');
    const releaseResponse = delayResponses(app, 'POST /comments');
    await sendComment('010-1234-5678');

    await app.goBack();
    await act(releaseResponse);

    expect(await screen.findByText('Remove contact details.')).toBeVisible();
    expect(app.getCurrentRoute().name).toBe('PostDetail');
  });

  test("a sent comment raises the feed row's count without a refetch of the feed", async () => {
    const app = await renderPostDetail({ board: 'review' });
    await sendComment('Thanks');
    await screen.findByText('1 comment');

    await app.goBack();

    expect(await screen.findByLabelText('1 comment')).toBeVisible();
    expect(getRequests(app, 'GET /posts')).toHaveLength(1);
  });

  test('a comment of 1,001 characters is not sent', async () => {
    const app = await renderPostDetail();

    await sendComment('가'.repeat(1001));

    expect(await screen.findByText('Use at most 1,000 characters.')).toBeVisible();
    expect(getRequests(app, 'POST /comments')).toEqual([]);
  });

  test('leaving with a typed comment asks for confirmation', async () => {
    const app = await renderPostDetail();
    await enterText('comment-input', 'Half a thought');

    await app.goBack();

    expect(await screen.findByText('Discard what you typed?')).toBeVisible();
  });

  test("a visitor's comment is sent after signing up", async () => {
    await renderPostDetail({}, { account: 'visitor' });

    await sendComment('My first comment');
    await reachNicknameStep();
    await submitNickname('Newcomer');
    await finishSignUp();

    expect(await screen.findByTestId('comment-row')).toHaveTextContent(
      /Newcomer.*My first comment/,
    );
  });

  test('the author deletes a comment', async () => {
    await renderPostDetail({ commentCount: 1 }, { comments: [{ ...ownPost, body: 'Mine' }] });

    await pressButton('Delete comment');
    await confirmDialog();

    expect(await screen.findByText('No comments yet')).toBeVisible();
    expect(await screen.findByText('0 comments')).toBeVisible();
  });

  test.each([
    ['comment:new', { postId: POST_ID }],
    ['connect', undefined],
  ])('the socket event %s refetches the comments', async (eventName, payload) => {
    const app = await renderPostDetail();
    await screen.findByText('No comments yet');
    app.fakeApi.data.community.comments.push(createComment({ body: 'Live' }));

    await act(async () => app.services.realtime.emit(eventName, payload));

    expect(await screen.findByText('Live')).toBeVisible();
  });

  test("the post's room is joined only while the post is open", async () => {
    const app = await renderPostDetail();
    expect([...app.services.realtime.joinedPostIds]).toEqual([POST_ID]);

    await app.goBack();

    expect([...app.services.realtime.joinedPostIds]).toEqual([]);
  });

  test('a failed comment is reached from the feed, corrected and sent', async () => {
    const app = await renderPostDetail();
    await app.setOnline(false);
    await sendComment('Call 010-1234-5678');
    expect(await screen.findByTestId('queued-comment')).toHaveTextContent(/Pending/);
    await app.goBack();
    const restoreRoute = refuseRoute(app, 'POST /comments', 422, 'contact_details_detected');
    await app.setOnline(true);
    await pressButton('See why');
    restoreRoute();

    await pressButton('Edit');
    await sendComment('Ask at the gate');

    expect(await screen.findByText('Nothing is waiting to be sent')).toBeVisible();
    expect(app.fakeApi.data.community.comments).toMatchObject([{ body: 'Ask at the gate' }]);
  });
});

describe('own post', () => {
  async function openEditor() {
    await pressButton('Post options');
    await pressButton('Edit');
  }

  test('an edit changes the text and removes a photo', async () => {
    const app = await renderPostDetail({ ...ownPost, ...twoImages });
    await openEditor();
    await enterText('composer-title', 'Corrected');
    await pressButton('Remove photo 1');

    await submitPost();

    expect(await screen.findByTestId('post-article')).toHaveTextContent(/Corrected.*edited/);
    expect(app.fakeApi.data.community.posts[0].imageIds).toEqual(['b']);
  });

  test('an offline edit shows as pending and cannot be edited again', async () => {
    const app = await renderPostDetail(ownPost);
    await app.setOnline(false);
    await openEditor();
    await enterText('composer-title', 'Corrected');

    await submitPost();

    expect(await screen.findByTestId('post-article')).toHaveTextContent(/Pending.*Corrected/);
    await pressButton('Post options');
    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  });

  test('a deleted post leaves the feed', async () => {
    await renderPostDetail({ ...ownPost, board: 'review' });

    await deleteOpenPost();

    expect(await screen.findByText('No posts yet. Be the first.')).toBeVisible();
  });

  test('a suspended author can delete but not edit or comment', async () => {
    await renderPostDetail({ authorNickname: getNickname('suspended') }, { account: 'suspended' });

    await pressButton('Post options');

    expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
    expect(screen.queryByTestId('comment-input')).toBeNull();
  });
});

describe('hidden post', () => {
  test('its author sees the text and the reason', async () => {
    await renderPostDetail({ ...ownPost, status: 'hidden', hiddenReason: 'reports' });

    const article = within(screen.getByTestId('post-article'));
    expect(article.getByText('The original body.')).toBeVisible();
    expect(article.getByText(/Several people reported it/)).toBeVisible();
  });

  test('anyone else sees only a notice', async () => {
    const app = await renderCommunity();
    refuseRoute(app, 'GET /posts/{postId}', 403, 'post_hidden');

    await app.navigate('PostDetail', { postId: POST_ID });

    expect(await screen.findByText('This post is hidden.')).toBeVisible();
    expect(screen.queryByTestId('comment-input')).toBeNull();
  });
});

describe('photo viewer', () => {
  const getViewerSource = () => screen.getByTestId('viewer-photo').props.source[0];

  test('opens at the pressed photo and moves to the previous one', async () => {
    await renderPostDetail(twoImages);

    await pressButton('Photo 2 of 2');
    expect(getViewerSource().uri).toContain('/images/b.jpg');

    await pressButton('Previous photo');
    expect(getViewerSource().uri).toContain('/images/a.jpg');
  });

  test.each([
    ['visible', undefined],
    ['hidden', { Authorization: expect.stringMatching(/^Bearer /) }],
  ])('requests a photo of a %s post with the headers %j', async (status, expectedHeaders) => {
    await renderPostDetail({ ...ownPost, ...twoImages, status });

    await pressButton('Photo 1 of 2');

    expect(getViewerSource().headers).toEqual(expectedHeaders);
  });
});

test('an opened post and its comments are readable after an offline restart', async () => {
  const app = await renderPostDetail({}, { comments: [{ body: 'Cached comment' }] });
  await screen.findByText('Cached comment');
  await app.setOnline(false);

  await app.restart();
  await app.navigate('PostDetail', { postId: POST_ID });

  expect(await screen.findByText('The original body.')).toBeVisible();
  expect(await screen.findByText('Cached comment')).toBeVisible();
  expect(screen.getByTestId('offline-banner')).toBeVisible();
});

test('the site of a post opens its page', async () => {
  const app = await renderPostDetail({ siteId: 'site-1', siteName: 'Dongtan Center' });

  await pressButton('Dongtan Center');

  await waitFor(() =>
    expect(app.getCurrentRoute()).toMatchObject({
      name: 'SiteDetail',
      params: { siteId: 'site-1' },
    }),
  );
});

test("the options of another member's post offer a report", async () => {
  await renderPostDetail();

  await pressButton('Post options');

  expect(await screen.findByRole('button', { name: /Report/ })).toBeVisible();
});
