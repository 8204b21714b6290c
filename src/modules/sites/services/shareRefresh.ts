import type { QueryState } from '@/lib/server-data';

/** Returns `query` with a `refresh` that also refreshes `otherQuery`, for a screen with both. */
export function shareRefresh<Query extends QueryState<unknown>>(
  query: Query,
  otherQuery: QueryState<unknown>,
): Query {
  return {
    ...query,
    async refresh() {
      await Promise.all([query.refresh(), otherQuery.refresh()]);
    },
  };
}
