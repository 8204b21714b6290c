import AsyncStorage from '@react-native-async-storage/async-storage';

import { accountDeleted, selectAccountKey, startSession } from '@/lib/session';

import { createNetworkError } from '../../../../tests/support/createTestDevice';
import { discardItem, retryItem } from '..';
import {
  createCommentWrite,
  createPostWrite,
  createQueueHarness,
  createResponseError,
} from './createQueueHarness';

let harness;

beforeEach(async () => {
  jest.useFakeTimers();
  harness = await createQueueHarness();
});

afterEach(() => harness.stop());

/** Answers the next `count` requests to `failingRoute` with `error`. */
function failRequests(failingRoute, error, count = 1) {
  let remainingCount = count;
  harness.device.intercept = ({ route }, send) =>
    route === failingRoute && remainingCount-- > 0 ? Promise.reject(error) : send();
}

async function submitOffline(...writes) {
  await harness.setOnline(false);
  for (const write of writes) await harness.submit(write);
}

async function createFailedItem(write) {
  failRequests('POST /posts', createResponseError(422, 'contact_details_detected'));
  await submitOffline(write);
  await harness.setOnline(true);
  return harness.getItems()[0];
}

async function signInAs(kind) {
  const account = harness.device.fakeApi.data.accounts.find((candidate) => candidate.kind === kind);
  await harness.store.dispatch(startSession(account));
  await jest.advanceTimersByTimeAsync(0);
  return account;
}

const countRequests = (expectedRoute) =>
  harness.device.requests.filter(({ route }) => route === expectedRoute).length;
const pickPhotos = () => harness.device.services.photos.pickPhotos(1);
const countStoredPhotos = () => harness.device.services.photos.storedNames.size;

describe('submitting', () => {
  test('online, the result is the response', async () => {
    expect(await harness.submit(createCommentWrite('A'))).toMatchObject({
      status: 'sent',
      response: { body: 'A' },
    });
  });

  test('offline, the result is pending', async () => {
    await harness.setOnline(false);

    expect(await harness.submit(createCommentWrite('A'))).toEqual({ status: 'pending' });
  });

  test('without a response, the result is pending after ten seconds', async () => {
    harness.device.intercept = () => new Promise(() => {});

    const result = harness.submit(createCommentWrite('A'));
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual({ status: 'pending' });
  });

  test('an immediate refusal goes to the form and leaves it the photos', async () => {
    failRequests('POST /posts', createResponseError(422, 'contact_details_detected'));

    const result = await harness.submit(createPostWrite('A', await pickPhotos()));

    expect(result).toMatchObject({
      status: 'refused',
      error: { code: 'contact_details_detected' },
    });
    expect(harness.getItems()).toEqual([]);
    expect(countStoredPhotos()).toBe(1);
  });

  test('a refused write stays on disk until onRefused has finished', async () => {
    failRequests('POST /posts', createResponseError(422, 'contact_details_detected'));

    void harness.submit(createPostWrite('Only copy'), { onRefused: () => new Promise(() => {}) });
    await jest.advanceTimersByTimeAsync(0);

    expect(await AsyncStorage.getItem('writeQueue')).toContain('Only copy');
  });

  test('a full queue refuses the new write and keeps the others', async () => {
    await submitOffline(createCommentWrite('가'.repeat(399_000)));

    const result = await harness.submit(createCommentWrite('나'.repeat(1_000)));

    expect(result.error.code).toBe('queue_full');
    expect(harness.getItems()).toHaveLength(1);
  });
});

describe('storage', () => {
  test('an item is on disk before its first attempt', async () => {
    let storedText;
    harness.device.intercept = async (_request, send) => {
      storedText = await AsyncStorage.getItem('writeQueue');
      return send();
    };

    await harness.submit(createCommentWrite('Stored first'));

    expect(storedText).toContain('Stored first');
  });

  test('a write that cannot be stored is refused and not sent', async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('Disk full'));

    const result = await harness.submit(createCommentWrite('A'));

    expect(result.error.code).toBe('storage_failed');
    expect(countRequests('POST /comments')).toBe(0);
  });

  test('an unreadable queue is not overwritten', async () => {
    await AsyncStorage.setItem('writeQueue', '{"version":1,"data":[{');
    await harness.restart();

    const result = await harness.submit(createCommentWrite('A'));

    expect(result.error.code).toBe('queue_unreadable');
    expect(await AsyncStorage.getItem('writeQueue')).toBe('{"version":1,"data":[{');
  });

  test('a queue stored in version 1 is sent', async () => {
    const item = {
      id: 'key-1',
      accountKey: selectAccountKey(harness.store.getState()),
      createdAt: 1799366400000,
      write: { kind: 'createComment', comment: { postId: 'post-1', body: 'From version 1' } },
      failure: null,
      internalErrorCount: 0,
      uploadedImageIds: {},
    };
    await AsyncStorage.setItem('writeQueue', JSON.stringify({ version: 1, data: [item] }));

    await harness.restart();

    expect(harness.server.rows).toMatchObject([{ key: 'key-1', body: 'From version 1' }]);
  });
});

describe('retries', () => {
  test('the delay grows while the server is unreachable', async () => {
    failRequests('POST /comments', createNetworkError(), Infinity);

    await harness.submit(createCommentWrite('A'));
    await jest.advanceTimersByTimeAsync(60_000);

    expect(countRequests('POST /comments')).toBeGreaterThanOrEqual(6);
    expect(countRequests('POST /comments')).toBeLessThanOrEqual(8);
  });

  test('a 429 of up to a minute is retried after its Retry-After', async () => {
    failRequests(
      'POST /comments',
      createResponseError(429, 'rate_limited', { 'retry-after': '60' }),
    );

    await harness.submit(createCommentWrite('A'));
    await jest.advanceTimersByTimeAsync(59_000);
    expect(harness.getBodies()).toEqual([]);

    await jest.advanceTimersByTimeAsync(1_000);
    expect(harness.getBodies()).toEqual(['A']);
  });

  test('a post refused by the daily limit does not delay a deletion behind it', async () => {
    failRequests(
      'POST /posts',
      createResponseError(429, 'rate_limited', { 'retry-after': '7200' }),
    );
    await submitOffline(createPostWrite('A'), { kind: 'deletePost', postId: 'post-1' });

    await harness.setOnline(true);

    expect(countRequests('DELETE /posts/post-1')).toBe(1);
    expect(harness.getItems()).toMatchObject([{ failure: { code: 'rate_limited' } }]);
  });

  test('the fifth status 500 fails the item and lets the next one proceed', async () => {
    failRequests('POST /posts', createResponseError(500, 'internal_error'), Infinity);
    await submitOffline(createPostWrite('A'), createCommentWrite('B'));

    await harness.setOnline(true);
    await jest.advanceTimersByTimeAsync(60_000);

    expect(countRequests('POST /posts')).toBe(5);
    expect(harness.getBodies()).toEqual(['B']);
  });

  test("a proxy's page with status 200 does not acknowledge the item", async () => {
    harness.device.intercept = async () => ({ status: 200, headers: {}, data: '<h1>Wi-Fi</h1>' });

    expect(await harness.submit(createCommentWrite('A'))).toEqual({ status: 'pending' });
    expect(harness.getItems()).toMatchObject([{ failure: null }]);
  });

  test('a 503 never fails the item', async () => {
    failRequests('POST /comments', createResponseError(503, 'service_unavailable'), 12);

    await harness.submit(createCommentWrite('A'));
    await jest.advanceTimersByTimeAsync(600_000);

    expect(harness.getBodies()).toEqual(['A']);
  });
});

describe('failed items', () => {
  test('Retry sends the item again', async () => {
    const item = await createFailedItem(createPostWrite('A'));

    await harness.store.dispatch(retryItem(item));
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.getBodies()).toEqual(['A']);
  });

  test("Retry does not wait for another item's backoff", async () => {
    const item = await createFailedItem(createPostWrite('A'));
    failRequests('POST /comments', createResponseError(503, 'service_unavailable'), Infinity);
    await harness.submit(createCommentWrite('B'));

    await harness.store.dispatch(retryItem(item));
    await jest.advanceTimersByTimeAsync(0);

    expect(harness.getBodies()).toEqual(['A']);
  });

  test('an edit replaces the item', async () => {
    const item = await createFailedItem(createPostWrite('A'));

    await harness.submit(createPostWrite('Edited'), { failedItemId: item.id });

    expect(harness.getBodies()).toEqual(['Edited']);
    expect(harness.getItems()).toEqual([]);
  });

  test('Discard removes the item and its photos', async () => {
    const item = await createFailedItem(createPostWrite('A', await pickPhotos()));

    await harness.store.dispatch(discardItem(item));

    expect(harness.getItems()).toEqual([]);
    expect(countStoredPhotos()).toBe(0);
  });
});

describe('photos', () => {
  test('a photo is deleted once its post is acknowledged', async () => {
    await harness.submit(createPostWrite('A', await pickPhotos()));

    expect(countStoredPhotos()).toBe(0);
  });

  test('a retry does not upload a photo again', async () => {
    failRequests('POST /posts', createNetworkError());
    await harness.submit(createPostWrite('A', await pickPhotos()));

    await harness.restart();

    expect(harness.getBodies()).toEqual(['A']);
    expect(harness.server.uploadCount).toBe(1);
  });

  test('a photo that the server has purged is uploaded again', async () => {
    const photoNames = await pickPhotos();
    failRequests('POST /posts', createNetworkError());
    await harness.submit(createPostWrite('A', photoNames));
    harness.server.photoNamesByImageId.clear();

    await harness.restart();

    expect(harness.server.rows).toMatchObject([{ photoNames }]);
  });

  test('a missing photo file fails its post and lets the next item proceed', async () => {
    await submitOffline(createPostWrite('A', ['missing.jpg']), createCommentWrite('B'));

    await harness.setOnline(true);

    expect(harness.getItems()).toMatchObject([{ failure: { code: 'photo_missing' } }]);
    expect(harness.getBodies()).toEqual(['B']);
  });
});

describe('accounts', () => {
  test('items queued under one account are not sent under another', async () => {
    await submitOffline(createCommentWrite('A'));

    await signInAs('moderator');
    await harness.setOnline(true);
    expect(harness.server.rows).toEqual([]);

    const author = await signInAs('member');
    expect(harness.server.rows).toMatchObject([{ body: 'A', author: author.user.nickname }]);
  });

  test('a post is not sent under an account that signed in during its upload', async () => {
    harness.device.intercept = async ({ route }, send) => {
      const response = await send();
      if (route === 'POST /images') await signInAs('moderator');
      return response;
    };

    await harness.submit(createPostWrite('A', await pickPhotos()));

    expect(countRequests('POST /posts')).toBe(0);
  });

  test('a 401 pauses the queue until sign-in', async () => {
    failRequests('POST /comments', createResponseError(401, 'session_revoked'));

    await harness.submit(createCommentWrite('A'));
    await jest.advanceTimersByTimeAsync(600_000);
    expect(countRequests('POST /comments')).toBe(1);

    await signInAs('member');
    expect(harness.getBodies()).toEqual(['A']);
  });

  test('deleting the account erases its items and their photos', async () => {
    await submitOffline(createPostWrite('Unsent text', await pickPhotos()));

    harness.store.dispatch(accountDeleted());
    await jest.advanceTimersByTimeAsync(0);

    expect(await AsyncStorage.getItem('writeQueue')).not.toContain('Unsent text');
    expect(countStoredPhotos()).toBe(0);
  });
});
