export { discardItem, retryItem } from './itemActions';
export { startWriteQueueListeners } from './queueListeners';
export { discardUnreadableQueue, loadWriteQueue } from './queueStorage';
export { type SubmitOptions, submitWrite } from './submitWrite';
export { useQueueItems } from './useQueueItems';
export {
  hasKind,
  type QueueItem,
  selectIsQueueUnreadable,
  selectQueueItems,
  selectStoredItems,
  writeQueueSlice,
  writeSent,
} from './writeQueueSlice';
export { getPhotoNames } from './writes';
export type { Write, WriteOf, WriteResponse } from './writes';
