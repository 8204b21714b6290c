import { screen, waitFor } from '@testing-library/react-native';
import { AxiosError } from 'axios';

import {
  deleteOpenPost,
  enterText,
  fillPost,
  fillReview,
  sendComment,
  submitPost,
} from '../support/community';
import { pressButton, pressTestId, selectRadio } from '../support/interactions';
import { createNetworkError } from '../support/createTestDevice';
import { renderApp } from '../support/renderApp';
import { waitForImminentRollover } from '../support/rollover';
import { setUpTestServer } from '../support/setUpTestServer';

const server = setUpTestServer();

beforeEach(waitForImminentRollover);

async function renderAsNewMember() {
  const member = await server.registerMember();
  return { member, app: await renderApp({ server, account: member }) };
}

async function openNewPost(app, author) {
  const { data: post } = await author.http.post('/posts', {
    board: 'free',
    title: 'Published',
    body: 'This post is on the server.',
  });
  await app.navigate('PostDetail', { postId: post.id });
  await screen.findByText('No comments yet');
  return post;
}

async function writeFreePost({ hasPhoto = false, ...fields } = {}) {
  await selectRadio('Free');
  await pressButton('Write a post');
  await fillPost(fields);
  if (hasPhoto) await pressButton('Add photos');
  await submitPost();
}

async function listOwnPosts(member) {
  return (await member.http.get('/me/posts')).data.items;
}

async function waitForOwnTitles(member, expectedTitles) {
  await waitFor(async () => {
    expect((await listOwnPosts(member)).map(({ title }) => title)).toEqual(expectedTitles);
  });
}

/** FlashList positions its recycled cells by `index`, so tree order is not display order. */
function getRowIndex(element) {
  return element.props.index ?? getRowIndex(element.parent);
}

async function getTicketCount(member) {
  return (await member.http.get('/tickets/week')).data.ticketCount;
}

test('acceptance check 3: a review appears first in Reviews and earns 2 tickets', async () => {
  const otherMember = await server.registerMember();
  await otherMember.http.post('/posts', {
    board: 'review',
    title: 'An older review',
    body: 'Written before the test.',
    siteName: 'Icheon Center',
    industry: 'logistics',
    rating: 2,
  });
  const { app, member } = await renderAsNewMember();

  await pressButton('Write a post');
  await fillReview({ title: 'My review' });
  await submitPost();

  expect(await screen.findByText('Posted. You earned 2 lucky tickets.')).toBeVisible();
  expect(await screen.findByTestId('post-article')).toHaveTextContent(/My review.*Logistics4\.0/);
  await app.goBack();
  expect(getRowIndex(await screen.findByText('An older review'))).toBe(1);
  expect(getRowIndex(screen.getByText('My review'))).toBe(0);
  expect(await getTicketCount(member)).toBe(2);
});

test('acceptance check 4: a body with a phone number is refused', async () => {
  const { member } = await renderAsNewMember();

  await writeFreePost({ body: 'Call me at 010-1234-5678' });

  expect(await screen.findByText('Remove contact details.')).toBeVisible();
  expect(screen.getByTestId('composer-body')).toHaveDisplayValue('Call me at 010-1234-5678');
  await waitForOwnTitles(member, []);
});

test('a comment whose response is dropped is retried and stored once', async () => {
  const { app, member } = await renderAsNewMember();
  const post = await openNewPost(app, member);
  let attemptCount = 0;
  app.intercept = async ({ route }, send) => {
    const response = await send();
    if (route === 'POST /comments' && ++attemptCount === 1) throw createNetworkError();
    return response;
  };

  await sendComment('Only once');

  await screen.findByText('Comment posted. You earned 1 lucky ticket.');
  expect(attemptCount).toBe(2);
  expect((await server.http.get(`/posts/${post.id}/comments`)).data.items).toHaveLength(1);
  expect(screen.getAllByText('Only once')).toHaveLength(1);
});

test('after a kill during the first of three posts, each arrives once, in order, with its photo', async () => {
  const { app, member } = await renderAsNewMember();
  await app.setOnline(false);
  for (const title of ['First', 'Second', 'Third']) await writeFreePost({ title, hasPhoto: true });
  await waitFor(() => expect(screen.getAllByText('Pending')).toHaveLength(3));
  app.intercept = async ({ route }, send) => {
    const response = await send();
    return route === 'POST /posts' ? new Promise(() => {}) : response;
  };
  await app.setOnline(true);
  await waitForOwnTitles(member, ['First']);

  app.intercept = (_request, send) => send();
  await app.restart();

  await waitFor(async () => {
    expect(await listOwnPosts(member)).toMatchObject(
      ['Third', 'Second', 'First'].map((title) => ({ title, imageUrls: [expect.any(String)] })),
    );
  });
  await waitFor(() => expect(app.services.photos.storedNames.size).toBe(0));
});

test('a post refused by the daily limit does not delay a deletion queued behind it', async () => {
  const { app, member } = await renderAsNewMember();
  const post = await openNewPost(app, member);
  await app.goBack();
  await app.setOnline(false);
  await writeFreePost({ title: 'Over the limit' });
  await screen.findByText('Pending');
  await app.navigate('PostDetail', { postId: post.id });
  await deleteOpenPost();
  // The test server runs without rate limits, so the 429 response is injected.
  app.intercept = ({ route }, send) => {
    if (route !== 'POST /posts') return send();
    const response = {
      status: 429,
      data: { code: 'rate_limited' },
      headers: { 'retry-after': '3600' },
    };
    throw new AxiosError(
      'Too Many Requests',
      AxiosError.ERR_BAD_REQUEST,
      undefined,
      undefined,
      response,
    );
  };

  await app.setOnline(true);

  await waitForOwnTitles(member, []);
  expect(await screen.findByTestId('queued-post')).toHaveTextContent(
    /Over the limit.*reached the limit/,
  );
});

test('a queued post with a phone number comes back for editing, and the next item is sent', async () => {
  const { app, member } = await renderAsNewMember();
  await app.setOnline(false);
  await writeFreePost({ title: 'Refused', body: 'Call me at 010-1234-5678' });
  await writeFreePost({ title: 'Next' });

  await app.setOnline(true);
  await waitForOwnTitles(member, ['Next']);
  await pressButton('Edit');

  expect(await screen.findByTestId('composer-body')).toHaveDisplayValue('Call me at 010-1234-5678');
  expect(screen.getByText('Remove contact details.')).toBeVisible();
  await enterText('composer-body', 'Ask at the front gate.');
  await submitPost();
  await screen.findByTestId('post-article');
  await waitForOwnTitles(member, ['Refused', 'Next']);
});

test('a post queued under one account is neither shown nor sent under another', async () => {
  const otherMember = await server.registerMember();
  const { app, member } = await renderAsNewMember();
  await app.setOnline(false);
  await writeFreePost({ title: 'First account' });
  await screen.findByText('Pending');

  await app.storeAccount(otherMember);
  await app.restart();
  await writeFreePost({ title: 'Second account' });
  expect(await screen.findByTestId('queued-post')).toHaveTextContent(/Second account/);
  await app.setOnline(true);

  await waitForOwnTitles(otherMember, ['Second account']);
  await waitForOwnTitles(member, []);
});

test("another member's comment appears on an open post without a refresh", async () => {
  const commenter = await server.registerMember();
  const { app, member } = await renderAsNewMember();
  const post = await openNewPost(app, member);

  await commenter.http.post('/comments', { postId: post.id, body: 'Sent live' });

  expect(await screen.findByText('Sent live')).toBeVisible();
  expect(await screen.findByText('1 comment')).toBeVisible();
});

test('the feed shows a changed nickname', async () => {
  const { app } = await renderAsNewMember();
  await writeFreePost();
  await screen.findByTestId('post-article');
  await app.navigate('ChangeNickname');

  await enterText('nickname-input', 'Renamed');
  await pressTestId('nickname-submit');
  await screen.findByTestId('recovery-code');
  await app.navigate('Tabs', { screen: 'Community' }, { pop: true });

  expect(await screen.findByText('Renamed · just now')).toBeVisible();
});
