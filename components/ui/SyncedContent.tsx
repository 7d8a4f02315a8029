import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useWorkspaceSyncState } from '@/hooks/workspace/useWorkspaceSyncState';

import { LoadError } from './LoadError';

interface SyncedContentProps<T> {
  /** `data` is null until the workspace sync has cached it. */
  query: UseQueryResult<T | null>;
  skeleton: ReactElement;
  children: (data: T) => ReactElement;
}

export function SyncedContent<T>({
  query,
  skeleton,
  children,
}: SyncedContentProps<T>): ReactElement {
  const syncState = useWorkspaceSyncState();

  if (query.data) {
    return children(query.data);
  }
  if (query.isError) {
    return <LoadError error={query.error} onRetry={query.refetch} />;
  }
  if (query.isSuccess && syncState.error !== null) {
    return <LoadError error={syncState.error} onRetry={syncState.restart} />;
  }
  return skeleton;
}
