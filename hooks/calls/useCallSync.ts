import { useCallback } from 'react';

import type { SyncTaskState } from '@/providers/WorkspaceSyncContext';
import { createCallStream } from '@/services/sync/callStream';
import type { SyncContext } from '@/services/sync/syncContext';
import { watchStream } from '@/services/sync/syncStream';

import { useMember } from '../session/useMember';
import { useSyncTask } from '../useSyncTask';

/** Keeps the workspace's call logs cached while the component is mounted. */
export function useCallSync(): SyncTaskState {
  const workspaceId = useMember().workspace.id;
  return useSyncTask(
    useCallback(
      (context: SyncContext) => watchStream(context, createCallStream(workspaceId)),
      [workspaceId],
    ),
  );
}
