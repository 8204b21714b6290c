import { createFakeNotification } from '../../../../dev/fake-api/notifications';
import { createFakeBackgroundScheduler } from '../../../../dev/services/createFakeNotificationServices';
import { createFakeRealtimeClient } from '../../../../dev/services/createFakeRealtimeClient';
import { createServerPushGateway, RETRY_DELAY_MS } from '../services/createServerPushGateway';
import { createPushApi } from '../services/pushApi';

jest.mock('../services/pushApi');
jest.useFakeTimers();

const MESSAGE = createFakeNotification({ id: 'message-1', type: 'reply' });

async function failOneFetch() {
  const listPending = jest.fn().mockResolvedValue({ items: [], nextCursor: null });
  createPushApi.mockResolvedValue({ listPending, putToken: jest.fn(), markDelivered: jest.fn() });
  const realtime = createFakeRealtimeClient();
  const gateway = createServerPushGateway({ realtime }, createFakeBackgroundScheduler());
  const listener = jest.fn();
  const unsubscribe = gateway.onReceive(listener);
  await gateway.register('token');

  listPending.mockRejectedValueOnce(new Error('timeout'));
  realtime.emit('notification:new', { notificationId: MESSAGE.id });
  await jest.advanceTimersByTimeAsync(0);
  listPending.mockClear().mockResolvedValue({ items: [MESSAGE], nextCursor: null });
  return { listPending, listener, unsubscribe };
}

test('a failed fetch is retried without another trigger', async () => {
  const { listener } = await failOneFetch();

  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(listener.mock.calls).toEqual([[MESSAGE]]);
});

test('retries stop after a success', async () => {
  const { listPending } = await failOneFetch();

  await jest.advanceTimersByTimeAsync(3 * RETRY_DELAY_MS);

  expect(listPending).toHaveBeenCalledTimes(1);
});

test('retries stop when the last listener is removed', async () => {
  const { listPending, unsubscribe } = await failOneFetch();

  unsubscribe();
  await jest.advanceTimersByTimeAsync(RETRY_DELAY_MS);

  expect(listPending).not.toHaveBeenCalled();
});
