import { z } from 'zod';

import { createStoredValue } from '@/lib/storage';
import type { PushListener } from '@/platform';

import type { PushApi } from './pushApi';

const MAX_DELIVERED_ID_COUNT = 100;

/** Prevents a second delivery when the receipt did not reach the server. */
export const storedDeliveredIds = createStoredValue({
  key: 'deliveredNotificationIds',
  version: 1,
  schema: z.array(z.string()),
});

/** Passes each pending message to `listener` once, oldest first. Calls must not overlap. */
export async function deliverMessages(pushApi: PushApi, listener: PushListener): Promise<void> {
  const { items: messages, nextCursor } = await pushApi.listPending();
  if (messages.length === 0) return;

  let deliveredIds = (await storedDeliveredIds.read().catch(() => null)) ?? [];
  for (const message of messages) {
    if (deliveredIds.includes(message.id)) continue;
    await listener(message);
    deliveredIds = [...deliveredIds, message.id].slice(-MAX_DELIVERED_ID_COUNT);
    // A full disk must not prevent the receipt.
    await storedDeliveredIds.write(deliveredIds).catch(() => undefined);
  }
  await pushApi.markDelivered({ notificationIds: messages.map(({ id }) => id) });

  if (nextCursor !== null) await deliverMessages(pushApi, listener);
}
