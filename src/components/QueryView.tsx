import type { ReactNode } from 'react';

import { useTranslation } from '@/lib/i18n';
import type { QueryState } from '@/lib/server-data';

import { OfflineBanner } from './OfflineBanner';
import { ErrorState, LoadingState } from './ui';

interface QueryFallbackProps {
  query: QueryState<unknown>;
  compact?: boolean;
}

/** The loading or error state of a query that has no data. */
export function QueryFallback({ query, compact }: QueryFallbackProps): ReactNode {
  const { describeError } = useTranslation();
  return query.error && !query.isFetching ? (
    <ErrorState message={describeError(query.error)} onRetry={query.refresh} compact={compact} />
  ) : (
    <LoadingState compact={compact} />
  );
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** For a section of a screen: smaller states and no offline banner. */
  compact?: boolean;
  children(data: Data): ReactNode;
}

/** Renders the loading, error and offline states of `query` around its data. */
export function QueryView<Data>({ query, compact, children }: QueryViewProps<Data>): ReactNode {
  if (query.data === undefined) return <QueryFallback query={query} compact={compact} />;
  return (
    <>
      {!compact && <OfflineBanner query={query} />}
      {children(query.data)}
    </>
  );
}
