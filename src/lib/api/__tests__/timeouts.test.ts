import { AxiosError } from 'axios';

import { createStore } from '@/store';

import { createTestDevice } from '../../../../tests/support/createTestDevice';
import { api } from '..';

jest.useFakeTimers();

test.each([
  ['listPosts', 10_000, {}],
  ['uploadImage', 30_000, { imageUpload: new FormData() }],
])('%s times out after %i ms', async (endpointName, expectedTimeoutMs, argument) => {
  const httpAdapter = jest.fn().mockRejectedValue(new AxiosError('Timeout', AxiosError.ETIMEDOUT));
  const store = createStore({ ...createTestDevice().services, httpAdapter });

  const { error } = await store.dispatch(api.endpoints[endpointName].initiate(argument));

  expect(httpAdapter.mock.lastCall[0].timeout).toBe(expectedTimeoutMs);
  expect(error).toEqual({ status: null, code: 'timeout' });
});
