import { getWorkspaces } from '@/functions/src/core/collections';
import { requireWorkspace } from '@/operator/requireWorkspace';

import { runOperatorCommand } from '../../support/backend/operator';
import { createTestWorkspace } from '../../support/backend/workspaces';

describe('operator:set-subscription', () => {
  it('sets the status and the end of the given day', async () => {
    const workspace = await createTestWorkspace();

    const { stdout } = await runOperatorCommand('setSubscription', {
      workspace: workspace.id,
      status: 'past_due',
      ends: '2020-03-31',
    });

    expect(stdout).toContain('gate closed');
    expect((await getWorkspaces().doc(workspace.id).get()).data()).toMatchObject({
      subscriptionStatus: 'past_due',
      subscriptionEndsAt: Date.parse('2020-03-31T23:59:59.999+02:00'),
    });
  });

  it('names every invalid option and exits with code 1', async () => {
    await expect(
      runOperatorCommand('setSubscription', { status: 'paid', ends: '2027-02-30' }),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/--workspace: .*\n--status: .*\n--ends: .*\nUsage: /),
    });
  });
});

describe('requireWorkspace', () => {
  it("finds a workspace by an admin's address in any case", async () => {
    const { id, admin } = await createTestWorkspace();

    expect(await requireWorkspace(` ${admin.email.toUpperCase()} `)).toMatchObject({ id });
  });

  it('refuses the address of an agent who is no admin', async () => {
    const { agent } = await createTestWorkspace();

    await expect(requireWorkspace(agent.email)).rejects.toThrow('No workspace has');
  });

  it.each(['unknown', 'nobody@example.test', 'a/b', ''])('refuses "%s"', async (input) => {
    await expect(requireWorkspace(input)).rejects.toThrow('No workspace has');
  });
});
