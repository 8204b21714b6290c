export { type Page, updateListPages } from './pagedApi';
export { cachedEndpointsCleared, readCacheSlice } from './readCacheSlice';
export { loadReadCache, startServerDataListeners } from './readCacheStorage';
export { type PagedQueryState, usePagedQuery } from './usePagedQuery';
export type { QueryState } from './useQueryState';
export { useServerQuery } from './useServerQuery';
