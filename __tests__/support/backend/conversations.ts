import { getNextConversationId } from '@/domain/rules/routing';
import { changeConversationStatus } from '@/functions/src/conversations';

import { callFunction } from './callables';
import { getContact } from './contacts';
import { getConversation, listConversations } from './records';
import { queueReply, type ConversationIds } from './replies';
import { type TestWorkspace } from './workspaces';

/** Changes the status as an agent who has seen every entry. */
export async function changeStatus(
  workspace: TestWorkspace,
  conversationId: string,
  status: string,
) {
  const { lastUnreadEntryId: lastSeenEntryId } = await getConversation(workspace, conversationId);
  const request = { conversationId, status, lastSeenEntryId };
  await callFunction(changeConversationStatus, workspace.agent, request);
}

export async function closeFirstConversation(workspace: TestWorkspace) {
  const [{ id }] = await listConversations(workspace);
  await changeStatus(workspace, id, 'closed');
}

/** Closes the conversation of `ids`, starts the contact's next one and returns its id. */
export async function startSecondConversation(workspace: TestWorkspace, ids: ConversationIds) {
  const { contactId, conversationId } = ids;
  await changeStatus(workspace, conversationId, 'closed');
  const nextId = getNextConversationId(await getContact(workspace, contactId));
  await queueReply(workspace, { contactId, conversationId: nextId });
  return nextId;
}
