import { subHours } from 'date-fns/subHours';

import { isWhatsappWindowOpen } from '@/domain/rules/whatsappWindow';

import { closeFirstConversation } from '../../support/backend/conversations';
import { listContacts, listConversations, listMessages } from '../../support/backend/records';
import {
  createWhatsappWorkspace,
  receiveWhatsapp,
  sendWhatsappReply,
} from '../../support/backend/whatsapp';
import { CUSTOMER_NUMBER } from '../../support/customers';
import { CUSTOMER_USER_ID } from '../../support/whatsappItems';

const NEW_WA_ID = '4915100000009';

let workspace;

beforeEach(async () => {
  workspace = await createWhatsappWorkspace();
});

describe('reaction', () => {
  function sendReaction(providerMessageId: string, emoji: string, sentAt = Date.now()) {
    return receiveWhatsapp(workspace, { reaction: { providerMessageId, emoji }, sentAt });
  }

  it('is stored on its target', async () => {
    const { providerMessageId } = await receiveWhatsapp(workspace);

    await sendReaction(providerMessageId, '👍');

    expect(await listMessages(workspace)).toMatchObject([{ reaction: { emoji: '👍' } }]);
  });

  it('is cleared by its removal', async () => {
    const { providerMessageId } = await receiveWhatsapp(workspace);
    await sendReaction(providerMessageId, '👍');

    await sendReaction(providerMessageId, '');

    expect(await listMessages(workspace)).toMatchObject([{ reaction: { emoji: '' } }]);
  });

  it('stays removed when the removal arrives first', async () => {
    const { providerMessageId } = await receiveWhatsapp(workspace);
    const removedAt = Date.now();

    await sendReaction(providerMessageId, '', removedAt);
    await sendReaction(providerMessageId, '👍', removedAt - 5000);

    expect(await listMessages(workspace)).toMatchObject([{ reaction: { emoji: '' } }]);
  });

  it('opens the window without reopening the conversation', async () => {
    const sentAt = subHours(Date.now(), 25).getTime();
    const { providerMessageId } = await receiveWhatsapp(workspace, { sentAt });
    await closeFirstConversation(workspace);

    await sendReaction(providerMessageId, '👍');

    const [conversation] = await listConversations(workspace);
    expect(conversation.status).toBe('closed');
    expect(isWhatsappWindowOpen(conversation, CUSTOMER_NUMBER, Date.now())).toBe(true);
  });

  it('becomes a notice when its target is not stored', async () => {
    await sendReaction('wamid.unknown', '👍');

    expect(await listMessages(workspace)).toMatchObject([
      { body: '👍', content: { noticeType: 'reaction' } },
    ]);
  });
});

describe('quote', () => {
  it('names the reply that it answers', async () => {
    await receiveWhatsapp(workspace);
    const reply = await sendWhatsappReply(workspace, { body: 'Blue or olive?' });

    await receiveWhatsapp(workspace, { quotedProviderMessageId: String(reply.providerMessageId) });

    const messages = await listMessages(workspace);
    expect(messages.at(-1).quotedMessage).toEqual({ id: reply.id, snippet: 'Blue or olive?' });
  });

  it('is kept when the quoted message is not stored', async () => {
    await receiveWhatsapp(workspace, { quotedProviderMessageId: 'wamid.unknown' });

    expect(await listMessages(workspace)).toMatchObject([
      { quotedMessage: { id: null, snippet: null } },
    ]);
  });
});

describe('sender', () => {
  function announceNumberChange() {
    const system = { type: 'user_changed_number', body: 'New number', wa_id: NEW_WA_ID };
    return receiveWhatsapp(workspace, { rawContent: { type: 'system', system } });
  }

  it('stays one contact when a user id later comes with its number', async () => {
    await receiveWhatsapp(workspace, { from: null, userId: CUSTOMER_USER_ID });
    await receiveWhatsapp(workspace, { userId: CUSTOMER_USER_ID });

    expect(await listContacts(workspace)).toMatchObject([
      { identities: [{ address: CUSTOMER_NUMBER }] },
    ]);
  });

  it('continues the conversation from a new number', async () => {
    await receiveWhatsapp(workspace);

    await announceNumberChange();
    await receiveWhatsapp(workspace, { from: NEW_WA_ID });

    expect(await listConversations(workspace)).toMatchObject([
      { unreadCount: 2, lastInboundSender: { address: `+${NEW_WA_ID}` } },
    ]);
  });

  it('does not take a new number from the contact that has it', async () => {
    await receiveWhatsapp(workspace, { from: NEW_WA_ID });

    const { webhookStatus } = await announceNumberChange();

    expect(webhookStatus).toBe(200);
    expect(await listContacts(workspace)).toMatchObject([
      { identities: [{ address: `+${NEW_WA_ID}` }] },
      { identities: [{ address: CUSTOMER_NUMBER }] },
    ]);
  });
});
