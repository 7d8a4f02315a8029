import { useCallback } from 'react';

import type { SyncTaskState } from '@/providers/WorkspaceSyncContext';
import type { SyncContext } from '@/services/sync/syncContext';
import { syncWorkspace } from '@/services/sync/syncWorkspace';
import { reportSyncStatus } from '@/stores/connectivityStore';

import { useMember } from '../session/useMember';
import { useSyncTask } from '../useSyncTask';

export function useWorkspaceSync(): SyncTaskState {
  const workspaceId = useMember().workspace.id;
  return useSyncTask(
    useCallback(
      (context: SyncContext) =>
        syncWorkspace({ ...context, onSyncStatus: reportSyncStatus }, workspaceId),
      [workspaceId],
    ),
  );
}
