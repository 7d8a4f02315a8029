import {
  assignConversation,
  changeConversationStatus,
  markConversationRead,
  markConversationUnread,
} from '@/functions/src/conversations';
import { joinOrStartConversation } from '@/functions/src/conversations/joinOrStartConversation';
import { getAgents, getContacts } from '@/functions/src/core/collections';
import { requireDocument } from '@/functions/src/core/documents';
import { firestore } from '@/functions/src/core/firebaseAdmin';

import { buildRefusal, callFunction } from '../../support/backend/callables';
import { routeMessage } from '../../support/backend/inbound';
import { getConversation } from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';

let workspace;
let location;

beforeEach(async () => {
  workspace = await createTestWorkspace();
  location = await routeMessage(workspace);
});

function readConversation() {
  return getConversation(workspace, location.conversationId);
}

function callAsAgent(callable, fields = {}, agent = workspace.agent) {
  return callFunction(callable, agent, {
    conversationId: location.conversationId,
    lastSeenEntryId: location.entryId,
    ...fields,
  });
}

function takeConversation(agent) {
  return callAsAgent(assignConversation, { assigneeId: agent.id, expectedAssigneeId: null }, agent);
}

describe('assignConversation', () => {
  it('lets one of two agents take a conversation at once, and tells the other who has it', async () => {
    const agents = [workspace.admin, workspace.agent];

    const results = await Promise.allSettled(agents.map(takeConversation));

    const { assigneeId } = await readConversation();
    const name = agents.find((agent) => agent.id === assigneeId).displayName;
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: buildRefusal('assignee_changed', { name }) },
    ]);
  });

  it('reassigns a conversation whose assignee the caller has seen', async () => {
    await takeConversation(workspace.admin);

    await callAsAgent(assignConversation, {
      assigneeId: workspace.agent.id,
      expectedAssigneeId: workspace.admin.id,
    });

    expect(await readConversation()).toMatchObject({ assigneeId: workspace.agent.id });
  });

  it('refuses a removed agent as the assignee', async () => {
    await getAgents().doc(workspace.admin.id).update({ active: false });

    const request = { assigneeId: workspace.admin.id, expectedAssigneeId: null };
    await expect(callAsAgent(assignConversation, request)).rejects.toMatchObject(
      buildRefusal('assignee_inactive'),
    );
  });

  it("refuses another workspace's agent as the assignee", async () => {
    const otherWorkspace = await createTestWorkspace();

    const request = { assigneeId: otherWorkspace.agent.id, expectedAssigneeId: null };
    await expect(callAsAgent(assignConversation, request)).rejects.toMatchObject(
      buildRefusal('assignee_inactive'),
    );
  });
});

describe('changeConversationStatus', () => {
  async function closeAndStartNextConversation() {
    await callAsAgent(changeConversationStatus, { status: 'closed' });
    const batch = firestore.batch();
    const conversation = await joinOrStartConversation(
      batch,
      await requireDocument(getContacts(workspace.id).doc(location.contactId)),
    );
    await batch.commit();
    return conversation;
  }

  it("ends the customer's wait on closing", async () => {
    await callAsAgent(changeConversationStatus, { status: 'closed' });

    expect(await readConversation()).toMatchObject({ status: 'closed', firstUnansweredAt: null });
  });

  it('refuses to close over a message that the agent has not seen', async () => {
    await routeMessage(workspace);

    await expect(callAsAgent(changeConversationStatus, { status: 'closed' })).rejects.toMatchObject(
      buildRefusal('unseen_entry'),
    );
  });

  it('refuses to reopen a conversation while the contact has another open one', async () => {
    await closeAndStartNextConversation();

    await expect(callAsAgent(changeConversationStatus, { status: 'open' })).rejects.toMatchObject(
      buildRefusal('other_conversation_open'),
    );
  });

  it('routes to an older conversation once an agent has reopened it', async () => {
    const { id: conversationId } = await closeAndStartNextConversation();
    await callAsAgent(changeConversationStatus, {
      conversationId,
      status: 'closed',
      lastSeenEntryId: null,
    });

    await callAsAgent(changeConversationStatus, { status: 'open' });

    expect(await routeMessage(workspace)).toMatchObject({
      conversationId: location.conversationId,
    });
  });
});

describe('read state', () => {
  it("resets the unread count but not the customer's wait", async () => {
    await callAsAgent(markConversationRead);

    expect(await readConversation()).toMatchObject({
      unreadCount: 0,
      firstUnansweredAt: expect.any(Number),
    });
  });

  it('does not let a late request hide a newer message', async () => {
    await routeMessage(workspace);

    await callAsAgent(markConversationRead);

    expect(await readConversation()).toMatchObject({ unreadCount: 2 });
  });

  it('marks a read conversation unread again', async () => {
    await callAsAgent(markConversationRead);

    await callAsAgent(markConversationUnread);

    expect(await readConversation()).toMatchObject({ unreadCount: 1 });
  });
});
