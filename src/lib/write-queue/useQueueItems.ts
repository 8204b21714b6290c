import { shallowEqual } from 'react-redux';

import { useAppSelector } from '@/lib/redux';

import { hasKind, type QueueItem, selectQueueItems } from './writeQueueSlice';
import type { WriteKind } from './writes';

/** Returns the member's pending and failed items of `kind`. Other kinds cause no re-render. */
export function useQueueItems<Kind extends WriteKind>(kind: Kind): QueueItem<Kind>[] {
  return useAppSelector(
    (state) => selectQueueItems(state).filter((item) => hasKind(item, kind)),
    shallowEqual,
  );
}
