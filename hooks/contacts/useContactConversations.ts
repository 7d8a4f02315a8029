import type { UseQueryResult } from '@tanstack/react-query';

import type { Conversation } from '@/domain/models/conversation';
import { readContactConversations } from '@/services/cache/contacts';

import { useCacheQuery } from '../useCacheQuery';

export function useContactConversations(contactId: string): UseQueryResult<Conversation[]> {
  return useCacheQuery({
    queryKey: ['contactConversations', contactId],
    tables: ['conversations'],
    read: (database) => readContactConversations(database, contactId),
  });
}
