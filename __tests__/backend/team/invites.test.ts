import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';

import { acceptInvite } from '@/functions/src/accounts';
import { inviteAgent, removeAgent, resendInvite, revokeInvite } from '@/functions/src/team';
import { runInviteExpiry } from '@/functions/src/team/expireInvites';
import { getInvites } from '@/functions/src/team/inviteDocuments';

import {
  createInvitedUser,
  createTestUser,
  getAgent,
  listInvites,
} from '../../support/backend/accounts';
import { buildRefusal, callFunction } from '../../support/backend/callables';
import { createTestWorkspace, type TestWorkspace } from '../../support/backend/workspaces';

let workspace: TestWorkspace;

beforeEach(async () => {
  workspace = await createTestWorkspace();
});

function inviteAddress(email: string, role = 'agent') {
  return callFunction(inviteAgent, workspace.admin, { email, role });
}

function submitCode(user, code: string) {
  return callFunction(acceptInvite, user, { code, displayName: 'Lena Roth', locale: 'de' });
}

function backdateExpiry(invite, dayCount: number) {
  return getInvites()
    .doc(invite.id)
    .update({ expiresAt: subDays(Date.now(), dayCount).getTime() });
}

describe('inviting', () => {
  it('stores an invite that expires after 7 days', async () => {
    const requestedAt = Date.now();

    const { invite } = await createInvitedUser(workspace);

    expect(invite.expiresAt).toBeGreaterThanOrEqual(addDays(requestedAt, 7).getTime());
    expect(invite.expiresAt).toBeLessThanOrEqual(addDays(Date.now(), 7).getTime());
  });

  it('does not store the code', async () => {
    const { code, invite } = await createInvitedUser(workspace);

    expect(JSON.stringify(invite)).not.toMatch(new RegExp(code.replaceAll('-', '-?'), 'i'));
  });

  it('replaces the invite of an address that is typed differently', async () => {
    const firstInvite = await inviteAddress('lena@example.test');

    const secondInvite = await inviteAddress(' Lena@Example.TEST ', 'admin');

    expect(secondInvite.code).not.toBe(firstInvite.code);
    expect(await listInvites(workspace)).toMatchObject([
      { email: 'lena@example.test', role: 'admin' },
    ]);
  });

  it("refuses a member's address", async () => {
    await expect(inviteAddress(workspace.agent.email)).rejects.toMatchObject(
      buildRefusal('already_in_team'),
    );
  });
});

describe('accepting', () => {
  it.each(['agent', 'admin'] as const)('joins the team as %s', async (role) => {
    const { user, code } = await createInvitedUser(workspace, role);

    await submitCode(user, code.toLowerCase());

    expect(await getAgent(user)).toMatchObject({ workspaceId: workspace.id, role, active: true });
    expect(await listInvites(workspace)).toMatchObject([{ acceptedAt: expect.any(Number) }]);
  });

  it('succeeds again when the first response was lost', async () => {
    const { user, code } = await createInvitedUser(workspace);
    await submitCode(user, code);

    expect(await submitCode(user, code)).toEqual({});
  });

  async function createRemovedAgent() {
    const { user, code } = await createInvitedUser(workspace);
    await submitCode(user, code);
    await callFunction(removeAgent, workspace.admin, { agentId: user.id });
    return { user, code };
  }

  it('refuses the used code of a removed agent', async () => {
    const { user, code } = await createRemovedAgent();

    await expect(submitCode(user, code)).rejects.toMatchObject(buildRefusal('invite_used'));
  });

  it('reactivates a removed agent who has a new code', async () => {
    const { user } = await createRemovedAgent();

    await submitCode(user, (await inviteAddress(user.email)).code);

    expect(await getAgent(user)).toMatchObject({ active: true });
  });

  it('refuses an account with another address', async () => {
    const { code } = await createInvitedUser(workspace);

    await expect(submitCode(await createTestUser(), code)).rejects.toMatchObject(
      buildRefusal('invite_email_mismatch'),
    );
  });

  it('refuses a member of another workspace, and keeps the invite', async () => {
    const { agent } = await createTestWorkspace();
    const { code } = await inviteAddress(agent.email);

    await expect(submitCode(agent, code)).rejects.toMatchObject(buildRefusal('already_member'));
    expect(await listInvites(workspace)).toMatchObject([{ acceptedAt: null }]);
  });

  it('checks the expiry without waiting for the scheduled job', async () => {
    const { user, code, invite } = await createInvitedUser(workspace);
    await backdateExpiry(invite, 1);

    await expect(submitCode(user, code)).rejects.toMatchObject(buildRefusal('invite_expired'));
  });
});

describe('resending and revoking', () => {
  it('renews an expired invite with a new code, which replaces the previous one', async () => {
    const { user, code, invite } = await createInvitedUser(workspace, 'admin');
    await backdateExpiry(invite, 1);

    const renewedInvite = await callFunction(resendInvite, workspace.admin, {
      inviteId: invite.id,
    });

    await expect(submitCode(user, code)).rejects.toMatchObject(buildRefusal('invite_unknown'));
    await submitCode(user, renewedInvite.code);
    expect(await getAgent(user)).toMatchObject({ role: 'admin' });
  });

  it('refuses the code of a revoked invite', async () => {
    const { user, code, invite } = await createInvitedUser(workspace);

    await callFunction(revokeInvite, workspace.admin, { inviteId: invite.id });

    await expect(submitCode(user, code)).rejects.toMatchObject(buildRefusal('invite_unknown'));
  });

  it('tells an admin that the invite to revoke is already accepted', async () => {
    const { user, code, invite } = await createInvitedUser(workspace);
    await submitCode(user, code);

    await expect(
      callFunction(revokeInvite, workspace.admin, { inviteId: invite.id }),
    ).rejects.toMatchObject(buildRefusal('invite_used'));
  });
});

describe('runInviteExpiry', () => {
  it.each([
    ['leaves a pending invite as it is', -1, [{ codeHash: expect.any(String) }]],
    ['erases the code hash of an expired invite', 1, [{ codeHash: null }]],
    ['deletes an invite 30 days after its expiry', 31, []],
  ])('%s', async (_description, dayCount, expectedInvites) => {
    const { invite } = await createInvitedUser(workspace);
    await backdateExpiry(invite, dayCount);

    await runInviteExpiry(Date.now());

    expect(await listInvites(workspace)).toMatchObject(expectedInvites);
  });
});
