import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';

import { toApiError } from '@/lib/api';
import { appResumed, appStarted, connectionRestored, selectIsOnline } from '@/lib/app-status';
import type { RootState, StartListening } from '@/lib/redux';
import { accountDeleted, signedIn } from '@/lib/session';

import { attemptItem } from './attemptItem';
import { discardItem } from './itemActions';
import { getRetryDelayMs } from './retryPolicy';
import { attemptFinished, type QueueItem, selectQueueItems } from './writeQueueSlice';

function selectPendingItems(state: RootState): QueueItem[] {
  return selectQueueItems(state).filter(({ failure }) => failure === null);
}

function selectNextItem(state: RootState): QueueItem | undefined {
  return selectIsOnline(state) ? selectPendingItems(state)[0] : undefined;
}

/** A new or retried item ends a backoff too, because the member is waiting for its result. */
function shouldEndBackoff(action: UnknownAction, state: RootState, previous: RootState): boolean {
  return (
    isAnyOf(appResumed, connectionRestored, signedIn)(action) ||
    selectPendingItems(state).length > selectPendingItems(previous).length
  );
}

export function startWriteQueueListeners(startListening: StartListening): void {
  // The only sender: one item at a time, oldest first, for the lifetime of the store.
  startListening({
    actionCreator: appStarted,
    async effect(_action, { condition, dispatch, getState, signal }) {
      let retryCount = 0;
      while (!signal.aborted) {
        const item = selectNextItem(getState());
        if (!item) {
          await condition((_anyAction, state) => selectNextItem(state) !== undefined);
          continue;
        }
        try {
          const result = await dispatch(attemptItem(item));
          dispatch(attemptFinished({ itemId: item.id, result }));
          retryCount = 0;
        } catch (error) {
          dispatch(attemptFinished({ itemId: item.id, result: { status: 'pending' } }));
          await condition(shouldEndBackoff, getRetryDelayMs(toApiError(error), retryCount));
          retryCount += 1;
        }
      }
    },
  });

  startListening({
    actionCreator: accountDeleted,
    async effect(_action, { dispatch, getOriginalState }) {
      const items = selectQueueItems(getOriginalState());
      await Promise.all(items.map((item) => dispatch(discardItem(item))));
    },
  });
}
