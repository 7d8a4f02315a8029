import { readInboxCounts, type Assignment } from '@/services/cache/inbox';
import { useInboxStore } from '@/stores/inboxStore';

import { useMember } from '../session/useMember';
import { useCacheQuery } from '../useCacheQuery';

export function useInboxCounts(): Record<Assignment, number> | undefined {
  const agentId = useMember().agent.id;
  const filter = useInboxStore((state) => state.filter);

  return useCacheQuery({
    queryKey: ['inboxCounts', agentId, filter.status, filter.channel],
    tables: ['conversations'],
    read: (database) => readInboxCounts(database, filter, agentId),
    keepsPreviousData: true,
  }).data;
}
