import { buildChannel } from '@/dev/seed/builders';
import { disconnectChannel } from '@/functions/src/channels';
import { findMailAccount } from '@/functions/src/channels/email/mailAccount';
import { getChannels } from '@/functions/src/core/collections';

import { callFunction } from '../../support/backend/callables';
import {
  createEmailWorkspace,
  deleteTestMailboxes,
  getEmailChannel,
  receiveEmail,
} from '../../support/backend/email';
import { listMessages } from '../../support/backend/records';

afterEach(deleteTestMailboxes);

it('deletes the password and stops polling', async () => {
  const workspace = await createEmailWorkspace();

  await callFunction(disconnectChannel, workspace.admin, { channelType: 'email' });
  await receiveEmail(workspace);

  expect(await getEmailChannel(workspace)).toMatchObject({ state: 'not_connected' });
  expect(await findMailAccount(workspace.id)).toBeNull();
  expect(await listMessages(workspace)).toEqual([]);
});

it.each(['whatsapp', 'phone'] as const)('disconnects %s and no other channel', async (type) => {
  const workspace = await createEmailWorkspace();
  const reference = getChannels(workspace.id).doc(type);
  await reference.set(buildChannel({ type, workspaceId: workspace.id }));

  await callFunction(disconnectChannel, workspace.admin, { channelType: type });

  expect((await reference.get()).data()).toMatchObject({ state: 'not_connected' });
  expect(await getEmailChannel(workspace)).toMatchObject({ state: 'connected' });
});
