import { ErrorState } from './ErrorState';

/** Renders `children(data)` once an RTK Query result has data for its current arguments. */
export function QueryContent({ query, children }) {
  if (query.isError) {
    return <ErrorState onRetry={query.refetch} />;
  }
  return query.currentData === undefined ? null : children(query.currentData);
}
