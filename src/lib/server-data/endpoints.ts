import { skipToken } from '@reduxjs/toolkit/query';
import type { TypedUseQuery } from '@reduxjs/toolkit/query/react';

import type { ApiBaseQuery } from '@/lib/api/baseApi';

import type { CacheEntry } from './readCacheSlice';
import type { QueryOptions } from './useQueryState';

/** A generated query, such as `api.endpoints.getPost`. */
export interface QueryEndpoint<Argument, Data> {
  name: string;
  useQuery: TypedUseQuery<NoInfer<Data>, NoInfer<Argument>, ApiBaseQuery>;
  Types: { QueryArg: Argument; ResultType: Data };
}

/** Returns the read cache key of a request, or null if the request is not cached. */
export function getCacheKey(
  endpointName: string,
  argument: unknown,
  { isCached }: QueryOptions,
): string | null {
  return isCached && argument !== skipToken ? endpointName + JSON.stringify(argument ?? {}) : null;
}

/** Returns the argument from which `getCacheKey` built the key of `entry`. */
export function parseCacheArgument<Argument>({ key, endpointName }: CacheEntry): Argument {
  return JSON.parse(key.slice(endpointName.length)) as Argument;
}
