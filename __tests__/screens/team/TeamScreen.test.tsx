import { act, screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { Share } from 'react-native';

import {
  changeAgentRoleContract,
  inviteAgentContract,
  removeAgentContract,
  resendInviteContract,
  revokeInviteContract,
} from '@/domain/callables/team';
import { getAgentPath, INVITES_PATH } from '@/domain/paths';

import { createTestShop, WORKSPACE_ID } from '../../support/fakes/testShop';
import { openLink, setLaunchUrl } from '../../support/screens/links';
import { fillField, pressButton, pressElement, renderApp } from '../../support/screens/renderApp';

const ISSUED_INVITE = {
  email: 'lena@example.test',
  code: '7K2M-9QXD-4TBR',
  expiresAt: addDays(Date.now(), 7).getTime(),
  text: 'Join with this invite code: 7K2M-9QXD-4TBR',
  wasEmailed: false,
};

function buildInvite(name: string, remainingDayCount: number, acceptedAt: number | null = null) {
  return {
    id: name,
    workspaceId: WORKSPACE_ID,
    email: `${name}@example.test`,
    role: 'agent',
    codeHash: null,
    issuerAgentId: 'jonas',
    expiresAt: addDays(Date.now(), remainingDayCount).getTime(),
    acceptedAt,
  };
}

async function openTeam(invites = []) {
  const shop = createTestShop({ agent: { role: 'admin' } });
  invites.forEach((invite) => shop.services.documents.put(`${INVITES_PATH}/${invite.id}`, invite));
  setLaunchUrl('tresen://team');
  renderApp(shop.services);
  await screen.findByText('2 members');
  return shop.services;
}

it('lists members with their roles, and pending and expired invites', async () => {
  await openTeam([buildInvite('lena', 6), buildInvite('paul', -2), buildInvite('emma', 3, 1000)]);

  const findRow = (name) => screen.findByRole('button', { name });
  expect(await findRow('Jonas Weber (you)')).toHaveTextContent(/Admin$/);
  expect(await findRow('Sofia Marino')).toHaveTextContent(/Agent$/);
  expect(await findRow('lena@example.test')).toHaveTextContent(/in 6 days.*Pending$/);
  expect(await findRow('paul@example.test')).toHaveTextContent(/2 days ago.*Expired$/);
  expect(screen.queryByText('emma@example.test')).toBeNull();
});

it('invites an admin and shares the invite', async () => {
  const { functions } = await openTeam();
  functions.setHandler(inviteAgentContract, () => ISSUED_INVITE);
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

  await pressButton('Invite a colleague');
  await fillField('E-mail', ' Lena@Example.test');
  await pressElement('radio', /^Admin/);
  await pressButton('Send invite');
  await pressButton('Share invite');

  expect(functions.listRequests(inviteAgentContract)).toEqual([
    { email: 'lena@example.test', role: 'admin' },
  ]);
  expect(screen.getByText(/^No e-mail was sent/)).toBeVisible();
  await waitFor(() => expect(shareSpy).toHaveBeenCalledWith({ message: ISSUED_INVITE.text }));
});

it('shows the new code of a resent invite', async () => {
  const { functions } = await openTeam([buildInvite('lena', -1)]);
  functions.setHandler(resendInviteContract, () => ISSUED_INVITE);

  await pressButton(/^lena@/);
  await pressButton('Resend with a new code');

  expect(await screen.findByText(ISSUED_INVITE.code)).toBeOnTheScreen();
});

it('revokes an invite', async () => {
  const { functions } = await openTeam([buildInvite('lena', 3)]);

  await pressButton(/^lena@/);
  await pressButton('Revoke invite');

  await screen.findByText('Invite revoked');
  expect(functions.listRequests(revokeInviteContract)).toEqual([{ inviteId: 'lena' }]);
});

it("changes a member's role", async () => {
  const { functions } = await openTeam();

  await pressButton(/^Sofia Marino/);
  await pressElement('radio', /^Admin/);

  await screen.findByText('Sofia Marino is now an admin');
  expect(functions.listRequests(changeAgentRoleContract)).toEqual([
    { agentId: 'sofia', role: 'admin' },
  ]);
});

it('removes a member after a confirmation', async () => {
  const { functions, documents } = await openTeam();
  functions.setHandler(removeAgentContract, ({ agentId }) =>
    documents.patch(getAgentPath(agentId), { active: false }),
  );

  await pressButton(/^Sofia Marino/);
  await pressButton('Remove from team');
  expect(functions.listRequests(removeAgentContract)).toEqual([]);
  await pressButton('Remove');

  expect(await screen.findByText('1 member')).toBeVisible();
});

it('lets the last admin neither step down nor leave', async () => {
  await openTeam();

  await pressButton(/^Jonas Weber/);

  expect(await screen.findByRole('radio', { name: /^Agent/ })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Leave team' })).toBeDisabled();
});

it('disables changes offline', async () => {
  const { connectivity } = await openTeam();

  act(() => connectivity.setOnline(false));

  expect(screen.getByRole('button', { name: 'Invite a colleague' })).toBeDisabled();
  await pressButton(/^Sofia Marino/);
  expect(await screen.findByRole('button', { name: 'Remove from team' })).toBeDisabled();
});

it('closes for an admin who is demoted', async () => {
  const { documents } = await openTeam();

  documents.patch(getAgentPath('jonas'), { role: 'agent' });

  expect(await screen.findByRole('heading', { name: 'Inbox' })).toBeVisible();
});

it('tells an agent that they were removed', async () => {
  const { documents } = await openTeam();

  documents.patch(getAgentPath('jonas'), { active: false });

  expect(await screen.findByText(/^You were removed from your team/)).toBeVisible();
});

it.each(['team', 'channels', 'templates'])('ignores the link to %s for an agent', async (path) => {
  setLaunchUrl(`tresen://${path}`);
  renderApp(createTestShop().services);
  await screen.findByRole('heading', { name: 'Inbox' });

  openLink(`tresen://${path}`);

  expect(screen.getByRole('heading', { name: 'Inbox' })).toBeVisible();
});
