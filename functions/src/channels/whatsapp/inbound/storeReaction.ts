import type { Message } from '@/domain/models/message';
import { getWindowChanges } from '@/domain/rules/whatsappWindow';

import { findProviderMessage, type ProviderMessage } from './findProviderMessage';
import { storeMessage } from './storeMessage';
import {
  findSurvivingDocument,
  updateConversation,
} from '../../../conversations/conversationDocuments';
import { getContacts } from '../../../core/collections';
import { updateDocument } from '../../../core/documents';
import { createNotice } from '../parser/parseContent';
import type { ReactionEvent } from '../parser/webhookEvents';

/** WhatsApp counts a reaction as a customer message, so it restarts the 24-hour window. */
async function extendWindow({ receipt, message }: ProviderMessage, sentAt: number): Promise<void> {
  const { workspaceId, address } = message.data;
  const contact = await findSurvivingDocument(getContacts(workspaceId), receipt.contactId);
  const conversationId = contact?.data.conversationId ?? null;
  if (address === null || conversationId === null) {
    return;
  }
  await updateConversation(workspaceId, conversationId, (conversation) =>
    getWindowChanges(conversation, address, sentAt),
  );
}

function storeReactionNotice(workspaceId: string, event: ReactionEvent): Promise<void> {
  return storeMessage(workspaceId, {
    ...event,
    ...createNotice('reaction', [event.emoji]),
    type: 'message',
    isCustomerRequest: false,
    quotedProviderMessageId: null,
    referralText: null,
    changedSender: null,
  });
}

/** A reaction asks for no answer: it neither reopens its conversation nor counts as unread. */
export async function storeReaction(workspaceId: string, event: ReactionEvent): Promise<void> {
  const { emoji, sentAt } = event;
  const target = await findProviderMessage(workspaceId, event.targetProviderMessageId);
  if (target === null) {
    if (emoji !== '') {
      await storeReactionNotice(workspaceId, event);
    }
    return;
  }
  await Promise.all([
    updateDocument(target.message.reference, ({ reaction }): Partial<Message> =>
      sentAt >= (reaction?.createdAt ?? 0) ? { reaction: { emoji, createdAt: sentAt } } : {},
    ),
    extendWindow(target, sentAt),
  ]);
}
