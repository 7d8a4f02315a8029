import { useCallback, useState } from 'react';

import { watchPresence, type Presence } from '@/services/api/presence';
import { consumeListener, runWithRetry, type SyncContext } from '@/services/sync/syncContext';

import { useMember } from '../session/useMember';
import { useNow } from '../useNow';
import { useSyncTask } from '../useSyncTask';
import { useAgentNames } from '../workspace/useAgentNames';

/** The display names of the colleagues who are typing a reply in this conversation. */
export function useReplyingColleagues(conversationId: string): string[] {
  const { id: ownId, workspaceId } = useMember().agent;
  const agentNames = useAgentNames();
  const [presences, setPresences] = useState<Presence[]>([]);

  useSyncTask(
    useCallback(
      (context: SyncContext) =>
        runWithRetry(context, `watch presence in ${conversationId}`, () =>
          consumeListener<Presence[]>(
            context.signal,
            (observer) => watchPresence(context.documents, workspaceId, conversationId, observer),
            (allPresences) =>
              setPresences(
                allPresences.filter(
                  ({ agentId, expiresAt }) => agentId !== ownId && expiresAt > Date.now(),
                ),
              ),
          ),
        ),
      [workspaceId, conversationId, ownId],
    ),
  );

  const now = useNow(Math.max(0, ...presences.map(({ expiresAt }) => expiresAt)));
  return presences
    .filter(({ expiresAt }) => expiresAt >= now)
    .flatMap(({ agentId }) => agentNames.get(agentId) ?? []);
}
