import { use } from 'react';

import { WorkspaceSyncContext, type SyncTaskState } from '@/providers/WorkspaceSyncContext';

/** Why a list that has never been cached is still missing, and how to try again. */
export function useWorkspaceSyncState(): SyncTaskState {
  const syncState = use(WorkspaceSyncContext);
  if (syncState === null) {
    throw new Error('useWorkspaceSyncState requires a WorkspaceSyncContext ancestor');
  }
  return syncState;
}
