import { subMinutes } from 'date-fns/subMinutes';

import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';
import { recoverChannel } from '@/functions/src/channels/whatsapp/recoverWhatsappChannels';
import { getMessages } from '@/functions/src/core/collections';
import { failStalledSends } from '@/functions/src/messages/recoverStalledSends';

import { closeFirstConversation } from '../../support/backend/conversations';
import { routeMessage } from '../../support/backend/inbound';
import { listConversations } from '../../support/backend/records';
import { reloadMessage, retryReply } from '../../support/backend/replies';
import {
  createWhatsappWorkspace,
  getWhatsappChannel,
  postWebhookItems,
  sendWhatsappReply,
} from '../../support/backend/whatsapp';

let workspace;

beforeEach(async () => {
  workspace = await createWhatsappWorkspace();
  await routeMessage(workspace);
});

/** Reports `statuses`, in order, for the first request that the provider accepted. */
async function emitStatuses(...statuses) {
  const [sentMessage] = await whatsappSimulator.listSentMessages(workspace.account);
  const providerMessageId = String(sentMessage?.providerMessageId);
  for (const status of statuses) {
    await whatsappSimulator.emitStatus(workspace.account, { providerMessageId, status });
  }
}

async function sendWithFault(fault) {
  await whatsappSimulator.injectFault(workspace.account, fault);
  return sendWhatsappReply(workspace);
}

async function countAcceptedRequests() {
  return (await whatsappSimulator.listSentMessages(workspace.account)).length;
}

describe('status reports', () => {
  it.each([
    ['sent delivered read', 'read'],
    ['sent read delivered', 'read'],
    ['delivered sent read', 'read'],
    ['delivered read sent', 'read'],
    ['read sent delivered', 'read'],
    ['read delivered sent', 'read'],
    ['delivered failed', 'delivered'],
    ['failed sent', 'failed'],
  ])('in the order "%s" end as %s', async (order, status) => {
    const message = await sendWhatsappReply(workspace);

    await emitStatuses(...order.split(' '));

    expect(await reloadMessage(message)).toMatchObject({ status });
  });

  it('count when they arrive before the send request returns', async () => {
    const message = await sendWithFault({ statusesBeforeResponse: ['delivered'] });

    expect(message.status).toBe('delivered');
  });

  it('are matched by the provider id when they carry no callback data', async () => {
    const message = await sendWhatsappReply(workspace);

    await postWebhookItems(workspace, {
      statuses: [{ id: message.providerMessageId, status: 'read' }],
    });

    expect(await reloadMessage(message)).toMatchObject({ status: 'read' });
  });

  it('reopen and mark a closed conversation with a failure', async () => {
    const message = await sendWhatsappReply(workspace);
    await closeFirstConversation(workspace);

    await emitStatuses('failed');

    expect(await reloadMessage(message)).toMatchObject({ error: 'recipient_unreachable' });
    expect(await listConversations(workspace)).toMatchObject([
      { status: 'open', failedMessageIds: [message.id] },
    ]);
  });
});

describe('a lost response', () => {
  it('fails as unconfirmed and is not sent again', async () => {
    const message = await sendWithFault({ dropResponse: true });

    expect(message).toMatchObject({ status: 'failed', error: 'delivery_unconfirmed' });
    expect(await countAcceptedRequests()).toBe(1);
  });

  it('counts as an answer once the message is reported as delivered', async () => {
    const message = await sendWithFault({ dropResponse: true });

    await emitStatuses('delivered');

    expect(await reloadMessage(message)).toMatchObject({ status: 'delivered', error: null });
    expect(await listConversations(workspace)).toMatchObject([
      { failedMessageIds: [], firstUnansweredAt: null },
    ]);
  });

  it('takes the reason of a failure that is reported later', async () => {
    const message = await sendWithFault({ dropResponse: true });

    await emitStatuses('failed');

    expect(await reloadMessage(message)).toMatchObject({ error: 'recipient_unreachable' });
  });

  it('does not fail a message that was already reported as sent', async () => {
    const message = await sendWithFault({ statusesBeforeResponse: ['sent'], dropResponse: true });

    expect(message).toMatchObject({ status: 'sent', error: null });
  });
});

describe('a refusal', () => {
  it('is retried when it is transient', async () => {
    const message = await sendWithFault({ errorCode: 130429 });

    expect(message.status).toBe('sent');
    expect(await countAcceptedRequests()).toBe(1);
  });

  it('of one recipient leaves the channel connected', async () => {
    const message = await sendWithFault({ errorCode: 131050 });

    expect(message).toMatchObject({ status: 'failed', error: 'recipient_opted_out' });
    expect(await getWhatsappChannel(workspace)).toMatchObject({ state: 'connected' });
  });

  it('of the token puts the channel in error, which blocks the next send', async () => {
    await sendWithFault({ errorCode: 190 });

    expect(await sendWhatsappReply(workspace)).toMatchObject({ error: 'channel_unavailable' });
    expect(await getWhatsappChannel(workspace)).toMatchObject({
      state: 'error',
      lastError: 'whatsapp_token_invalid',
    });
  });

  it('of the account keeps the channel in error until the account works again', async () => {
    await whatsappSimulator.updateAccount(workspace.account, { canSendMessage: 'BLOCKED' });
    await sendWhatsappReply(workspace);

    await recoverChannel(await getWhatsappChannel(workspace));
    expect(await getWhatsappChannel(workspace)).toMatchObject({ state: 'error' });

    await whatsappSimulator.updateAccount(workspace.account, { canSendMessage: 'AVAILABLE' });
    await recoverChannel(await getWhatsappChannel(workspace));
    expect(await getWhatsappChannel(workspace)).toMatchObject({
      state: 'connected',
      lastError: null,
    });
  });
});

describe('retryMessage', () => {
  it('sends once under the same id when two agents retry at once', async () => {
    const message = await sendWithFault({ errorCode: 131026 });

    await Promise.all([retryReply(workspace, message), retryReply(workspace, message)]);

    expect(await reloadMessage(message)).toMatchObject({ status: 'sent', attemptNumber: 2 });
    expect(await countAcceptedRequests()).toBe(1);
    expect(await listConversations(workspace)).toMatchObject([{ failedMessageIds: [] }]);
  });

  it('ignores reports of the earlier attempt', async () => {
    const message = await sendWhatsappReply(workspace);
    await emitStatuses('failed');
    await retryReply(workspace, message);

    await emitStatuses('failed');

    expect(await reloadMessage(message)).toMatchObject({ status: 'sent' });
  });
});

describe('failStalledSends', () => {
  it.each([
    [10, { status: 'failed', error: 'delivery_unconfirmed' }],
    [1, { status: 'queued' }],
  ])('leaves a message queued %i minutes ago as %j', async (ageMinutes, expectedFields) => {
    const message = await sendWhatsappReply(workspace);
    const reference = getMessages(workspace.id, message.conversationId).doc(message.id);
    await reference.update({ status: 'queued', updatedAt: subMinutes(Date.now(), ageMinutes) });

    await failStalledSends(Date.now());

    expect(await reloadMessage(message)).toMatchObject(expectedFields);
    expect(await countAcceptedRequests()).toBe(1);
  });
});
