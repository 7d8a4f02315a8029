import { countUnreadConversations } from '@/services/cache/inbox';

import { useMember } from '../session/useMember';
import { useCacheQuery } from '../useCacheQuery';

export function useUnreadCount(): number {
  const agentId = useMember().agent.id;
  const countQuery = useCacheQuery({
    queryKey: ['unreadCount', agentId],
    tables: ['conversations'],
    read: (database) => countUnreadConversations(database, agentId),
  });
  return countQuery.data ?? 0;
}
