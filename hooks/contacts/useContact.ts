import type { UseQueryResult } from '@tanstack/react-query';

import type { Contact } from '@/domain/models/contact';
import { readContact } from '@/services/cache/contacts';

import { useCacheQuery } from '../useCacheQuery';

export function useContact(contactId: string): UseQueryResult<Contact | null> {
  return useCacheQuery({
    queryKey: ['contact', contactId],
    tables: ['contacts'],
    read: (database) => readContact(database, contactId),
  });
}
