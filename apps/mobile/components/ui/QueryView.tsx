import type { ReactNode } from 'react';
import { FailureView, LoadingView } from './StatusViews';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  children: (data: Data) => ReactNode;
}

/** Shows whatever data there is, also when a refresh failed; otherwise the wait or the failure. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <FailureView error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingView />
  );
}
