export type { Page } from './pagedApi';
export { readCacheSlice } from './readCacheSlice';
export { loadReadCache, startServerDataListeners } from './readCacheStorage';
export { removeCachedResponses, updateCachedResponses, updateListPages } from './responseUpdates';
export { type PagedQueryState, usePagedQuery } from './usePagedQuery';
export type { QueryState } from './useQueryState';
export { useServerQuery } from './useServerQuery';
