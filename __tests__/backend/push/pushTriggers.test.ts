import { randomUUID } from 'node:crypto';

import { getConversations } from '@/functions/src/core/collections';

import {
  buildTestCallEvents,
  createPhoneWorkspace,
  deliverCallEvents,
} from '../../support/backend/calls';
import { closeFirstConversation } from '../../support/backend/conversations';
import { routeMessage } from '../../support/backend/inbound';
import { listPushTexts, registerDevice, waitForPush } from '../../support/backend/push';
import { createWhatsappWorkspace, receiveWhatsapp } from '../../support/backend/whatsapp';
import { createTestWorkspace } from '../../support/backend/workspaces';

/** Returns the texts that `token` received before a further message, which shows that the triggers have run. */
async function listSettledTexts(workspace: { id: string }, token: string) {
  await routeMessage(workspace, { address: '+4915100000099', body: 'Sentinel' });
  await waitForPush(token, /Sentinel/);
  return (await listPushTexts(token)).filter((text) => text !== 'Sentinel');
}

describe('messages', () => {
  it('pushes once for one webhook 20 times at once, and again after closing', async () => {
    const workspace = await createWhatsappWorkspace();
    const token = await registerDevice(workspace.agent);
    const message = { providerMessageId: `wamid.${randomUUID()}`, text: 'Hello' };

    await Promise.all(Array.from({ length: 20 }, () => receiveWhatsapp(workspace, message)));
    await waitForPush(token);
    await closeFirstConversation(workspace);
    await receiveWhatsapp(workspace, message);

    expect(await listSettledTexts(workspace, token)).toEqual(['Hello']);
  });

  it('does not push an auto-reply', async () => {
    const workspace = await createTestWorkspace();
    const token = await registerDevice(workspace.agent);

    await routeMessage(workspace, { channel: 'email', isCustomerRequest: false });

    expect(await listSettledTexts(workspace, token)).toEqual([]);
  });
});

describe('calls', () => {
  it('invites every agent to a ringing call, and tells the assignee that it was missed', async () => {
    const workspace = await createPhoneWorkspace();
    const { conversationId } = await routeMessage(workspace, { isCustomerRequest: false });
    await getConversations(workspace.id)
      .doc(conversationId)
      .update({ assigneeId: workspace.agent.id });
    const assigneeToken = await registerDevice(workspace.agent);
    const colleagueToken = await registerDevice(workspace.admin);
    const [ringingEvent, missedEvent] = buildTestCallEvents(workspace);

    await deliverCallEvents(ringingEvent);
    const invitation = await waitForPush(colleagueToken, /Is calling/);
    await deliverCallEvents(missedEvent);
    const missedCall = await waitForPush(assigneeToken, /Missed call/);

    expect(invitation.data).toMatchObject({ type: 'call', conversationId });
    expect(missedCall.collapseId).toBe(invitation.collapseId);
    expect(await listPushTexts(colleagueToken)).toHaveLength(1);
  });

  it('does not push an outbound call', async () => {
    const workspace = await createPhoneWorkspace();
    const token = await registerDevice(workspace.admin);
    const [ringingEvent] = buildTestCallEvents(workspace, {
      direction: 'outbound',
      agentId: workspace.agent.id,
    });

    await deliverCallEvents(ringingEvent);

    expect(await listSettledTexts(workspace, token)).toEqual([]);
  });
});
