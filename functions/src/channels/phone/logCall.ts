import { logCallContract, type LogCallRequest } from '@/domain/callables/calls';
import { buildCallLog } from '@/domain/models/callLog';
import { listCallableNumbers, orderCallParties } from '@/domain/rules/callParties';
import { getCallSummaryChanges } from '@/domain/rules/callSummary';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';

import { requireContact } from '../../contacts/contactDocuments';
import { updateConversation } from '../../conversations/conversationDocuments';
import { joinOrStartConversation } from '../../conversations/joinOrStartConversation';
import { requireMember, type Member } from '../../core/authorization';
import { getCallLogs } from '../../core/collections';
import { defineCallable } from '../../core/defineCallable';
import { findDocument, requireDocument, retryOnConflict } from '../../core/documents';
import { firestore } from '../../core/firebaseAdmin';
import { getReceiptReference, type Receipt } from '../../routing/receipts';

/** Stores the call unless its `callId` was stored before. */
async function storeCall({ agent, workspace }: Member, request: LogCallRequest): Promise<Receipt> {
  const { direction, durationSec } = request;
  const receiptReference = getReceiptReference(workspace.id, 'phone', `${request.callId} logged`);
  const storedReceipt = await findDocument(receiptReference);
  if (storedReceipt !== null) {
    return storedReceipt.data;
  }
  const contact = await requireContact(workspace.id, request.contactId);

  const batch = firestore.batch();
  const conversation = await joinOrStartConversation(batch, contact);
  const storedAt = Date.now();
  const startedAt = Math.min(request.startedAt, storedAt);
  const [customerNumber = ''] = listCallableNumbers(contact.data);
  const [fromNumber, toNumber] = orderCallParties(direction, [customerNumber, '']);
  const callLog = buildCallLog({
    id: receiptReference.id,
    workspaceId: workspace.id,
    conversationId: conversation.id,
    direction,
    fromNumber,
    toNumber,
    startedAt,
    durationSec,
    outcome: 'answered',
    endedAt: startedAt + secondsToMilliseconds(durationSec),
    summary: request.summary || null,
    agentId: agent.id,
    authorName: agent.displayName,
  });
  const receipt = {
    contactId: contact.data.id,
    conversationId: conversation.id,
    entryId: callLog.id,
    senderAddress: null,
    unreadPreview: null,
    storedAt,
  };
  batch.create(receiptReference, receipt);
  batch.create(getCallLogs(workspace.id, conversation.id).doc(callLog.id), callLog);
  await batch.commit();
  return receipt;
}

export const logCall = defineCallable({
  contract: logCallContract,
  authorize: requireMember,
  handle: async (member, request) => {
    const workspaceId = member.workspace.id;
    const { conversationId, entryId, storedAt } = await retryOnConflict(() =>
      storeCall(member, request),
    );
    const { data: callLog } = await requireDocument(
      getCallLogs(workspaceId, conversationId).doc(entryId),
    );
    const occurredAt = callLog.endedAt ?? callLog.startedAt;
    await updateConversation(workspaceId, conversationId, (conversation) =>
      getCallSummaryChanges(conversation, { callLog, previousOutcome: null, occurredAt, storedAt }),
    );
    return {};
  },
});
