import { useCallback, useEffect, useRef } from 'react';

import { logError } from '@/lib/logError';
import {
  deletePresence,
  PRESENCE_REFRESH_INTERVAL_MS,
  publishPresence,
} from '@/services/api/presence';

import { useMember } from '../session/useMember';
import { useIsOnline } from '../useIsOnline';
import { useServices } from '../useServices';

function logPresenceError(error: unknown): void {
  logError('Presence was not written', error);
}

/** Tells colleagues that this agent is typing a reply. */
export function usePresencePublisher(conversationId: string): {
  reportTyping: () => void;
  reportIdle: () => void;
} {
  const { documents } = useServices();
  const { id, workspaceId } = useMember().agent;
  const isOnline = useIsOnline();
  const publishedAt = useRef<number | null>(null);

  const reportIdle = useCallback(() => {
    if (publishedAt.current !== null) {
      publishedAt.current = null;
      deletePresence(documents, { id, workspaceId }).catch(logPresenceError);
    }
  }, [documents, id, workspaceId]);

  useEffect(() => reportIdle, [reportIdle]);

  function reportTyping(): void {
    if (isOnline && Date.now() - (publishedAt.current ?? 0) > PRESENCE_REFRESH_INTERVAL_MS) {
      publishedAt.current = Date.now();
      publishPresence(documents, { id, workspaceId }, conversationId).catch(logPresenceError);
    }
  }

  return { reportTyping, reportIdle };
}
