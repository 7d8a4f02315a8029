import { subHours } from 'date-fns/subHours';

import { buildMessagesChange, buildWebhookBody } from '@/dev/simulators/whatsapp/webhooks';
import { isWhatsappWindowOpen } from '@/domain/rules/whatsappWindow';
import { getCallbackUrl } from '@/functions/src/channels/whatsapp/whatsappWebhook';
import { getConversations, getWorkspaces } from '@/functions/src/core/collections';
import { MAX_WEBHOOK_BYTES } from '@/functions/src/core/webhooks';
import { getReceipts } from '@/functions/src/routing/receipts';

import { closeFirstConversation } from '../../support/backend/conversations';
import {
  listBodies,
  listContacts,
  listConversations,
  listDocuments,
} from '../../support/backend/records';
import {
  createWhatsappWorkspace,
  postWebhookBody,
  postWebhookItems,
  receiveWhatsapp,
} from '../../support/backend/whatsapp';
import { CUSTOMER_NUMBER } from '../../support/customers';
import { buildTextItem } from '../../support/whatsappItems';

let workspace;

beforeEach(async () => {
  workspace = await createWhatsappWorkspace();
});

function buildTextBody(account = workspace.account) {
  const change = buildMessagesChange(account, { messages: [buildTextItem('Hello')] });
  return buildWebhookBody(account.accountId, [change]);
}

describe('request', () => {
  it('gets 401 and stores nothing when it is signed with another secret', async () => {
    const account = { ...workspace.account, appSecret: 'another-secret' };

    expect(await postWebhookBody({ ...workspace, account }, buildTextBody())).toBe(401);
    expect(await listContacts(workspace)).toEqual([]);
  });

  it('gets 401 without a signature and a body', async () => {
    const response = await fetch(getCallbackUrl(workspace.id), { method: 'POST' });

    expect(response.status).toBe(401);
  });

  it('gets 401 at the URL of a workspace without the channel', async () => {
    expect(await postWebhookBody({ ...workspace, id: 'unknown' }, buildTextBody())).toBe(401);
  });

  it.each([
    [200, MAX_WEBHOOK_BYTES, ['Hello']],
    [413, MAX_WEBHOOK_BYTES + 1, []],
  ])('gets %i for %i bytes', async (expectedStatus, byteCount, expectedBodies) => {
    expect(await postWebhookBody(workspace, buildTextBody().padEnd(byteCount))).toBe(
      expectedStatus,
    );
    expect(await listBodies(workspace)).toEqual(expectedBodies);
  });

  it('is acknowledged and ignored when it concerns another number', async () => {
    const body = buildTextBody({ ...workspace.account, phoneNumberId: '1' });

    expect(await postWebhookBody(workspace, body)).toBe(200);
    expect(await listContacts(workspace)).toEqual([]);
  });

  it('is stored while the subscription gate is closed', async () => {
    await getWorkspaces().doc(workspace.id).update({ subscriptionStatus: 'canceled' });

    await receiveWhatsapp(workspace, { text: 'Grüße 🌻' });

    expect(await listBodies(workspace)).toEqual(['Grüße 🌻']);
  });
});

describe('batch', () => {
  it('stores both texts beside an unusable item and a status for an unknown id', async () => {
    const status = await postWebhookItems(workspace, {
      statuses: [{ id: 'wamid.unknown', status: 'delivered' }],
      messages: [buildTextItem('First'), { type: 'text' }, buildTextItem('Second')],
    });

    expect(status).toBe(200);
    expect(await listBodies(workspace)).toEqual(['First', 'Second']);
  });

  it('gets 500 when one item cannot be stored, and is completed by the redelivery', async () => {
    await receiveWhatsapp(workspace, { text: 'Earlier' });
    const [conversation] = await listConversations(workspace);
    const reference = getConversations(workspace.id).doc(conversation.id);
    const messages = [buildTextItem('Blocked'), buildTextItem('Other', { from: '4915100000002' })];
    await reference.delete();

    expect(await postWebhookItems(workspace, { messages })).toBe(500);
    expect(await listBodies(workspace)).toEqual(['Other']);

    await reference.set(conversation);
    expect(await postWebhookItems(workspace, { messages })).toBe(200);
    expect((await listBodies(workspace)).sort()).toEqual(['Blocked', 'Earlier', 'Other']);
  });
});

describe('delivery', () => {
  it('counts once when it comes 20 times at once and again after closing', async () => {
    const items = { messages: [buildTextItem('Hello')] };

    await Promise.all(Array.from({ length: 20 }, () => postWebhookItems(workspace, items)));
    await closeFirstConversation(workspace);
    await postWebhookItems(workspace, items);

    expect(await listBodies(workspace)).toEqual(['Hello']);
    expect(await listConversations(workspace)).toMatchObject([
      { status: 'closed', unreadCount: 1 },
    ]);
    expect(await listDocuments(getReceipts(workspace.id))).toHaveLength(1);
  });

  it('gives one contact and conversation for 50 messages at once from an unknown number', async () => {
    const now = Date.now();

    await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        receiveWhatsapp(workspace, { text: `Text ${index}`, sentAt: now - (50 - index) * 1000 }),
      ),
    );

    expect(await listContacts(workspace)).toMatchObject([{ name: CUSTOMER_NUMBER }]);
    expect(await listConversations(workspace)).toMatchObject([
      { unreadCount: 50, lastEntry: { snippet: 'Text 49' } },
    ]);
  });

  it('counts as unread and opens no window when its timestamp is 25 hours old', async () => {
    await receiveWhatsapp(workspace, { sentAt: subHours(Date.now(), 25).getTime() });

    const [conversation] = await listConversations(workspace);
    expect(conversation.unreadCount).toBe(1);
    expect(isWhatsappWindowOpen(conversation, CUSTOMER_NUMBER, Date.now())).toBe(false);
  });
});
