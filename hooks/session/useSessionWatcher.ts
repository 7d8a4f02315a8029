import { useEffect, useState } from 'react';

import { i18n } from '@/lib/i18n';
import { watchSession, type Session } from '@/services/session/watchSession';
import { useSessionStore } from '@/stores/sessionStore';

import { useServices } from '../useServices';

function applySession(session: Session): void {
  if (session.status === 'member' && session.agent.locale !== i18n.language) {
    void i18n.changeLanguage(session.agent.locale);
  }
  useSessionStore.setState({ session });
}

/** Keeps the session store current. A database that does not open is thrown to the error boundary. */
export function useSessionWatcher(): void {
  const services = useServices();
  const [startError, setStartError] = useState<Error | null>(null);

  useEffect(() => {
    const controller = new AbortController();
    watchSession(services, controller.signal, applySession).catch(setStartError);
    return () => {
      controller.abort();
      applySession({ status: 'restoring' });
    };
  }, [services]);

  if (startError !== null) {
    throw startError;
  }
}
