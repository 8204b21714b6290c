import { type SkipToken, skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { ApiTag } from '@/lib/api';

import { getCacheKey, type QueryEndpoint } from './endpoints';
import { type Page, pagedApi } from './pagedApi';
import { type QueryOptions, type QueryState, useQueryState } from './useQueryState';

/** `data` is the first page, which is also the only one that is cached. */
export interface PagedQueryState<Item, Data = Page<Item>> extends QueryState<Data> {
  /** The items of all loaded pages. */
  items: Item[];
  isLoadingMore: boolean;
  hasLoadMoreFailed: boolean;
  loadMore(): void;
}

interface PagedQueryOptions extends QueryOptions {
  /** The tag whose invalidation refetches the list. */
  tag: ApiTag;
}

/** Subscribes to a generated `{items, nextCursor}` query. Render the result with `<PagedList>`. */
export function usePagedQuery<Argument extends object, Data extends Page>(
  endpoint: QueryEndpoint<Argument, Data>,
  argument: NoInfer<Argument> | SkipToken,
  options: PagedQueryOptions,
): PagedQueryState<Data['items'][number], Data> {
  const result = pagedApi.endpoints.listPages.useInfiniteQuery(
    argument === skipToken
      ? skipToken
      : { endpointName: endpoint.name, argument, tag: options.tag },
  );
  const pages = result.currentData?.pages as Data[] | undefined;
  const state = useQueryState<Data>({
    endpointName: endpoint.name,
    cacheKey: getCacheKey(endpoint.name, argument, options),
    data: pages?.[0],
    fulfilledTimeStamp: result.fulfilledTimeStamp,
    error: result.error,
    isFetching: result.isFetching,
    refetch: () => result.refetch({ refetchCachedPages: false }),
  });
  const firstPage = state.data;
  const items = useMemo(
    () => (firstPage ? (pages ?? [firstPage]).flatMap((page) => page.items) : []),
    [firstPage, pages],
  );

  return {
    ...state,
    items,
    isLoadingMore: result.isFetchingNextPage,
    hasLoadMoreFailed: result.isFetchNextPageError,
    loadMore() {
      if (result.hasNextPage && !result.isFetching) void result.fetchNextPage();
    },
  };
}
