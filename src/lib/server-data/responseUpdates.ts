import { createNextState } from '@reduxjs/toolkit';

import type { AppThunk, RootState } from '@/lib/redux';

import { parseCacheArgument, type QueryEndpoint } from './endpoints';
import { type Page, pagedApi } from './pagedApi';
import {
  type CacheEntry,
  cacheEntryRemoved,
  cacheEntrySaved,
  createCacheEntry,
} from './readCacheSlice';

function selectEndpointEntries(state: RootState, endpointName: string): CacheEntry[] {
  return state.readCache.filter((entry) => entry.endpointName === endpointName);
}

/** Applies the mutating `updateData` to every response of `endpoint` in the read cache. */
export function updateCachedResponses<Argument, Data>(
  endpoint: QueryEndpoint<Argument, Data>,
  updateData: (data: Data, argument: Argument) => void,
): AppThunk {
  return (dispatch, getState) => {
    for (const entry of selectEndpointEntries(getState(), endpoint.name)) {
      const data = createNextState(entry.data, (draft) => {
        updateData(draft as Data, parseCacheArgument(entry));
      });
      if (data !== entry.data) dispatch(cacheEntrySaved(createCacheEntry({ ...entry, data })));
    }
  };
}

export function removeCachedResponses<Argument, Data>(
  endpoint: QueryEndpoint<Argument, Data>,
  shouldRemove: (argument: Argument) => boolean,
): AppThunk {
  return (dispatch, getState) => {
    for (const entry of selectEndpointEntries(getState(), endpoint.name)) {
      if (shouldRemove(parseCacheArgument(entry))) dispatch(cacheEntryRemoved(entry.key));
    }
  };
}

/** Applies the mutating `updatePages` to every list of `endpoint`, loaded or in the read cache. */
export function updateListPages<Argument, Data extends Page>(
  endpoint: QueryEndpoint<Argument, Data>,
  updatePages: (pages: Data[], argument: Argument) => void,
): AppThunk {
  return (dispatch, getState) => {
    const requests = pagedApi.util.selectCachedArgsForQuery(getState(), 'listPages');
    for (const request of requests.filter(({ endpointName }) => endpointName === endpoint.name)) {
      dispatch(
        pagedApi.util.updateQueryData('listPages', request, ({ pages }) => {
          updatePages(pages as Data[], request.argument as Argument);
        }),
      );
    }
    dispatch(updateCachedResponses(endpoint, (page, argument) => updatePages([page], argument)));
  };
}
