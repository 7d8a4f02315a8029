import { WorkspaceSyncContext, type SyncTaskState } from '@/providers/WorkspaceSyncContext';

import { useRequiredContext } from '../useRequiredContext';

/** Why a list that has never been cached is still missing, and how to try again. */
export function useWorkspaceSyncState(): SyncTaskState {
  return useRequiredContext(WorkspaceSyncContext, 'WorkspaceSyncContext');
}
