import { AppError } from '@/domain/errors';
import type { Agent } from '@/domain/models/agent';
import type { CallEvent } from '@/domain/models/callEvent';
import { buildCallLog } from '@/domain/models/callLog';
import type { Workspace } from '@/domain/models/workspace';
import { orderCallParties, parseCallerId } from '@/domain/rules/callParties';
import { getUpdateTime } from '@/domain/rules/callProgress';
import { createCallPreview } from '@/domain/rules/callSummary';
import { z } from 'zod';

import { advanceCallLog } from './advanceCallLog';
import { findAssignedWorkspaceId } from './phoneNumbers';
import { getAgents, getCallLogs, getChannels, getWorkspaces } from '../../core/collections';
import { findDocument, requireDocument } from '../../core/documents';
import type { EntryLocation } from '../../routing/inboundEvent';
import { getReceiptReference } from '../../routing/receipts';
import { routeInboundEvent } from '../../routing/routeInboundEvent';

async function requireWorkspace(shopNumber: string): Promise<Workspace> {
  const isValidNumber = z.e164().safeParse(shopNumber).success;
  const workspaceId = isValidNumber ? await findAssignedWorkspaceId(shopNumber) : null;
  if (workspaceId === null) {
    throw new AppError('not_found', `Number ${shopNumber} is not assigned to a workspace`);
  }
  return (await requireDocument(getWorkspaces().doc(workspaceId))).data;
}

async function findAgent(workspaceId: string, agentId: string | undefined): Promise<Agent | null> {
  const agent = agentId === undefined ? null : await findDocument(getAgents().doc(agentId));
  return agent?.data.workspaceId === workspaceId ? agent.data : null;
}

function getCallKey({ callId, dialogId }: CallEvent): string {
  return dialogId === undefined ? callId : `${callId} ${dialogId}`;
}

/** Creates the log of a ringing call, whichever of its events arrives first. */
async function routeCall(workspace: Workspace, event: CallEvent): Promise<EntryLocation> {
  const channel = await findDocument(getChannels(workspace.id).doc('phone'));
  if (channel === null || channel.data.state === 'not_connected') {
    throw new AppError('channel_not_connected', `Workspace ${workspace.id} has no phone channel`);
  }
  const { callId, direction } = event;
  const [callerId, shopNumber] = orderCallParties(direction, [event.from, event.to]);
  const customerNumber = parseCallerId(callerId, workspace.defaultCountry);
  const [fromNumber, toNumber] = orderCallParties(direction, [customerNumber ?? '', shopNumber]);

  return routeInboundEvent(workspace.id, {
    providerId: getCallKey(event),
    sender: {
      channel: 'phone',
      address: customerNumber,
      providerUserId: null,
      providerAddress: null,
      profileName: null,
      isVerified: direction === 'inbound',
    },
    buildEntry: ({ workspaceId, conversationId, entryId, storedAt }) => {
      const callLog = buildCallLog({
        id: entryId,
        workspaceId,
        conversationId,
        providerCallId: callId,
        direction,
        fromNumber,
        toNumber,
        startedAt: getUpdateTime(event, storedAt),
      });
      const preview = createCallPreview(callLog, storedAt);
      return {
        summary: { preview, createdAt: callLog.startedAt, waitEffect: 'none' },
        addWrites: (batch) =>
          batch.create(getCallLogs(workspaceId, conversationId).doc(entryId), callLog),
      };
    },
  });
}

/** Rejects with an `AppError` when no redelivery can make `event` usable. */
export async function recordCallEvent(event: CallEvent): Promise<void> {
  const [, shopNumber] = orderCallParties(event.direction, [event.from, event.to]);
  const workspace = await requireWorkspace(shopNumber);
  const [receipt, agent] = await Promise.all([
    findDocument(getReceiptReference(workspace.id, 'phone', getCallKey(event))),
    findAgent(workspace.id, event.agentId),
  ]);
  const { conversationId, entryId } = receipt?.data ?? (await routeCall(workspace, event));
  await advanceCallLog(getCallLogs(workspace.id, conversationId).doc(entryId), event, agent);
}
