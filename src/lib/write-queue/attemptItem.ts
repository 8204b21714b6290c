import { type ApiError, toApiError } from '@/lib/api';
import type { AppThunk } from '@/lib/redux';

import { discardItem } from './itemActions';
import { updateItem } from './queueStorage';
import { isRetryable } from './retryPolicy';
import { sendItem } from './sendItem';
import { type QueueItem, type WriteResult, writeSent } from './writeQueueSlice';
import type { WriteKind } from './writes';

const DELETION_KINDS: WriteKind[] = ['deletePost', 'deleteComment', 'deleteBlock'];

function recordSuccess(item: QueueItem, response: unknown): AppThunk<Promise<WriteResult>> {
  return async (dispatch) => {
    dispatch(writeSent({ item, response }));
    await dispatch(discardItem(item));
    return { status: 'sent', response };
  };
}

function recordError(item: QueueItem, error: ApiError): AppThunk<Promise<WriteResult>> {
  return async (dispatch) => {
    if (error.code === 'not_found' && DELETION_KINDS.includes(item.write.kind)) {
      return dispatch(recordSuccess(item, undefined));
    }
    const internalErrorCount = item.internalErrorCount + (error.status === 500 ? 1 : 0);
    if (isRetryable(error, internalErrorCount)) {
      if (error.status === 500) await dispatch(updateItem(item.id, { internalErrorCount }));
      throw error;
    }
    // A refused like has no draft to keep.
    const isLike = item.write.kind === 'setLike';
    await dispatch(isLike ? discardItem(item) : updateItem(item.id, { failure: error }));
    return { status: 'refused', error };
  };
}

/** Sends `item` once and stores the outcome. Rejects with an `ApiError` if it stays pending. */
export function attemptItem(item: QueueItem): AppThunk<Promise<WriteResult>> {
  return (dispatch) =>
    dispatch(sendItem(item)).then(
      (response) => dispatch(recordSuccess(item, response)),
      (error: unknown) => dispatch(recordError(item, toApiError(error))),
    );
}
