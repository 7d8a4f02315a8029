import { useCallback } from 'react';

import { syncDeviceToken } from '@/services/device/push/deviceTokens';
import type { SyncContext } from '@/services/sync/syncContext';

import { useMember } from '../session/useMember';
import { useServices } from '../useServices';
import { useSyncTask } from '../useSyncTask';

/** An agent who turned notifications off is not asked for the permission. */
export function usePushRegistration(): void {
  const { push } = useServices();
  const { id: agentId, pushEnabled } = useMember().agent;

  useSyncTask(
    useCallback(
      async (context: SyncContext) => {
        if (pushEnabled) {
          await syncDeviceToken(context, push, agentId);
        }
      },
      [push, agentId, pushEnabled],
    ),
  );
}
