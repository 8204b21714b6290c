import { fireEventAsync, screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createFakePost } from '../../../../dev/fake-api/communityContent';
import { pressButton, selectRadio } from '../../../../tests/support/interactions';
import {
  finishSignUp,
  reachNicknameStep,
  submitNickname,
} from '../../../../tests/support/onboarding';
import { PostPreview } from '../components/PostPreview';
import { getNickname, getRequests, POST_ID, refuseRoute, renderCommunity } from './renderCommunity';

// Each render of a row renders its PostPreview once, so the calls count row renders.
jest.mock('../components/PostPreview', () => ({
  PostPreview: jest.fn(jest.requireActual('../components/PostPreview').PostPreview),
}));

test('a row shows the title, nickname, time, comment count and likes', async () => {
  await renderCommunity({
    posts: [{ title: 'Night shift', authorNickname: 'Owl', commentCount: 2, likeCount: 3 }],
  });

  const row = within(await screen.findByTestId('post-card'));
  expect(row.getByText('Night shift')).toBeVisible();
  expect(row.getByText('Owl · just now')).toBeVisible();
  expect(row.getByLabelText('2 comments')).toBeVisible();
  expect(row.getByLabelText('Like, 3 likes')).toBeVisible();
});

test('a board chip lists only that board', async () => {
  await renderCommunity({ posts: [{ title: 'A review' }, { board: 'qna', title: 'A question' }] });

  await selectRadio('Q&A');

  expect(await screen.findByText('A question')).toBeVisible();
  expect(screen.queryByText('A review')).toBeNull();
});

test('reaching the end of the feed requests the next page', async () => {
  const app = await renderCommunity({ posts: Array(21).fill({}) });
  await screen.findAllByTestId('post-card');

  await fireEventAsync(screen.getByTestId('post-list'), 'endReached');

  await waitFor(() => expect(getRequests(app, 'GET /posts').at(-1).params.cursor).toBe('20'));
});

test('pull-to-refresh shows a new post', async () => {
  const app = await renderCommunity({ posts: [{ title: 'Before' }] });
  await screen.findByText('Before');
  app.fakeApi.data.community.posts.unshift(createFakePost({ title: 'After' }));

  await fireEventAsync(screen.UNSAFE_getByType(RefreshControl), 'refresh');

  expect(await screen.findByText('After')).toBeVisible();
});

test('an empty board shows the empty state', async () => {
  await renderCommunity();

  expect(await screen.findByText('No posts yet. Be the first.')).toBeVisible();
});

test('Retry reloads a feed that failed to load', async () => {
  const app = await renderCommunity({ posts: [{ board: 'free', title: 'Recovered' }] });
  const restoreRoute = refuseRoute(app, 'GET /posts', 503, 'unavailable');
  await selectRadio('Free');
  await screen.findByText("Couldn't load this");
  restoreRoute();

  await pressButton('Retry');

  expect(await screen.findByText('Recovered')).toBeVisible();
});

test('an offline cold start shows the cached feed with its time', async () => {
  const app = await renderCommunity({ posts: [{ title: 'Cached' }] });
  await screen.findByText('Cached');
  await app.setOnline(false);

  await app.restart();

  expect(await screen.findByText('Cached')).toBeVisible();
  expect(screen.getByTestId('offline-banner')).toHaveTextContent(/Saved at/);
});

test('a post of a deleted account shows "(deleted user)"', async () => {
  await renderCommunity({ posts: [{ authorNickname: null }] });

  expect(await screen.findByText('(deleted user)')).toBeVisible();
});

test('one like re-renders one row', async () => {
  const app = await renderCommunity({
    posts: [{ title: 'First' }, { id: POST_ID, title: 'Liked', likeCount: 7 }, { title: 'Last' }],
  });
  await screen.findByText('Last');
  PostPreview.mockClear();

  await pressButton('Like, 7 likes');

  await waitFor(() => expect(PostPreview).toHaveBeenCalled());
  expect(screen.getByLabelText('Like, 8 likes')).toBeSelected();
  expect(PostPreview.mock.calls.map(([{ post }]) => post.title)).toEqual(['Liked']);
  expect(getRequests(app, 'GET /posts')).toHaveLength(1);
});

test('an offline like shows at once and is sent after reconnection', async () => {
  const app = await renderCommunity({ posts: [{ id: POST_ID }] });
  await screen.findByTestId('post-card');
  await app.setOnline(false);

  await pressButton('Like, 0 likes');
  expect(await screen.findByLabelText('Like, 1 like')).toBeSelected();
  await app.setOnline(true);

  await waitFor(() => expect(app.fakeApi.data.community.posts[0].likeCount).toBe(1));
  expect(await screen.findByLabelText('Like, 1 like')).toBeSelected();
});

test('a refused like is reverted with its reason', async () => {
  const app = await renderCommunity({ posts: [{ id: POST_ID }] });
  refuseRoute(app, 'PUT /posts/{postId}/like', 403, 'post_hidden');

  await pressButton('Like, 0 likes');

  expect(await screen.findByText('This post is hidden.')).toBeVisible();
  expect(screen.getByLabelText('Like, 0 likes')).not.toBeSelected();
});

test('a visitor who taps Write reaches the composer after signing up', async () => {
  await renderCommunity({ account: 'visitor' });

  await pressButton('Write a post');
  await reachNicknameStep();
  await submitNickname('Newcomer');
  await finishSignUp();

  expect(await screen.findByTestId('composer-title')).toBeVisible();
});

test('the feed is read-only for a suspended member', async () => {
  await renderCommunity({ account: 'suspended', posts: [{}] });

  expect(await screen.findByTestId('post-like')).toBeDisabled();
  expect(screen.getByTestId('suspension-notice')).toBeVisible();
  expect(screen.queryByLabelText('Write a post')).toBeNull();
});

test('writing is offered again once GET /me reports the account as active', async () => {
  const app = await renderCommunity({ account: 'suspended' });
  await screen.findByTestId('suspension-notice');
  await app.setOnline(false);
  app.fakeApi.data.accounts.find(({ kind }) => kind === 'suspended').user.status = 'active';

  await app.setOnline(true);

  expect(await screen.findByLabelText('Write a post')).toBeVisible();
  expect(screen.queryByTestId('suspension-notice')).toBeNull();
});

test('the tip-off board links to the rights guide', async () => {
  const app = await renderCommunity();
  await selectRadio('Tip-off');

  await userEvent.press(await screen.findByText('Read the rights guide'));

  expect(app.getCurrentRoute().name).toBe('LaborRights');
});

test('My posts lists only own posts and marks a hidden one', async () => {
  await renderCommunity({
    posts: [
      { title: 'Mine', authorNickname: getNickname(), status: 'hidden' },
      { title: 'Not mine' },
    ],
    route: ['MyPosts'],
  });

  expect(await screen.findByTestId('post-card')).toHaveTextContent(/HiddenMine/);
});
