import { useCallback } from 'react';

import { flushOutbox } from '@/services/sync/flushOutbox';
import type { SyncContext } from '@/services/sync/syncContext';

import { useMember } from '../session/useMember';
import { useServices } from '../useServices';
import { useSyncTask } from '../useSyncTask';

export function useOutboxFlush(): void {
  const { functions } = useServices();
  const { id, workspaceId, displayName } = useMember().agent;

  useSyncTask(
    useCallback(
      (context: SyncContext) =>
        flushOutbox({ ...context, functions, author: { id, workspaceId, displayName } }),
      [functions, id, workspaceId, displayName],
    ),
  );
}
