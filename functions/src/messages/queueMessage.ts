import type { SendMessageRequest } from '@/domain/callables/messages';
import { AppError } from '@/domain/errors';
import type { Conversation } from '@/domain/models/conversation';
import { buildMessage, type Message } from '@/domain/models/message';
import { fillPlaceholders } from '@/domain/rules/placeholders';
import { listReplyReferences, toSingleLine } from '@/domain/rules/replySubject';
import {
  findContentError,
  type OutboundContent,
  type SendContext,
} from '@/domain/rules/sendValidation';

import { readSendDocuments } from './sendContext';
import { addSendCount, readSendRate } from './sendRate';
import { getAttachmentRecordReference } from '../attachments/attachmentStore';
import { findSurvivingDocument } from '../conversations/conversationDocuments';
import { joinOrStartConversation } from '../conversations/joinOrStartConversation';
import type { Member } from '../core/authorization';
import { getConversations, getMessages } from '../core/collections';
import { addGuard, addUpdate, findDocument, requireDocument } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { getReceiptReference, type Receipt } from '../routing/receipts';

export type QueueResult =
  | { isReplay: true; message: Message }
  | { isReplay: false; message: Message; receipt: Receipt; context: SendContext };

function assertValidContent(messageId: string, content: OutboundContent): void {
  // WhatsApp would deliver the template alone, while the timeline showed the file as sent.
  const hasFileBesideTemplate = content.template !== null && content.attachments.length > 0;
  const sendError = hasFileBesideTemplate ? 'attachment_rejected' : findContentError(content);
  if (sendError !== null) {
    throw new AppError('send_refused', `Message ${messageId} is invalid: ${sendError}`, {
      sendError,
    });
  }
}

/** Stores the requested message as `queued`, unless its `messageId` was stored before. */
export async function queueMessage(
  { agent, workspace }: Member,
  request: SendMessageRequest,
): Promise<QueueResult> {
  const { messageId, contactId, recipient } = request;
  const messageTemplate = recipient.channel === 'whatsapp' ? request.template : null;
  const receiptReference = getReceiptReference(workspace.id, 'outbox', messageId);
  const [storedReceipt, { contact, channel, template }, requestedConversation, sendRate, uploads] =
    await Promise.all([
      findDocument(receiptReference),
      readSendDocuments(workspace.id, {
        contactId,
        channelType: recipient.channel,
        templateId: messageTemplate?.id,
      }),
      findSurvivingDocument(getConversations(workspace.id), request.conversationId),
      readSendRate(agent),
      Promise.all(
        request.attachmentIds.map((id) =>
          requireDocument(getAttachmentRecordReference(workspace.id, id)),
        ),
      ),
    ]);
  if (storedReceipt !== null) {
    const messages = getMessages(workspace.id, storedReceipt.data.conversationId);
    return { isReplay: true, message: (await requireDocument(messages.doc(messageId))).data };
  }

  const batch = firestore.batch();
  let conversation: Conversation;
  if (requestedConversation?.data.contactId === contact.data.id) {
    addGuard(batch, contact);
    conversation = requestedConversation.data;
  } else {
    conversation = await joinOrStartConversation(batch, contact);
  }

  const now = Date.now();
  const subject = recipient.channel === 'email' ? toSingleLine(request.subject ?? '') : null;
  const message = buildMessage({
    id: messageId,
    workspaceId: workspace.id,
    conversationId: conversation.id,
    ...recipient,
    direction: 'outbound',
    // WhatsApp renders the approved text, so that is what the timeline must show.
    body:
      template && messageTemplate
        ? fillPlaceholders(template.body, messageTemplate.parameters)
        : request.body.trim(),
    subject,
    emailReferences: subject === null ? [] : listReplyReferences(conversation.emailThread, subject),
    attachments: uploads.map((upload) => upload.data.attachment),
    template: messageTemplate,
    authorAgentId: agent.id,
    authorName: agent.displayName,
    createdAt: now,
  });
  assertValidContent(messageId, { ...message, recipient });

  const receipt: Receipt = {
    contactId: contact.data.id,
    conversationId: conversation.id,
    entryId: messageId,
    senderAddress: null,
    unreadPreview: null,
    storedAt: now,
  };
  addSendCount(batch, sendRate, now);
  batch.create(receiptReference, receipt);
  batch.create(getMessages(workspace.id, conversation.id).doc(messageId), message);
  for (const upload of uploads) {
    addUpdate(batch, upload.reference, { messageId });
  }
  await batch.commit();

  const context = { contact: contact.data, conversation, channel, template, now };
  return { isReplay: false, message, receipt, context };
}
