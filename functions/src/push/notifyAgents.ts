import type { Agent } from '@/domain/models/agent';
import type { PushMessage } from '@/domain/models/push';
import { isSubscriptionGateOpen } from '@/domain/rules/subscriptionGate';

import { getDeviceTokens } from './deviceTokens';
import { formatNotification, type NotifiedEntry } from './formatNotification';
import { PUSH_GATEWAY_URL } from './parameters';
import { postNotifications } from './postNotifications';
import { findSurvivingDocument } from '../conversations/conversationDocuments';
import { getContacts, getConversations, getWorkspaces } from '../core/collections';
import { findDocument } from '../core/documents';
import { listActiveAgents } from '../team/teamDocuments';

interface PushEvent {
  type: PushMessage['type'];
  workspaceId: string;
  conversationId: string;
  entry: NotifiedEntry;
}

/** The assignee, or the whole team if `assigneeId` names no active agent. */
async function listPushRecipients(
  workspaceId: string,
  assigneeId: string | null,
): Promise<Agent[]> {
  const activeAgents = (await listActiveAgents(workspaceId)).map(({ data }) => data);
  const assignee = activeAgents.find((agent) => agent.id === assigneeId);
  return (assignee === undefined ? activeAgents : [assignee]).filter((agent) => agent.pushEnabled);
}

export async function notifyAgents({
  type,
  workspaceId,
  entry,
  ...event
}: PushEvent): Promise<void> {
  if (PUSH_GATEWAY_URL.value() === '') {
    return;
  }
  const [workspace, conversation] = await Promise.all([
    findDocument(getWorkspaces().doc(workspaceId)),
    findSurvivingDocument(getConversations(workspaceId), event.conversationId),
  ]);
  if (!workspace || !conversation || !isSubscriptionGateOpen(workspace.data, Date.now())) {
    return;
  }
  const { id: conversationId, contactId, assigneeId } = conversation.data;
  const [contact, recipients] = await Promise.all([
    findDocument(getContacts(workspaceId).doc(contactId)),
    // Any agent may pick up a call.
    listPushRecipients(workspaceId, type === 'call' ? null : assigneeId),
  ]);
  if (contact?.data.deletedAt !== null) {
    return;
  }

  const notificationsByAgent = await Promise.all(
    recipients.map(async ({ id: agentId, locale }) => {
      const devices = await getDeviceTokens(agentId).get();
      return devices.docs.map((device) => ({
        ...formatNotification(locale, contact.data, entry),
        message: { type, agentId, contactId, conversationId },
        device: device.data(),
        tokenReference: device.ref,
      }));
    }),
  );
  const unregisteredNotifications = await postNotifications(notificationsByAgent.flat());
  await Promise.all(unregisteredNotifications.map(({ tokenReference }) => tokenReference.delete()));
}
