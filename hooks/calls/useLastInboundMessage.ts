import type { UseQueryResult } from '@tanstack/react-query';

import type { Message } from '@/domain/models/message';
import { readLastInboundMessage } from '@/services/cache/calls';

import { useCacheQuery } from '../useCacheQuery';

export function useLastInboundMessage(conversationId: string): UseQueryResult<Message | null> {
  return useCacheQuery({
    queryKey: ['lastInboundMessage', conversationId],
    tables: ['entries'],
    read: (database) => readLastInboundMessage(database, conversationId),
  });
}
