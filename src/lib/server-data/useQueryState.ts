import { useEffect, useMemo, useState } from 'react';

import { type ApiError, toApiError } from '@/lib/api';
import { useAppDispatch, useAppSelector } from '@/lib/redux';

import {
  cacheEntryRemoved,
  cacheEntrySaved,
  createCacheEntry,
  selectCacheEntry,
} from './readCacheSlice';

export interface QueryState<Data> {
  /** The latest response for the current argument, or its cached copy. */
  data: Data | undefined;
  /** When `data` was received, in epoch milliseconds. */
  savedAt: number | undefined;
  /** The failure of the latest finished request. `data` can be present alongside it. */
  error: ApiError | undefined;
  isFetching: boolean;
  /** True only during `refresh`, so that a background refetch shows no spinner. */
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

export interface QueryOptions {
  /** Stores the response on the phone, for cold starts and for use without a connection. */
  isCached?: boolean;
}

interface QuerySource<Data> {
  endpointName: string;
  /** Null disables the read cache. */
  cacheKey: string | null;
  data: Data | undefined;
  fulfilledTimeStamp: number | undefined;
  error: unknown;
  isFetching: boolean;
  refetch(): PromiseLike<unknown>;
}

const ACCESS_LOST_STATUSES: (number | null)[] = [403, 404, 410];

/** Combines the result of an RTK Query hook with the read cache. */
export function useQueryState<Data>(source: QuerySource<Data>): QueryState<Data> {
  const { endpointName, cacheKey, data, fulfilledTimeStamp, isFetching } = source;
  const dispatch = useAppDispatch();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const error = useMemo(
    () => (source.error ? toApiError(source.error) : undefined),
    [source.error],
  );
  const isAccessLost = error !== undefined && ACCESS_LOST_STATUSES.includes(error.status);
  const cacheEntry = useAppSelector((state) =>
    data === undefined ? selectCacheEntry(state, cacheKey) : undefined,
  );

  useEffect(() => {
    if (cacheKey === null) return;
    if (isAccessLost) {
      dispatch(cacheEntryRemoved(cacheKey));
    } else if (data !== undefined && fulfilledTimeStamp !== undefined) {
      const fields = { key: cacheKey, endpointName, data, savedAt: fulfilledTimeStamp };
      dispatch(cacheEntrySaved(createCacheEntry(fields)));
    }
  }, [cacheKey, data, dispatch, endpointName, fulfilledTimeStamp, isAccessLost]);

  return {
    data: isAccessLost ? undefined : (data ?? (cacheEntry?.data as Data | undefined)),
    savedAt: cacheEntry?.savedAt ?? fulfilledTimeStamp,
    error,
    isFetching,
    isRefreshing,
    async refresh() {
      setIsRefreshing(true);
      await source.refetch();
      setIsRefreshing(false);
    },
  };
}
