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
  writeQueueSlice,
  type WriteResult,
  writeSent,
} from './writeQueueSlice';
export type { Write, WriteKind, WriteOf, WriteResponse } from './writes';
