import { readOutboxStatus, type OutboxStatus } from '@/services/cache/outbox';

import { useCacheQuery } from '../useCacheQuery';

export function useOutboxStatus(): OutboxStatus {
  const statusQuery = useCacheQuery({
    queryKey: ['outboxStatus'],
    tables: ['outbox'],
    read: readOutboxStatus,
  });
  return statusQuery.data ?? { waitingCount: 0, isDelayed: false };
}
