import { useEffect, useState } from 'react';

import { watchSession } from '@/services/session/watchSession';

import { applySession } from './applySession';
import { useServices } from '../useServices';

/**
 * Keeps the session store current, and returns a function that restarts the listeners. A database
 * that does not open is thrown to the error boundary.
 */
export function useSessionWatcher(): () => void {
  const services = useServices();
  const [startError, setStartError] = useState<Error | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    watchSession(services, controller.signal, applySession).catch(setStartError);
    return () => {
      controller.abort();
      applySession({ status: 'restoring' });
    };
  }, [services, restartCount]);

  if (startError !== null) {
    throw startError;
  }
  return () => setRestartCount((count) => count + 1);
}
