import type { Contact } from '@/domain/models/contact';
import { readContactByNumber } from '@/services/cache/calls';
import { readContact } from '@/services/cache/contacts';
import type { Call } from '@/stores/callStore';

import { useCacheQuery } from '../useCacheQuery';

export type CallParty = Pick<Contact, 'name' | 'profileName' | 'tags' | 'conversationId'> & {
  id: string | null;
};

/** The contact at the other end. A caller without one is named after their number, as routing will name them. */
export function useCallParty({ contactId, number }: Pick<Call, 'contactId' | 'number'>): CallParty {
  const { data: contact } = useCacheQuery({
    queryKey: ['callParty', contactId, number],
    tables: ['contacts'],
    async read(database) {
      if (contactId !== null) {
        return readContact(database, contactId);
      }
      return number === null ? null : readContactByNumber(database, number);
    },
  });
  return (
    contact ?? { id: null, name: number ?? '', profileName: null, tags: [], conversationId: null }
  );
}
