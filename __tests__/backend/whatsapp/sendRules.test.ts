import { addMinutes } from 'date-fns/addMinutes';
import { sub } from 'date-fns/sub';

import { whatsappSimulator } from '@/dev/simulators/whatsapp/whatsappSimulator';
import { MAX_SENDS_PER_MINUTE } from '@/domain/callables/messages';
import { buildContactIdentity } from '@/domain/models/contact';
import { getNextConversationId } from '@/domain/rules/routing';
import { getContacts, getConversations } from '@/functions/src/core/collections';
import { readSendRate } from '@/functions/src/messages/sendRate';

import { buildRefusal } from '../../support/backend/callables';
import { closeFirstConversation } from '../../support/backend/conversations';
import { routeMessage } from '../../support/backend/inbound';
import { listContacts, listConversations } from '../../support/backend/records';
import { createWhatsappWorkspace, sendWhatsappReply } from '../../support/backend/whatsapp';

let workspace;

beforeEach(async () => {
  workspace = await createWhatsappWorkspace();
});

describe('window', () => {
  it.each([
    [{ hours: 23, minutes: 59 }, { status: 'sent' }, 1],
    [{ hours: 24, minutes: 1 }, { status: 'failed', error: 'window_closed' }, 0],
  ])('after %j leaves a text as %j', async (age, expectedFields, expectedRequestCount) => {
    await routeMessage(workspace, { sentAt: sub(Date.now(), age).getTime() });

    const message = await sendWhatsappReply(workspace, { body: 'Still there?' });

    expect(message).toMatchObject({ ...expectedFields, body: 'Still there?' });
    expect(await whatsappSimulator.listSentMessages(workspace.account)).toHaveLength(
      expectedRequestCount,
    );
  });

  it('carries into a new conversation', async () => {
    await routeMessage(workspace, { sentAt: sub(Date.now(), { hours: 1 }).getTime() });
    await closeFirstConversation(workspace);
    const conversationId = getNextConversationId((await listContacts(workspace))[0]);

    const message = await sendWhatsappReply(workspace, { conversationId });

    expect(message).toMatchObject({ status: 'sent', conversationId });
    expect(await listConversations(workspace)).toMatchObject([
      { status: 'closed' },
      { status: 'open' },
    ]);
  });

  it('is closed for a number that replaced the one that wrote', async () => {
    const { contactId } = await routeMessage(workspace);
    const identities = [buildContactIdentity({ channel: 'whatsapp', address: '+4915100000009' })];
    await getContacts(workspace.id).doc(contactId).update({ identities });

    expect(await sendWhatsappReply(workspace)).toMatchObject({
      address: '+4915100000009',
      error: 'window_closed',
    });
  });
});

describe('a reply', () => {
  it('assigns an unassigned conversation to its author', async () => {
    await routeMessage(workspace);

    await sendWhatsappReply(workspace);

    expect(await listConversations(workspace)).toMatchObject([{ assigneeId: workspace.agent.id }]);
  });

  it("ends the customer's wait", async () => {
    await routeMessage(workspace);

    await sendWhatsappReply(workspace, { body: 'On its way.' });

    expect(await listConversations(workspace)).toMatchObject([
      { firstUnansweredAt: null, lastEntry: { snippet: 'On its way.' } },
    ]);
  });

  it('keeps the assignee of an assigned conversation', async () => {
    const { conversationId } = await routeMessage(workspace);
    const assigneeId = workspace.admin.id;
    await getConversations(workspace.id).doc(conversationId).update({ assigneeId });

    await sendWhatsappReply(workspace);

    expect(await listConversations(workspace)).toMatchObject([{ assigneeId }]);
  });

  it('leaves the customer waiting when it fails', async () => {
    await routeMessage(workspace, { sentAt: sub(Date.now(), { hours: 25 }).getTime() });

    await sendWhatsappReply(workspace);

    expect(await listConversations(workspace)).toMatchObject([
      { firstUnansweredAt: expect.any(Number) },
    ]);
  });

  it('is refused for a deleted contact', async () => {
    const { contactId } = await routeMessage(workspace);
    await getContacts(workspace.id).doc(contactId).update({ deletedAt: Date.now() });

    await expect(sendWhatsappReply(workspace)).rejects.toMatchObject(
      buildRefusal('send_refused', { sendError: 'contact_deleted' }),
    );
  });

  it('is accepted as the 120th of a minute and refused as the 121st', async () => {
    await routeMessage(workspace);
    // A minute that has not ended yet cannot roll over during the test.
    const minuteStart = addMinutes(Date.now(), 2).getTime();
    const sendRate = await readSendRate(workspace.agent);
    await sendRate.ref.set({ minuteStart, sendCount: MAX_SENDS_PER_MINUTE - 1 });

    expect(await sendWhatsappReply(workspace)).toMatchObject({ status: 'sent' });
    await expect(sendWhatsappReply(workspace)).rejects.toMatchObject(
      buildRefusal('send_rate_exceeded'),
    );
  });
});
