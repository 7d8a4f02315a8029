import { subDays } from 'date-fns/subDays';

import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';
import { removeAgent } from '@/functions/src/team';

import { callFunction } from '../../support/backend/callables';
import { deleteContact } from '../../support/backend/contacts';
import { changeStatus } from '../../support/backend/conversations';
import { routeMessage } from '../../support/backend/inbound';
import { getConversation } from '../../support/backend/records';
import { retryReply } from '../../support/backend/replies';
import {
  createWhatsappWorkspace,
  getWhatsappChannel,
  postWebhookItems,
  sendWhatsappReply,
} from '../../support/backend/whatsapp';

let workspace;

beforeEach(async () => {
  workspace = await createWhatsappWorkspace();
});

async function sendFailedReply() {
  await whatsappSimulator.injectFault(workspace.account, { errorCode: 131026 });
  return sendWhatsappReply(workspace);
}

function reportFailure({ providerMessageId }) {
  return postWebhookItems(workspace, { statuses: [{ id: providerMessageId, status: 'failed' }] });
}

it('assigns the conversation to the agent who retries the reply of a removed agent', async () => {
  const { conversationId } = await routeMessage(workspace);
  const message = await sendFailedReply();
  await callFunction(removeAgent, workspace.admin, { agentId: workspace.agent.id });

  await retryReply({ ...workspace, agent: workspace.admin }, message);

  expect(await getConversation(workspace, conversationId)).toMatchObject({
    assigneeId: workspace.admin.id,
  });
});

it('sends a reply to a user id after the number has become known', async () => {
  await routeMessage(workspace, { address: null, providerUserId: 'DE.1' });
  const message = await sendFailedReply();
  await routeMessage(workspace, { providerUserId: 'DE.1' });

  expect(await retryReply(workspace, message)).toMatchObject({ status: 'sent', error: null });
});

it('keeps the window open when an older conversation is reopened', async () => {
  const older = await routeMessage(workspace, { sentAt: subDays(Date.now(), 3).getTime() });
  await changeStatus(workspace, older.conversationId, 'closed');
  const newer = await sendWhatsappReply(workspace, { conversationId: `${older.contactId}_2` });
  await routeMessage(workspace);
  await changeStatus(workspace, newer.conversationId, 'closed');

  await changeStatus(workspace, older.conversationId, 'open');

  expect(await sendWhatsappReply(workspace)).toMatchObject({
    conversationId: older.conversationId,
    status: 'sent',
  });
});

it('keeps the channel connected when a superseded attempt is reported as unpaid', async () => {
  await routeMessage(workspace);
  const message = await sendWhatsappReply(workspace);
  await reportFailure(message);
  await retryReply(workspace, message);

  await whatsappSimulator.emitStatus(workspace.account, {
    providerMessageId: String(message.providerMessageId),
    status: 'failed',
    errorCode: 131042,
  });

  expect(await getWhatsappChannel(workspace)).toMatchObject({ state: 'connected' });
});

describe('the conversation of a deleted contact', () => {
  it('is not changed by a redelivered message', async () => {
    const { contactId, conversationId } = await routeMessage(workspace, { providerId: 'wamid.1' });
    await deleteContact(workspace, contactId);
    const deletedConversation = await getConversation(workspace, conversationId);

    await routeMessage(workspace, { providerId: 'wamid.1' });

    expect(await getConversation(workspace, conversationId)).toEqual(deletedConversation);
  });

  it('is not reopened by a failure report', async () => {
    const { contactId, conversationId } = await routeMessage(workspace);
    const message = await sendWhatsappReply(workspace);
    await deleteContact(workspace, contactId);

    await reportFailure(message);

    expect(await getConversation(workspace, conversationId)).toMatchObject({ status: 'closed' });
  });
});
