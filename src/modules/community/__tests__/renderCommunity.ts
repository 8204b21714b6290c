import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { createFakeComment, createFakePost } from '../../../../dev/fake-api/communityContent';
import { FakeApiError } from '../../../../dev/fake-api/responses';
import testLogins from '../../../../dev/testLogins.json';
import { renderApp } from '../../../../tests/support/renderApp';

export const POST_ID = 'post-1';

export function getNickname(kind = 'member') {
  return testLogins.find((login) => login.kind === kind).nickname;
}

export function createComment(fields) {
  return createFakeComment({ postId: POST_ID, ...fields });
}

/** Renders the app on a fake API that holds exactly `posts` and `comments`. */
export function renderCommunity({ posts = [], comments = [], prepare, ...options } = {}) {
  return renderApp({
    ...options,
    prepare(app) {
      app.fakeApi.data.community.posts = posts.map(createFakePost);
      app.fakeApi.data.community.comments = comments.map(createComment);
      return prepare?.(app);
    },
  });
}

export async function renderPostDetail(fields, options) {
  const post = {
    id: POST_ID,
    board: 'free',
    title: 'Original',
    body: 'The original body.',
    ...fields,
  };
  const app = await renderCommunity({
    posts: [post],
    route: ['PostDetail', { postId: POST_ID }],
    ...options,
  });
  await screen.findByTestId('post-article');
  return app;
}

/** Makes `route` fail, and returns a function that restores it. */
export function refuseRoute(app, route, ...errorArguments) {
  const handler = app.fakeApi.routes[route];
  app.fakeApi.routes[route] = () => {
    throw new FakeApiError(...errorArguments);
  };
  return () => {
    app.fakeApi.routes[route] = handler;
  };
}

export function getRequests(app, route) {
  return app.requests.filter((request) => request.route === route);
}

/** The server handles `delayedRoute` at once; its responses arrive when the result is called. */
export function delayResponses(app, delayedRoute) {
  let resolveDelay;
  const delay = new Promise((resolve) => (resolveDelay = resolve));
  app.intercept = ({ route }, send) => send().finally(() => route === delayedRoute && delay);
  return async () => resolveDelay();
}

export function waitForEmptyQueue() {
  return waitFor(async () =>
    expect(JSON.parse(await AsyncStorage.getItem('writeQueue')).data).toEqual([]),
  );
}
