import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakePost } from '../../../../dev/fake-api/communityContent';
import {
  deleteOpenPost,
  enterText,
  fillPost,
  sendComment,
  submitPost,
} from '../../../../tests/support/community';
import { confirmDialog, pressButton } from '../../../../tests/support/interactions';
import {
  delayResponses,
  getNickname,
  POST_ID,
  refuseRoute,
  renderCommunity,
  renderPostDetail,
  waitForEmptyQueue,
} from './renderCommunity';

const ownPost = { authorNickname: getNickname() };

/** Sends the queue from the feed, then opens the post after a restart without a connection. */
async function sendQueueAndReopenOffline(app) {
  await app.restart();
  await app.setOnline(true);
  await waitForEmptyQueue();
  await app.setOnline(false);
  await app.restart();
  await app.navigate('PostDetail', { postId: POST_ID });
}

test('an edit that is sent while its post is closed reaches the read cache', async () => {
  const app = await renderPostDetail(ownPost);
  await app.setOnline(false);
  await app.navigate('EditPost', { postId: POST_ID });
  await enterText('composer-title', 'Corrected');
  await submitPost();

  await sendQueueAndReopenOffline(app);

  expect(await screen.findByTestId('post-article')).toHaveTextContent(/Corrected/);
});

test('a comment that is sent while its post is closed reaches the read cache', async () => {
  const app = await renderPostDetail();
  await screen.findByText('No comments yet');
  await app.setOnline(false);
  await sendComment('Thanks');

  await sendQueueAndReopenOffline(app);

  expect(await screen.findByTestId('comment-row')).toHaveTextContent(/Thanks/);
});

test('a deleted post leaves the read cache', async () => {
  const app = await renderPostDetail(ownPost);
  await app.setOnline(false);
  await deleteOpenPost();

  await sendQueueAndReopenOffline(app);

  expect(await screen.findByText("Couldn't load this")).toBeVisible();
  expect(screen.queryByText('The original body.')).toBeNull();
});

test('a sent post stays in My posts when the refetch fails', async () => {
  const app = await renderCommunity({ route: ['MyPosts'] });
  await screen.findByText("You haven't posted yet");
  refuseRoute(app, 'GET /me/posts', 503, 'service_unavailable');
  await app.navigate('Composer', { board: 'free' });
  await fillPost({ title: 'Just sent' });

  await submitPost();
  await screen.findByTestId('post-article');
  await app.goBack();

  expect(await screen.findByTestId('post-card')).toHaveTextContent(/Just sent/);
});

test('a feed response that predates a like does not revert it', async () => {
  const app = await renderCommunity({ posts: [{ likeCount: 7 }] });
  await screen.findByTestId('post-card');
  app.fakeApi.data.community.posts.push(createFakePost({ title: 'From the refetch' }));
  const releaseResponse = delayResponses(app, 'GET /posts');
  await app.setOnline(true);

  await pressButton('Like, 7 likes');
  await waitForEmptyQueue();
  await act(releaseResponse);

  await screen.findByText('From the refetch');
  expect(await screen.findByLabelText('Like, 8 likes')).toBeSelected();
});

test("a blocked member's posts leave the feed when the refetch fails", async () => {
  const app = await renderPostDetail({ board: 'review' });
  refuseRoute(app, 'GET /posts', 503, 'service_unavailable');

  await pressButton('Post options');
  await pressButton(/Block/);
  await confirmDialog();

  await waitFor(() => expect(screen.getByText('No posts yet. Be the first.')).toBeVisible());
});
