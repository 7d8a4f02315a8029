import type { Contact, ContactIdentity } from '@/domain/models/contact';
import type { Recipient } from '@/domain/models/conversation';
import { getNextConversationId } from '@/domain/rules/routing';
import { readContactConversations } from '@/services/cache/contacts';
import { showErrorToast } from '@/stores/toastStore';

import { useStartCall } from '../calls/useStartCall';
import { useOpenConversation } from '../conversation/useOpenConversation';
import { useServices } from '../useServices';

/** Calls a phone identity. Any other opens the non-closed conversation, or the one that a send starts. */
export function useReachContact(
  onBeforeOpen?: () => void,
): (contact: Contact, identity: ContactIdentity) => void {
  const { cache } = useServices();
  const openConversation = useOpenConversation();
  const startCall = useStartCall();

  async function openComposer(contact: Contact, recipient: Recipient): Promise<void> {
    const conversations = await cache.read((database) =>
      readContactConversations(database, contact.id),
    );
    const conversationId =
      conversations.find(({ status }) => status !== 'closed')?.id ?? getNextConversationId(contact);
    onBeforeOpen?.();
    openConversation({ contactId: contact.id, conversationId, recipient });
  }

  return (contact, { channel, address }) => {
    if (channel === 'phone') {
      startCall({ contactId: contact.id, number: address });
    } else {
      openComposer(contact, { channel, address }).catch(showErrorToast);
    }
  };
}
