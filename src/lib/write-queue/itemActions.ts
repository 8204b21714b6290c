import type { AppThunk } from '@/lib/redux';

import { removeItem, updateItem } from './queueStorage';
import type { QueueItem } from './writeQueueSlice';
import { getPhotoNames } from './writes';

/** Makes a failed item pending again. */
export function retryItem(item: QueueItem): AppThunk<Promise<void>> {
  return updateItem(item.id, { failure: null, internalErrorCount: 0 });
}

/** Removes an item and deletes its photos. */
export function discardItem(item: QueueItem): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await dispatch(removeItem(item.id));
    // A leftover file must not turn a finished write into a failure.
    await services.photos.deletePhotos(getPhotoNames(item.write)).catch(() => undefined);
  };
}
