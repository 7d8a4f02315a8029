import { isDeepStrictEqual } from 'node:util';

import type { Agent } from '@/domain/models/agent';
import type { CallLog } from '@/domain/models/callLog';
import type { Conversation } from '@/domain/models/conversation';
import {
  applyCallUpdate,
  getUpdateTime,
  isMissedInboundCall,
  type CallUpdate,
} from '@/domain/rules/callProgress';
import {
  createCallPreview,
  getCallSummaryChanges,
  type CallTransition,
} from '@/domain/rules/callSummary';
import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';

import {
  getUnreadChanges,
  prepareReopening,
  requireConversation,
} from '../../conversations/conversationDocuments';
import {
  addGuardedUpdate,
  addUpdate,
  requireDocument,
  retryOnConflict,
  type StoredDocument,
} from '../../core/documents';
import { firestore } from '../../core/firebaseAdmin';
import { getReceiptReference } from '../../routing/receipts';

/** Reopens the contact's current conversation. The receipt's `unreadPreview` causes the push notification. */
async function addMissedCallWrites(
  batch: WriteBatch,
  conversation: StoredDocument<Conversation>,
  { callLog, storedAt }: CallTransition,
): Promise<void> {
  const { conversation: openConversation, changes } = await prepareReopening(batch, conversation);
  addUpdate(batch, openConversation.reference, { ...changes, ...getUnreadChanges(callLog.id) });
  batch.create(getReceiptReference(callLog.workspaceId, 'phone', `${callLog.id} missed`), {
    contactId: openConversation.data.contactId,
    conversationId: openConversation.data.id,
    entryId: callLog.id,
    senderAddress: callLog.fromNumber || null,
    unreadPreview: createCallPreview(callLog, storedAt),
    storedAt,
  });
}

/** When several events of a new call are routed at once, the slowest restores the preview of a ringing call. */
function hasStalePreview({ lastEntry }: Conversation, callLog: CallLog): boolean {
  return (
    lastEntry?.id === callLog.id &&
    lastEntry.kind !== createCallPreview(callLog, lastEntry.storedAt).kind
  );
}

/** Applies `update` to a call log and its conversation in one commit. A repeated update writes nothing. */
export function advanceCallLog(
  reference: DocumentReference<CallLog>,
  update: CallUpdate,
  agent: Agent | null = null,
): Promise<void> {
  return retryOnConflict(async () => {
    const storedLog = await requireDocument(reference);
    const callLog = applyCallUpdate(storedLog.data, update);
    if (agent !== null && callLog.agentId === null) {
      callLog.agentId = agent.id;
      callLog.authorName = agent.displayName;
    }
    const conversation = await requireConversation(callLog.workspaceId, callLog.conversationId);
    if (
      isDeepStrictEqual(callLog, storedLog.data) &&
      !hasStalePreview(conversation.data, callLog)
    ) {
      return;
    }

    const storedAt = Date.now();
    const transition = {
      callLog,
      previousOutcome: storedLog.data.outcome,
      occurredAt: getUpdateTime(update, storedAt),
      storedAt,
    };
    const batch = firestore.batch();
    addGuardedUpdate(batch, storedLog, callLog);
    addGuardedUpdate(batch, conversation, getCallSummaryChanges(conversation.data, transition));
    const becomesMissed = isMissedInboundCall(callLog) && !isMissedInboundCall(storedLog.data);
    if (becomesMissed && conversation.data.deletedAt === null) {
      await addMissedCallWrites(batch, conversation, transition);
    }
    await batch.commit();
  });
}
