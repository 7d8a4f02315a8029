import { retryMessageContract, type RetryMessageRequest } from '@/domain/callables/messages';
import type { Message } from '@/domain/models/message';
import { fillPlaceholders } from '@/domain/rules/placeholders';
import { FieldValue } from 'firebase-admin/firestore';

import { SEND_OPTIONS } from './deliverMessage';
import { finishAttempt } from './finishAttempt';
import type { QueueResult } from './queueMessage';
import { readSendDocuments } from './sendContext';
import { addSendCount, readSendRate } from './sendRate';
import { requireConversation } from '../conversations/conversationDocuments';
import { requireMember, type Member } from '../core/authorization';
import { getMessages } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import { addGuardedUpdate, addUpdate, requireDocument, retryOnConflict } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { getReceiptReference } from '../routing/receipts';

async function queueNextAttempt(
  { agent, workspace }: Member,
  { conversationId, messageId, failedAttemptNumber }: RetryMessageRequest,
): Promise<QueueResult> {
  const [failedMessage, conversation, receipt, sendRate] = await Promise.all([
    requireDocument(getMessages(workspace.id, conversationId).doc(messageId)),
    requireConversation(workspace.id, conversationId),
    requireDocument(getReceiptReference(workspace.id, 'outbox', messageId)),
    readSendRate(agent),
  ]);
  const { status, attemptNumber, template: messageTemplate } = failedMessage.data;
  if (status !== 'failed' || attemptNumber !== failedAttemptNumber) {
    return { isReplay: true, message: failedMessage.data };
  }
  const { contact, channel, template } = await readSendDocuments(workspace.id, {
    contactId: conversation.data.contactId,
    channelType: failedMessage.data.channel,
    templateId: messageTemplate?.id,
  });

  const now = Date.now();
  const changes: Partial<Message> = {
    status: 'queued',
    error: null,
    providerMessageId: null,
    attemptNumber: attemptNumber + 1,
    // The template may have been edited since, and WhatsApp renders its current text.
    ...(template &&
      messageTemplate && { body: fillPlaceholders(template.body, messageTemplate.parameters) }),
  };
  const batch = firestore.batch();
  addSendCount(batch, sendRate, now);
  addGuardedUpdate(batch, failedMessage, changes);
  addUpdate(batch, conversation.reference, { failedMessageIds: FieldValue.arrayRemove(messageId) });
  await batch.commit();

  return {
    isReplay: false,
    message: { ...failedMessage.data, ...changes },
    receipt: receipt.data,
    context: { contact: contact.data, conversation: conversation.data, channel, template, now },
  };
}

export const retryMessage = defineCallable({
  contract: retryMessageContract,
  authorize: requireMember,
  options: SEND_OPTIONS,
  handle: async (member, request) => {
    const queueResult = await retryOnConflict(() => queueNextAttempt(member, request));
    return { message: await finishAttempt(queueResult, member.agent.id) };
  },
});
