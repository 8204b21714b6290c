import { z } from 'zod';

import { apiErrorSchema, createLocalError } from '@/lib/api/apiError';
import type { AppThunk } from '@/lib/redux';
import { createStoredValue } from '@/lib/storage';

import { type QueueItem, queueStored, selectStoredItems } from './writeQueueSlice';
import type { Write } from './writes';

const storedQueue = createStoredValue<QueueItem[]>({
  key: 'writeQueue',
  version: 1,
  schema: z.array(
    z.object({
      id: z.string(),
      accountKey: z.string(),
      createdAt: z.number(),
      // The server validates the rest of a write.
      write: z.looseObject({ kind: z.string() }).transform((write) => write as Write),
      failure: apiErrorSchema.nullable(),
      internalErrorCount: z.number(),
      uploadedImageIds: z.record(z.string(), z.string()),
    }),
  ),
});

/** Resolves to whether the stored queue could be read. Until then, every update is refused. */
export function loadWriteQueue(): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { runQueueUpdate }) =>
    runQueueUpdate(async () => {
      const items = await storedQueue.read().catch(() => undefined);
      if (items !== undefined) dispatch(queueStored(items ?? []));
      return items !== undefined;
    });
}

/** Replaces a queue that cannot be read with an empty one. The member must have confirmed it. */
export function discardUnreadableQueue(): AppThunk<Promise<void>> {
  return (dispatch, getState, { runQueueUpdate }) =>
    runQueueUpdate(async () => {
      if (selectStoredItems(getState()) !== null) return;
      await storedQueue.remove();
      dispatch(queueStored([]));
    });
}

/**
 * Writes the result of `change` to disk and only then to the store, so that an item is never
 * shown or sent before it is stored. Rejects with an `ApiError` and changes nothing on failure.
 */
export function updateQueue(change: (items: QueueItem[]) => QueueItem[]): AppThunk<Promise<void>> {
  return (dispatch, getState, { runQueueUpdate }) =>
    runQueueUpdate(async () => {
      const items = selectStoredItems(getState());
      if (items === null) throw createLocalError('queue_unreadable');

      const changedItems = change(items);
      await storedQueue.write(changedItems).catch(() => {
        throw createLocalError('storage_failed');
      });
      dispatch(queueStored(changedItems));
    });
}

export function updateItem(itemId: string, changes: Partial<QueueItem>): AppThunk<Promise<void>> {
  return updateQueue((items) =>
    items.map((item) => (item.id === itemId ? { ...item, ...changes } : item)),
  );
}

export function removeItem(itemId: string): AppThunk<Promise<void>> {
  return updateQueue((items) => items.filter(({ id }) => id !== itemId));
}
