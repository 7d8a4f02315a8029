import { useCallback, useState } from 'react';

import type { Invite } from '@/domain/models/invite';
import type { SyncTaskState } from '@/providers/WorkspaceSyncContext';
import type { SyncContext } from '@/services/sync/syncContext';
import { watchInvites } from '@/services/sync/watchInvites';

import { useMember } from '../session/useMember';
import { useSyncTask } from '../useSyncTask';

/** The workspace's pending and expired invites. */
export function useInvites(): SyncTaskState & { invites: Invite[] } {
  const workspaceId = useMember().workspace.id;
  const [invites, setInvites] = useState<Invite[]>([]);
  const syncState = useSyncTask(
    useCallback(
      (context: SyncContext) => watchInvites(context, workspaceId, setInvites),
      [workspaceId],
    ),
  );
  return { ...syncState, invites };
}
