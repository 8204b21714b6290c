import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '@/lib/api';
import { selectAccountKey } from '@/lib/session';

import type { WriteKind, WriteOf, WriteResponse } from './writes';

export interface QueueItem<Kind extends WriteKind = WriteKind> {
  /** Also the `Idempotency-Key` of every attempt. */
  id: string;
  accountKey: string;
  createdAt: number;
  write: WriteOf<Kind>;
  /** Null while the item is pending. A failed item is not sent until the member retries it. */
  failure: ApiError | null;
  internalErrorCount: number;
  /** Image ids by photo name, so that a retry uploads only the remaining photos. */
  uploadedImageIds: Record<string, string>;
}

export type WriteResult<Kind extends WriteKind = WriteKind> =
  | { status: 'sent'; response: WriteResponse<Kind> }
  | { status: 'pending' }
  | { status: 'refused'; error: ApiError };

interface WriteQueueState {
  /** Mirrors the stored queue of all accounts. Null until it has been read. */
  items: QueueItem[] | null;
}

const initialState: WriteQueueState = { items: null };

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    queueStored(state, action: PayloadAction<QueueItem[]>) {
      state.items = action.payload;
    },
  },
  selectors: {
    selectStoredItems: (state) => state.items,
    selectIsQueueUnreadable: (state) => state.items === null,
  },
});

export const { queueStored } = writeQueueSlice.actions;
export const { selectIsQueueUnreadable, selectStoredItems } = writeQueueSlice.selectors;

/** Dispatched when the server acknowledges an item, before the item leaves the queue. */
export const writeSent = createAction<{ item: QueueItem; response: unknown }>('writeQueue/sent');

/** Dispatched after each attempt, once the queue reflects its result. */
export const attemptFinished = createAction<{ itemId: string; result: WriteResult }>(
  'writeQueue/attemptFinished',
);

/** Selects the signed-in account's items, oldest first. */
export const selectQueueItems = createSelector(
  [selectStoredItems, selectAccountKey],
  (items, accountKey) => (items ?? []).filter((item) => item.accountKey === accountKey),
);

export function hasKind<Kind extends WriteKind>(
  item: QueueItem,
  kind: Kind,
): item is QueueItem & QueueItem<Kind> {
  return item.write.kind === kind;
}
