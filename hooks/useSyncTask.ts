import { useEffect, useMemo, useState } from 'react';

import { AppError } from '@/domain/errors';
import type { SyncTaskState } from '@/providers/WorkspaceSyncContext';
import type { SyncContext } from '@/services/sync/syncContext';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';

const OFFLINE_ERROR = new AppError('no_connection', 'The device is offline');

/** Runs the memoized `task` while the component is mounted and the device is online. */
export function useSyncTask(task: (context: SyncContext) => Promise<unknown>): SyncTaskState {
  const { cache, documents } = useServices();
  const isOnline = useIsOnline();
  const [error, setError] = useState<unknown>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    const controller = new AbortController();
    task({ cache, documents, signal: controller.signal, onError: setError }).catch(setError);
    return () => {
      controller.abort();
      setError(null);
    };
  }, [task, cache, documents, isOnline, restartCount]);

  return useMemo(
    () => ({
      error: isOnline ? error : OFFLINE_ERROR,
      restart: () => setRestartCount((count) => count + 1),
    }),
    [error, isOnline],
  );
}
