import AsyncStorage from '@react-native-async-storage/async-storage';
import { AxiosError } from 'axios';

import { createStore, startStore } from '@/store';

import { FakeApiError } from '../../../../dev/fake-api/responses';
import { createTestDevice } from '../../../../tests/support/createTestDevice';
import { selectQueueItems, submitWrite } from '..';

export const createCommentWrite = (body) => ({
  kind: 'createComment',
  comment: { postId: 'post-1', body },
});

export const createPostWrite = (body, photoNames = []) => ({
  kind: 'createPost',
  post: { board: 'free', title: 'Title', body },
  photoNames,
});

export function createResponseError(status, code, headers = {}) {
  return new AxiosError(code, AxiosError.ERR_BAD_RESPONSE, undefined, undefined, {
    status,
    headers,
    data: { code },
  });
}

/** Replaces the write routes with ones that store each `Idempotency-Key` once, as the server does. */
function createRecordingServer(routes) {
  const server = { rows: [], photoNamesByImageId: new Map(), uploadCount: 0, currentKey: null };

  function insertRow({ body, user }) {
    const existingRow = server.rows.find(({ key }) => key === server.currentKey);
    if (existingRow) return existingRow;

    const photoNames = (body.imageIds ?? []).map((id) => server.photoNamesByImageId.get(id));
    if (photoNames.includes(undefined)) throw new FakeApiError(422, 'image_not_found');
    const row = { key: server.currentKey, body: body.body, photoNames, author: user.nickname };
    server.rows.push(row);
    return row;
  }

  routes['POST /posts'] = insertRow;
  routes['POST /comments'] = insertRow;
  routes['POST /images'] = ({ body }) => {
    const id = `image-${++server.uploadCount}`;
    server.photoNamesByImageId.set(id, body.get('file').name);
    return { id };
  };
  return server;
}

/** Runs the store, without any screen, against a recording server. Requires fake timers. */
export async function createQueueHarness() {
  const device = createTestDevice();
  const server = createRecordingServer(device.fakeApi.routes);
  let stopProcess;

  const harness = {
    device,
    server,
    store: null,
    getItems: () => selectQueueItems(harness.store.getState()),
    getBodies: () => server.rows.map(({ body }) => body),
    submit: (...parameters) => harness.store.dispatch(submitWrite(...parameters)),
    async setOnline(isOnline) {
      device.services.connectivity.setOnline(isOnline);
      await jest.advanceTimersByTimeAsync(0);
    },
    /** Ends the process: no response reaches it afterwards. */
    stop: () => stopProcess(),
    async restart() {
      stopProcess();
      await startProcess();
    },
  };

  async function startProcess() {
    let isRunning = true;
    const httpAdapter = (config) => {
      server.currentKey = config.headers['Idempotency-Key'];
      return device.services
        .httpAdapter(config)
        .finally(() => (isRunning ? undefined : new Promise(() => {})));
    };
    harness.store = createStore({ ...device.services, httpAdapter });
    const stopStore = await harness.store.dispatch(startStore());
    stopProcess = () => {
      isRunning = false;
      stopStore();
    };
    await jest.advanceTimersByTimeAsync(0);
  }

  await AsyncStorage.clear();
  await device.storeAccount('member');
  await startProcess();
  return harness;
}
