import { randomUUID } from 'node:crypto';

import { buildCallLog } from '@/domain/models/callLog';
import type { Conversation } from '@/domain/models/conversation';
import { buildMessage } from '@/domain/models/message';
import { createCallPreview } from '@/domain/rules/callSummary';
import { createMessagePreview, type SummaryEntry } from '@/domain/rules/conversationSummary';
import { createReplySubject } from '@/domain/rules/replySubject';
import { attachmentStore } from '@/functions/src/attachments/firestoreAttachmentStore';
import { getCallLogs, getMessages } from '@/functions/src/core/collections';
import { getReceiptReference } from '@/functions/src/routing/receipts';
import { subMinutes } from 'date-fns/subMinutes';
import type { WriteBatch } from 'firebase-admin/firestore';

import { getNotes } from '../getNotes';
import { createDemoFile } from './demoFiles';
import {
  DEMO_AGENTS,
  getDemoAgentUid,
  type DemoConversation,
  type DemoEntry,
  type DemoShop,
} from './demoScript';

interface EntryContext {
  batch: WriteBatch;
  shop: DemoShop;
  script: DemoConversation;
  conversation: Conversation;
}

type EntryOfType<Type> = Extract<DemoEntry, { type: Type }>;

const OUTBOUND_STATUSES = { whatsapp: 'read', email: 'sent' } as const;

async function addMessage(
  { batch, shop, script, conversation }: EntryContext,
  entry: EntryOfType<'message'>,
  createdAt: number,
): Promise<SummaryEntry> {
  const { workspaceId, contactId, id: conversationId } = conversation;
  const { channel, agentId, fileName } = entry;
  const id = entry.fields.id ?? randomUUID();
  const address = (channel === 'email' ? script.email : script.number) ?? '';
  const subject = conversation.emailThread
    ? createReplySubject(conversation.emailThread.subject)
    : (script.subject ?? '');
  const file = fileName && { id, messageId: id, fileName, ...(await createDemoFile(fileName)) };
  const message = buildMessage({
    id,
    workspaceId,
    conversationId,
    channel,
    address,
    createdAt,
    direction: agentId === null ? 'inbound' : 'outbound',
    subject: channel === 'email' ? subject : null,
    attachments: file ? [await attachmentStore.saveFile(workspaceId, file)] : [],
    ...(agentId && {
      authorAgentId: getDemoAgentUid(shop, agentId),
      authorName: DEMO_AGENTS[agentId].displayName,
      status: OUTBOUND_STATUSES[channel],
    }),
    ...entry.fields,
  });

  batch.create(getMessages(workspaceId, conversationId).doc(id), message);
  // A replayed webhook and a retry look up the receipt.
  if (agentId === null ? channel === 'whatsapp' : message.status === 'failed') {
    batch.create(getReceiptReference(workspaceId, agentId === null ? channel : 'outbox', id), {
      contactId,
      conversationId,
      entryId: id,
      senderAddress: address,
      unreadPreview: null,
      storedAt: createdAt,
    });
  }
  return {
    preview: createMessagePreview(message),
    createdAt,
    waitEffect: agentId === null ? 'request' : 'answer',
    senderAddress: agentId === null ? address : undefined,
    emailThread:
      channel === 'email' ? { subject, messageIds: [`<${id}@example.test>`] } : undefined,
  };
}

function addCall(
  { batch, shop, script, conversation }: EntryContext,
  entry: EntryOfType<'call'>,
  startedAt: number,
): SummaryEntry {
  const { direction, agentId } = entry;
  const customerNumber = script.number ?? '';
  const callLog = buildCallLog({
    id: randomUUID(),
    workspaceId: conversation.workspaceId,
    conversationId: conversation.id,
    direction,
    fromNumber: direction === 'inbound' ? customerNumber : shop.number,
    toNumber: direction === 'inbound' ? shop.number : customerNumber,
    startedAt,
    endedAt: startedAt,
    outcome: 'answered',
    agentId: agentId && getDemoAgentUid(shop, agentId),
    authorName: agentId && DEMO_AGENTS[agentId].displayName,
    ...entry.fields,
  });
  batch.create(getCallLogs(conversation.workspaceId, conversation.id).doc(callLog.id), callLog);
  return {
    preview: createCallPreview(callLog, startedAt),
    createdAt: startedAt,
    waitEffect: agentId === null ? 'request' : 'answer',
  };
}

/** Adds `entry` with its past time, which routing would not allow. Returns its effect on the inbox row. */
export async function addDemoEntry(
  context: EntryContext,
  entry: DemoEntry,
): Promise<SummaryEntry | null> {
  const createdAt = subMinutes(Date.now(), entry.ageMinutes).getTime();
  if (entry.type === 'message') {
    return addMessage(context, entry, createdAt);
  }
  if (entry.type === 'call') {
    return addCall(context, entry, createdAt);
  }
  const { workspaceId, id: conversationId } = context.conversation;
  const { agentId, body } = entry;
  const note = {
    id: randomUUID(),
    conversationId,
    agentId: getDemoAgentUid(context.shop, agentId),
    authorName: DEMO_AGENTS[agentId].displayName,
    body,
    createdAt,
  };
  context.batch.create(getNotes(workspaceId, conversationId).doc(note.id), note);
  return null;
}
