import { ErrorState } from './ErrorState.js';
import { Skeleton } from './Skeleton.js';

/** Renders `children(query.data)` once an RTK Query result has data, and `skeleton` or the error until then. */
export function QueryContent({ query, skeleton = <Skeleton />, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <ErrorState error={query.error} onRetry={query.refetch} /> : skeleton;
}
