import { addListener } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';

import { toApiError } from '@/lib/api';
import { createLocalError } from '@/lib/api/apiError';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/createHttpClient';
import { selectIsOnline } from '@/lib/app-status';
import type { AppThunk } from '@/lib/redux';
import { selectAccountKey } from '@/lib/session';

import { removeItem, updateQueue } from './queueStorage';
import { attemptFinished, type QueueItem, type WriteResult } from './writeQueueSlice';
import type { Write } from './writes';

/** At most 1.2 MB as UTF-8. Android cannot read an AsyncStorage row above 2 MB. */
const MAX_QUEUE_CHARACTERS = 400_000;

function enqueueItem(item: QueueItem): AppThunk<Promise<void>> {
  return updateQueue((items) => {
    const changedItems = [...items.filter(({ id }) => id !== item.id), item];
    if (JSON.stringify(changedItems).length > MAX_QUEUE_CHARACTERS) {
      throw createLocalError('queue_full');
    }
    return changedItems;
  });
}

/** Resolves as pending after the request timeout, or once this or an earlier item is deferred. */
function waitForResult(itemId: string): AppThunk<Promise<WriteResult>> {
  return (dispatch) =>
    new Promise((resolve) => {
      const timer = setTimeout(() => finish({ status: 'pending' }), REQUEST_TIMEOUT_MS);
      const unsubscribe = dispatch(
        addListener({
          actionCreator: attemptFinished,
          effect({ payload }) {
            if (payload.itemId === itemId || payload.result.status === 'pending') {
              finish(payload.result);
            }
          },
        }),
      ) as unknown as () => void;

      function finish(result: WriteResult): void {
        clearTimeout(timer);
        unsubscribe();
        resolve(result);
      }
    });
}

export interface SubmitOptions {
  /** The failed item that the write replaces. After a refusal it stays, with the new content. */
  failedItemId?: string;
  /** Runs as soon as the write is on disk. */
  onQueued?: () => void;
  /** Awaited before a refused write leaves the disk, so that the caller can store it elsewhere. */
  onRefused?: () => Promise<void>;
}

/**
 * Stores `write` in the queue and, if online, waits for the server's answer. Never rejects.
 *
 * After `sent` or `pending` the queue owns the write's photos. After `refused` the caller still
 * holds the input, so the write does not stay in the queue.
 */
export function submitWrite<Submitted extends Write>(
  write: Submitted,
  { failedItemId, onQueued, onRefused }: SubmitOptions = {},
): AppThunk<Promise<WriteResult<Submitted['kind']>>> {
  return async (dispatch, getState) => {
    const accountKey = selectAccountKey(getState());
    if (accountKey === null) return { status: 'refused', error: createLocalError('unauthorized') };

    const item: QueueItem = {
      id: failedItemId ?? randomUUID(),
      accountKey,
      createdAt: Date.now(),
      write,
      failure: null,
      internalErrorCount: 0,
      uploadedImageIds: {},
    };
    try {
      await dispatch(enqueueItem(item));
      onQueued?.();
      if (!selectIsOnline(getState())) return { status: 'pending' };

      const result = await dispatch(waitForResult(item.id));
      if (result.status === 'refused' && !failedItemId) {
        await onRefused?.();
        await dispatch(removeItem(item.id));
      }
      return result as WriteResult<Submitted['kind']>;
    } catch (error) {
      return { status: 'refused', error: toApiError(error) };
    }
  };
}
