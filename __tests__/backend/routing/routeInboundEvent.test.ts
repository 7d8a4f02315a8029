import { subHours } from 'date-fns/subHours';

import { updateConversation } from '@/functions/src/conversations/conversationDocuments';
import { getContacts } from '@/functions/src/core/collections';

import { routeMessage } from '../../support/backend/inbound';
import {
  getConversation,
  listContacts,
  listConversations,
  listMessages,
} from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';
import { USER_ID } from '../../support/contacts';
import { CUSTOMER_NUMBER } from '../../support/customers';

let workspace;

beforeEach(async () => {
  workspace = await createTestWorkspace();
});

describe('contact matching', () => {
  it('names a new contact after its address and keeps the profile name beside it', async () => {
    await routeMessage(workspace, { profileName: 'Mara' });

    expect(await listContacts(workspace)).toMatchObject([
      {
        name: CUSTOMER_NUMBER,
        profileName: 'Mara',
        identities: [{ channel: 'whatsapp', address: CUSTOMER_NUMBER, verified: true }],
      },
    ]);
  });

  it('joins a user id without a number and the same id with a number into one identity', async () => {
    await routeMessage(workspace, { address: null, providerUserId: USER_ID });
    await routeMessage(workspace, { providerUserId: USER_ID });

    expect(await listContacts(workspace)).toMatchObject([
      { identities: [{ address: CUSTOMER_NUMBER, providerUserIds: [USER_ID] }] },
    ]);
  });

  it('does not modify a known contact, so that no device downloads it again', async () => {
    const { contactId } = await routeMessage(workspace);
    const contactReference = getContacts(workspace.id).doc(contactId);
    const { updateTime } = await contactReference.get();

    await routeMessage(workspace);

    expect((await contactReference.get()).updateTime).toEqual(updateTime);
  });

  it('keeps the same address apart in two workspaces', async () => {
    const otherWorkspace = await createTestWorkspace();

    await routeMessage(workspace, { providerId: 'wamid.1', body: 'First shop' });
    await routeMessage(otherWorkspace, { providerId: 'wamid.1', body: 'Second shop' });

    expect(await listMessages(otherWorkspace)).toMatchObject([{ body: 'Second shop' }]);
  });
});

describe('conversation', () => {
  it.each(['pending', 'closed'] as const)('reopens a %s conversation', async (status) => {
    const { conversationId } = await routeMessage(workspace);
    await updateConversation(workspace.id, conversationId, () => ({ status, unreadCount: 0 }));

    await routeMessage(workspace);

    expect(await listConversations(workspace)).toMatchObject([{ status: 'open', unreadCount: 1 }]);
  });

  it('leaves a conversation closed for a message that is not a request', async () => {
    const { conversationId } = await routeMessage(workspace);
    await updateConversation(workspace.id, conversationId, () => ({
      status: 'closed',
      unreadCount: 0,
    }));

    await routeMessage(workspace, { isCustomerRequest: false });

    expect(await listConversations(workspace)).toMatchObject([
      { status: 'closed', unreadCount: 0 },
    ]);
  });

  it('counts a late message as unread without replacing the newer snippet and time', async () => {
    const { conversationId } = await routeMessage(workspace, { body: 'Newer' });
    const { lastMessageAt } = await getConversation(workspace, conversationId);

    await routeMessage(workspace, { body: 'Older', sentAt: subHours(Date.now(), 25).getTime() });

    expect(await getConversation(workspace, conversationId)).toMatchObject({
      unreadCount: 2,
      lastMessageAt,
      lastEntry: { snippet: 'Newer' },
    });
  });
});

describe('concurrency and redelivery', () => {
  it('gives 50 concurrent messages from an unknown number one contact and one conversation', async () => {
    const firstSentAt = Date.now() - 60_000;

    await Promise.all(
      Array.from({ length: 50 }, (_, index) =>
        routeMessage(workspace, { body: `Message ${index}`, sentAt: firstSentAt + index * 1000 }),
      ),
    );

    expect(await listContacts(workspace)).toHaveLength(1);
    expect(await listConversations(workspace)).toMatchObject([
      { unreadCount: 50, lastEntry: { snippet: 'Message 49' } },
    ]);
  });

  it('stores an event that is delivered 20 times at once as one message', async () => {
    await Promise.all(
      Array.from({ length: 20 }, () => routeMessage(workspace, { providerId: 'wamid.1' })),
    );

    expect(await listMessages(workspace)).toHaveLength(1);
    expect(await listConversations(workspace)).toMatchObject([{ unreadCount: 1 }]);
  });

  it('does not reopen a conversation on redelivery', async () => {
    const { conversationId } = await routeMessage(workspace, { providerId: 'wamid.1' });
    await updateConversation(workspace.id, conversationId, () => ({ status: 'closed' }));

    await routeMessage(workspace, { providerId: 'wamid.1' });

    expect(await listConversations(workspace)).toMatchObject([{ status: 'closed' }]);
  });

  it('completes the summary on redelivery when the first attempt crashed after its commit', async () => {
    const { conversationId } = await routeMessage(workspace, {
      providerId: 'wamid.1',
      body: 'Hello',
    });
    await updateConversation(workspace.id, conversationId, () => ({ lastEntry: null }));

    await routeMessage(workspace, { providerId: 'wamid.1', body: 'Hello' });

    expect(await listConversations(workspace)).toMatchObject([{ lastEntry: { snippet: 'Hello' } }]);
  });
});
