import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, userEvent, waitFor, within } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Text, View } from 'react-native';

import { QueryView } from '@/components/QueryView';
import { api } from '@/lib/api';

import { FakeApiError } from '../../../../dev/fake-api/responses';
import { renderApp } from '../../../../tests/support/renderApp';
import { useServerQuery } from '..';

const ROUTE = 'GET /health';

function HealthStatus() {
  const query = useServerQuery(api.endpoints.getHealth, undefined, { isCached: true });
  return (
    <View testID="health">
      <QueryView query={query}>{({ status }) => <Text>{status}</Text>}</QueryView>
    </View>
  );
}

const getView = () => within(screen.getByTestId('health'));
const findCacheKey = async () =>
  (await AsyncStorage.getAllKeys()).find((key) => key.includes('getHealth'));

async function renderLoadedQuery() {
  const app = await renderApp({
    children: <HealthStatus />,
    prepare({ fakeApi }) {
      fakeApi.routes[ROUTE] = () => ({ status: 'First response' });
    },
  });
  await screen.findByText('First response');
  await waitFor(async () => expect(await findCacheKey()).toBeDefined());
  return app;
}

function refuseRoute(app, route, status, code) {
  app.fakeApi.routes[route] = () => Promise.reject(new FakeApiError(status, code));
}

test('a cold start shows the cached response without waiting for the network', async () => {
  const app = await renderLoadedQuery();
  app.intercept = () => new Promise(() => {});

  await app.restart();

  expect(screen.getByText('First response')).toBeVisible();
});

test('offline, the cached response is shown with the time it was saved', async () => {
  const app = await renderLoadedQuery();
  await app.setOnline(false);

  await app.restart();

  expect(screen.getByText('First response')).toBeVisible();
  expect(getView().getByText(/^Saved at \w+ \d+, \d\d:\d\d$/)).toBeVisible();
});

test('after a timeout, Retry replaces the cached response', async () => {
  const app = await renderLoadedQuery();
  app.fakeApi.routes[ROUTE] = () => Promise.reject(new AxiosError('Timeout', AxiosError.ETIMEDOUT));
  await app.restart();
  const retryButton = await getView().findByText('Retry');
  app.fakeApi.routes[ROUTE] = () => ({ status: 'Second response' });

  await userEvent.press(retryButton);

  expect(await screen.findByText('Second response')).toBeVisible();
  expect(getView().queryByTestId('offline-banner')).toBeNull();
});

test('a resource that the server no longer serves leaves the cache', async () => {
  const app = await renderLoadedQuery();
  refuseRoute(app, ROUTE, 404, 'not_found');

  await app.restart();

  expect(await getView().findByText('This was deleted or no longer exists.')).toBeVisible();
  await waitFor(async () => expect(await findCacheKey()).toBeUndefined());
});

test("losing the session clears the member's cached responses", async () => {
  const app = await renderLoadedQuery();
  refuseRoute(app, 'GET /me', 401, 'session_revoked');
  refuseRoute(app, ROUTE, 503, 'service_unavailable');

  await app.restart();

  await waitFor(async () => expect(await findCacheKey()).toBeUndefined());
  expect(screen.queryByText('First response')).toBeNull();
});

test('an unreadable cache is discarded', async () => {
  const app = await renderLoadedQuery();
  await app.setOnline(false);
  await AsyncStorage.setItem(await findCacheKey(), '{');

  await app.restart();

  expect(await getView().findByText(/Can't connect/)).toBeVisible();
  expect(await findCacheKey()).toBeUndefined();
});
