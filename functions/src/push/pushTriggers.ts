import { WORKSPACES_PATH } from '@/domain/paths';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { notifyAgents } from './notifyAgents';
import { PUSH_GATEWAY_TOKEN } from './parameters';
import { getCallLogs } from '../core/collections';
import { findDocument } from '../core/documents';
import { receiptSchema } from '../routing/receipts';

/** A receipt is created once however often a provider repeats its event, and is small enough for a trigger. */
export const pushUnreadEntry = onDocumentCreated(
  {
    document: `${WORKSPACES_PATH}/{workspaceId}/receipts/{receiptId}`,
    secrets: [PUSH_GATEWAY_TOKEN],
  },
  async ({ data: snapshot, params: { workspaceId } }) => {
    const { data: receipt } = receiptSchema.safeParse(snapshot?.data());
    if (receipt?.unreadPreview) {
      const { conversationId, unreadPreview: entry } = receipt;
      await notifyAgents({ type: 'message', workspaceId, conversationId, entry });
    }
  },
);

export const pushRingingCall = onDocumentCreated(
  {
    document: `${WORKSPACES_PATH}/{workspaceId}/conversations/{conversationId}/calls/{callId}`,
    secrets: [PUSH_GATEWAY_TOKEN],
  },
  async ({ params: { workspaceId, conversationId, callId } }) => {
    // The event holds the log as it was created, but the call may have ended since.
    const callLog = await findDocument(getCallLogs(workspaceId, conversationId).doc(callId));
    if (callLog?.data.direction === 'inbound' && callLog.data.outcome === null) {
      await notifyAgents({
        type: 'call',
        workspaceId,
        conversationId,
        entry: { kind: 'call_in_progress', channel: 'phone', snippet: '' },
      });
    }
  },
);
