import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import { api, type ApiTag, toApiError } from '@/lib/api';

export interface Page<Item = unknown> {
  items: Item[];
  nextCursor: string | null;
}

interface ListRequest {
  endpointName: string;
  argument: object;
  tag: ApiTag;
}

type InitiatePageQuery = (
  argument: object,
  options: { subscribe: boolean; forceRefetch: boolean },
) => ThunkAction<{ unwrap(): Promise<Page> }, unknown, unknown, UnknownAction>;

/** The generator emits single-page queries only. `listPages` pages through any one of them. */
export const pagedApi = api.injectEndpoints({
  endpoints: (build) => ({
    listPages: build.infiniteQuery<Page, ListRequest, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      providesTags: (_result, _error, { tag }) => [tag],
      async queryFn({ queryArg: { endpointName, argument }, pageParam }, { dispatch }) {
        const endpoint = api.endpoints[endpointName as keyof typeof api.endpoints];
        const pageQuery = (endpoint.initiate as unknown as InitiatePageQuery)(
          { ...argument, cursor: pageParam ?? undefined },
          { subscribe: false, forceRefetch: true },
        );
        try {
          return { data: await dispatch(pageQuery).unwrap() };
        } catch (error) {
          return { error: toApiError(error) };
        }
      },
    }),
  }),
});
