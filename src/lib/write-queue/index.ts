export { discardItem, retryItem } from './itemActions';
export { startWriteQueueListeners } from './queueListeners';
export { loadWriteQueue } from './queueStorage';
export { submitWrite } from './submitWrite';
export { useQueueItems } from './useQueueItems';
export {
  hasKind,
  type QueueItem,
  selectIsQueueUnreadable,
  selectQueueItems,
  selectStoredItems,
  writeQueueSlice,
  type WriteResult,
  writeSent,
} from './writeQueueSlice';
export { getPhotoNames } from './writes';
export type { Write, WriteKind, WriteOf, WriteResponse } from './writes';
