import { createAgent, createTemplate } from '@/dev/seed/createWorkspace';
import { getAgents, getWorkspaces } from '@/functions/src/core/collections';
import { getDeviceTokens } from '@/functions/src/push/deviceTokens';
import { getInvites } from '@/functions/src/team/inviteDocuments';

import { createInvitedUser, createTestUser } from '../../support/backend/accounts';
import {
  CALLABLE_ACCESS,
  callables,
  listCallableNames,
} from '../../support/backend/callableAccess';
import { callFunction } from '../../support/backend/callables';
import { routeMessage } from '../../support/backend/inbound';
import { listContacts, listMessages } from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';

let callers;

beforeAll(async () => {
  const workspace = await createTestWorkspace();
  const canceledWorkspace = await createTestWorkspace({ subscriptionStatus: 'canceled' });
  const expiredWorkspace = await createTestWorkspace({
    subscriptionStatus: 'trial',
    subscriptionEndsAt: Date.now() - 1,
  });
  callers = {
    'a signed-out caller': null,
    'an account without a workspace': await createTestUser(),
    'a removed admin': await createAgent(workspace.id, { role: 'admin', active: false }),
    'an admin whose subscription is canceled': canceledWorkspace.admin,
    'an admin whose trial has ended': expiredWorkspace.admin,
    'an agent': workspace.agent,
    'an admin': workspace.admin,
  };
});

/** Null if the callable accepts the request. */
function requestErrorCode(name: string, callerName: string, request: unknown) {
  return callFunction(callables[name], callers[callerName], request).then(
    () => null,
    (error) => error.details?.code ?? error,
  );
}

it('has an entry in CALLABLE_ACCESS for every exported callable', () => {
  expect(Object.keys(CALLABLE_ACCESS).sort()).toEqual(Object.keys(callables).sort());
});

describe.each([
  ['a signed-out caller', 'unauthenticated', listCallableNames('user', 'member', 'admin')],
  ['an account without a workspace', 'not_a_member', listCallableNames('member', 'admin')],
  ['a removed admin', 'not_a_member', listCallableNames('member', 'admin')],
  [
    'an admin whose subscription is canceled',
    'subscription_required',
    listCallableNames('member', 'admin'),
  ],
  ['an admin whose trial has ended', 'subscription_required', listCallableNames('member', 'admin')],
  ['an agent', 'admin_required', listCallableNames('admin')],
])('%s is refused with %s', (callerName, expectedCode, names) => {
  it.each(names)('by %s', async (name) => {
    expect(await requestErrorCode(name, callerName, {})).toBe(expectedCode);
  });
});

describe.each([
  ['an account without a workspace', listCallableNames('user')],
  ['an agent', listCallableNames('member')],
  ['an admin', listCallableNames('admin')],
])('invalid input from %s is refused with invalid_request', (callerName, names) => {
  it.each(names)('by %s', async (name) => {
    for (const request of [null, 'text', []]) {
      expect(await requestErrorCode(name, callerName, request)).toBe('invalid_request');
    }
  });
});

describe("another workspace's ids", () => {
  const entries = Object.entries(CALLABLE_ACCESS).filter(
    ([, access]) => access.buildForeignRequest,
  );
  let ids;
  let rootReferences;
  let initialDocuments;

  async function readDocumentTrees(references) {
    return Promise.all(
      references.map(async (reference) => {
        const collections = await reference.listCollections();
        const children = await Promise.all(collections.map((child) => child.listDocuments()));
        return [(await reference.get()).data(), await readDocumentTrees(children.flat())];
      }),
    );
  }

  beforeAll(async () => {
    const workspace = await createTestWorkspace();
    await routeMessage(workspace);
    await routeMessage(workspace, { channel: 'email' });
    const [contact, secondContact] = await listContacts(workspace);
    const [message] = await listMessages(workspace);
    const { invite, code } = await createInvitedUser(workspace);
    ids = {
      agentId: workspace.agent.id,
      contactId: contact.id,
      secondContactId: secondContact.id,
      address: contact.identities[0].address,
      conversationId: contact.conversationId,
      messageId: message.id,
      templateId: (await createTemplate(workspace.id, { channel: 'email' })).id,
      inviteId: invite.id,
      inviteCode: code,
      tokenId: (
        await getDeviceTokens(workspace.agent.id).add({ token: workspace.id, platform: 'ios' })
      ).id,
    };
    rootReferences = [
      getWorkspaces().doc(workspace.id),
      getAgents().doc(ids.agentId),
      getInvites().doc(invite.id),
    ];
    initialDocuments = await readDocumentTrees(rootReferences);
  });

  it.each(entries)('reach nothing through %s', async (name, access) => {
    const { buildForeignRequest, foreignErrorCode = 'not_found' } = access;

    const errorCode = await requestErrorCode(name, 'an admin', buildForeignRequest(ids));

    expect(errorCode).toBe(foreignErrorCode);
    expect(await readDocumentTrees(rootReferences)).toEqual(initialDocuments);
  });

  it.each(entries)('are refused as paths by %s', async (name, { buildForeignRequest }) => {
    const paths = Object.fromEntries(Object.keys(ids).map((key) => [key, `../../${ids[key]}`]));

    expect(await requestErrorCode(name, 'an admin', buildForeignRequest(paths))).toBe(
      'invalid_request',
    );
  });
});
