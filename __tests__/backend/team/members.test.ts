import { createAgent } from '@/dev/seed/createWorkspace';
import { getNotes } from '@/dev/seed/getNotes';
import { buildConversation } from '@/domain/models/conversation';
import { isActiveAdmin } from '@/domain/rules/teamRoles';
import { markConversationUnread } from '@/functions/src/conversations';
import { getConversations } from '@/functions/src/core/collections';
import { firestore } from '@/functions/src/core/firebaseAdmin';
import { getDeviceTokens } from '@/functions/src/push/deviceTokens';
import { changeAgentRole, removeAgent } from '@/functions/src/team';
import { UNASSIGN_PAGE_SIZE } from '@/functions/src/team/clearAgentData';

import { createInvitedUser, getAgent, listInvites } from '../../support/backend/accounts';
import { buildRefusal, callFunction } from '../../support/backend/callables';
import { listConversations, listDocuments } from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';

function requestDemotion(admin, agent) {
  return callFunction(changeAgentRole, admin, { agentId: agent.id, role: 'agent' });
}

function requestRemoval(admin, agent) {
  return callFunction(removeAgent, admin, { agentId: agent.id });
}

it('promotes an agent', async () => {
  const { admin, agent } = await createTestWorkspace();

  await callFunction(changeAgentRole, admin, { agentId: agent.id, role: 'admin' });

  expect(await getAgent(agent)).toEqual({ ...agent, role: 'admin' });
});

describe.each([
  ['demotion', requestDemotion],
  ['removal', requestRemoval],
])('the %s of an admin', (_operation, requestChange) => {
  it('is refused for the last one, whom a removed admin does not replace', async () => {
    const { id, admin } = await createTestWorkspace();
    await createAgent(id, { role: 'admin', active: false });

    await expect(requestChange(admin, admin)).rejects.toMatchObject(buildRefusal('last_admin'));
    expect(await getAgent(admin)).toEqual(admin);
  });

  it('leaves one admin when two request it for each other at once', async () => {
    const { id, admin } = await createTestWorkspace();
    const otherAdmin = await createAgent(id, { role: 'admin' });

    await Promise.allSettled([requestChange(admin, otherAdmin), requestChange(otherAdmin, admin)]);

    const agents = await Promise.all([admin, otherAdmin].map(getAgent));
    expect(agents.filter(isActiveAdmin)).toHaveLength(1);
  });

  it('revokes the invites whose codes that admin knows', async () => {
    const workspace = await createTestWorkspace();
    const otherAdmin = await createAgent(workspace.id, { role: 'admin' });
    const { invite: unaffectedInvite } = await createInvitedUser(workspace);
    await createInvitedUser({ ...workspace, admin: otherAdmin }, 'admin');

    await requestChange(workspace.admin, otherAdmin);

    expect(await listInvites(workspace)).toEqual([unaffectedInvite]);
  });
});

describe('a removed agent', () => {
  it('loses access at once', async () => {
    const { admin, agent } = await createTestWorkspace();

    await requestRemoval(admin, agent);

    await expect(
      callFunction(markConversationUnread, agent, { conversationId: 'order' }),
    ).rejects.toMatchObject(buildRefusal('not_a_member'));
  });

  it('loses their device tokens', async () => {
    const { admin, agent } = await createTestWorkspace();
    await getDeviceTokens(agent.id).add({ token: agent.id, platform: 'android' });

    await requestRemoval(admin, agent);

    expect(await listDocuments(getDeviceTokens(agent.id))).toEqual([]);
  });

  it('is unassigned from all their conversations, and no colleague is', async () => {
    const workspace = await createTestWorkspace();
    const { id: workspaceId, admin, agent } = workspace;
    const assigneeIds = [admin.id, ...Array(UNASSIGN_PAGE_SIZE + 1).fill(agent.id)];
    const batch = firestore.batch();
    assigneeIds.forEach((assigneeId, index) => {
      const id = `conversation-${index}`;
      const status = index % 2 === 0 ? 'open' : 'closed';
      const fields = { id, workspaceId, contactId: id, createdAt: index, assigneeId, status };
      batch.create(getConversations(workspaceId).doc(id), buildConversation(fields));
    });
    await batch.commit();

    await requestRemoval(admin, agent);

    const conversations = await listConversations(workspace);
    expect(conversations.flatMap(({ assigneeId }) => assigneeId ?? [])).toEqual([admin.id]);
  });

  it('keeps their name in the history', async () => {
    const { id, admin, agent } = await createTestWorkspace();
    const author = { agentId: agent.id, authorName: agent.displayName };
    const note = { ...author, id: 'note', conversationId: 'order', body: 'Paid', createdAt: 1 };
    await getNotes(id, 'order').doc(note.id).create(note);

    await requestRemoval(admin, agent);

    expect(await listDocuments(getNotes(id, 'order'))).toEqual([note]);
    expect(await getAgent(agent)).toEqual({ ...agent, active: false });
  });
});
