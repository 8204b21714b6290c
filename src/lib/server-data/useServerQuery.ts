import type { SkipToken } from '@reduxjs/toolkit/query';

import { getCacheKey, type QueryEndpoint } from './endpoints';
import { type QueryOptions, type QueryState, useQueryState } from './useQueryState';

/** Subscribes to a generated query. Render the result with `<QueryView>`. */
export function useServerQuery<Argument, Data>(
  endpoint: QueryEndpoint<Argument, Data>,
  argument: NoInfer<Argument> | SkipToken,
  options: QueryOptions = {},
): QueryState<Data> {
  const result = endpoint.useQuery(argument);
  return useQueryState<Data>({
    endpointName: endpoint.name,
    cacheKey: getCacheKey(endpoint.name, argument, options),
    data: result.currentData,
    fulfilledTimeStamp: result.fulfilledTimeStamp,
    error: result.error,
    isFetching: result.isFetching,
    refetch: result.refetch,
  });
}
