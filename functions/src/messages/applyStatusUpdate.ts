import type { Message, SendError } from '@/domain/models/message';
import { advanceStatus } from '@/domain/rules/messageStatus';
import { FieldValue, type WriteBatch } from 'firebase-admin/firestore';

import { recordReply } from './recordReply';
import { prepareReopening, requireConversation } from '../conversations/conversationDocuments';
import { getMessages } from '../core/collections';
import { addGuardedUpdate, requireDocument, retryOnConflict } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { getReceiptReference, type Receipt } from '../routing/receipts';

export interface StatusUpdate {
  status: 'sent' | 'delivered' | 'read' | 'failed';
  attemptNumber: number;
  /** The reason, when `status` is `failed`. */
  error?: SendError;
  providerMessageId?: string;
}

/** `delivery_unconfirmed` means that nothing is known, so it never overrides a provider's report. */
function getMessageStatusChanges(message: Message, update: StatusUpdate): Partial<Message> {
  const error = update.error ?? null;
  if (error === 'delivery_unconfirmed' && message.status !== 'queued') {
    return {};
  }
  const status = advanceStatus(message.status, update.status);
  const explainsFailure = message.error === 'delivery_unconfirmed' && error !== null;
  return status !== message.status || explainsFailure ? { status, error } : {};
}

function getMessageChanges(message: Message, update: StatusUpdate): Partial<Message> {
  if (update.attemptNumber !== message.attemptNumber) {
    return {};
  }
  const { providerMessageId } = update;
  return {
    ...getMessageStatusChanges(message, update),
    ...(providerMessageId !== undefined &&
      message.providerMessageId === null && { providerMessageId }),
  };
}

/** A failure reopens the conversation and marks its row. A later delivery removes the mark. */
async function addFailureMark(
  batch: WriteBatch,
  message: Message,
  isFailed: boolean,
): Promise<void> {
  const conversation = await requireConversation(message.workspaceId, message.conversationId);
  if (conversation.data.deletedAt !== null) {
    return;
  }
  if (!isFailed) {
    addGuardedUpdate(batch, conversation, { failedMessageIds: FieldValue.arrayRemove(message.id) });
    return;
  }
  const reopening = await prepareReopening(batch, conversation);
  addGuardedUpdate(batch, conversation, {
    failedMessageIds: FieldValue.arrayUnion(message.id),
    ...(reopening.conversation === conversation && { ...reopening.changes, status: 'open' }),
  });
}

/** Applies a provider's report to the outbound message that `receipt` leads to, and returns that message. */
export function applyStatusUpdate(
  workspaceId: string,
  receipt: Receipt,
  update: StatusUpdate,
): Promise<Message> {
  const messageReference = getMessages(workspaceId, receipt.conversationId).doc(receipt.entryId);

  return retryOnConflict(async () => {
    const document = await requireDocument(messageReference);
    const changes = getMessageChanges(document.data, update);
    if (Object.keys(changes).length === 0) {
      return document.data;
    }
    const message = { ...document.data, ...changes };

    const batch = firestore.batch();
    addGuardedUpdate(batch, document, changes);
    if (typeof changes.providerMessageId === 'string') {
      batch.set(
        getReceiptReference(workspaceId, message.channel, changes.providerMessageId),
        receipt,
      );
    }
    const isFailed = message.status === 'failed';
    const wasFailed = document.data.status === 'failed';
    if (isFailed !== wasFailed) {
      await addFailureMark(batch, message, isFailed);
    }
    await batch.commit();
    if (wasFailed && !isFailed) {
      await recordReply(message, null);
    }
    return message;
  });
}
