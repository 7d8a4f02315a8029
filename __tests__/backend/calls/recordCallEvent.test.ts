import { subHours } from 'date-fns/subHours';
import { subMinutes } from 'date-fns/subMinutes';

import { endStalledCalls } from '@/functions/src/channels/phone/recoverStalledCalls';
import { getCallLogs, getChannels, getConversations } from '@/functions/src/core/collections';
import { getReceipts } from '@/functions/src/routing/receipts';

import {
  buildTestCallEvents,
  createPhoneWorkspace,
  deliverCall,
  deliverCallEvents,
  listCallLogs,
  type PhoneWorkspace,
} from '../../support/backend/calls';
import { routeMessage } from '../../support/backend/inbound';
import { listContacts, listConversations, listDocuments } from '../../support/backend/records';
import { createTestWorkspace } from '../../support/backend/workspaces';
import { CUSTOMER_NUMBER } from '../../support/customers';

let workspace: PhoneWorkspace;

beforeEach(async () => {
  workspace = await createPhoneWorkspace();
});

async function updateConversation(changes: object) {
  const [{ id }] = await listConversations(workspace);
  await getConversations(workspace.id).doc(id).update(changes);
}

async function createClosedConversation() {
  await routeMessage(workspace);
  await updateConversation({ status: 'closed', unreadCount: 0, firstUnansweredAt: null });
}

it('creates the call log when the call starts to ring', async () => {
  await deliverCallEvents(buildTestCallEvents(workspace)[0]);

  expect(await listCallLogs(workspace)).toMatchObject([{ outcome: null, endedAt: null }]);
  expect(await listConversations(workspace)).toMatchObject([
    { unreadCount: 0, lastEntry: { kind: 'call_in_progress' } },
  ]);
});

it('logs an outbound call that reuses the callId of a missed call', async () => {
  const missedEvents = buildTestCallEvents(workspace);
  const ids = { callId: missedEvents[0]?.callId, dialogId: '1' };
  const outboundEvents = buildTestCallEvents(workspace, { direction: 'outbound', durationSec: 5 });
  await deliverCallEvents(...missedEvents);

  await deliverCallEvents(...outboundEvents.map((event) => ({ ...event, ...ids })));

  const outcomes = (await listCallLogs(workspace)).map(({ outcome }) => outcome);
  expect(outcomes.sort()).toEqual(['answered', 'missed']);
});

describe('a missed call', () => {
  it('reopens a closed conversation and starts the wait', async () => {
    await createClosedConversation();

    await deliverCall(workspace);

    expect(await listConversations(workspace)).toMatchObject([
      {
        status: 'open',
        unreadCount: 1,
        firstUnansweredAt: expect.any(Number),
        lastEntry: { kind: 'call_missed' },
      },
    ]);
  });

  it('counts and notifies once when its events arrive repeatedly and at once', async () => {
    const events = buildTestCallEvents(workspace);

    await Promise.all([...events, ...events, ...events].map((event) => deliverCallEvents(event)));

    const receipts = await listDocuments(getReceipts(workspace.id));
    expect(receipts.flatMap((receipt) => receipt.unreadPreview ?? [])).toMatchObject([
      { kind: 'call_missed' },
    ]);
    expect(await listConversations(workspace)).toMatchObject([
      { unreadCount: 1, lastEntry: { kind: 'call_missed' } },
    ]);
  });

  it('does not count for a contact that was deleted while it rang', async () => {
    const [ringing, missed] = buildTestCallEvents(workspace);
    await deliverCallEvents(ringing);
    await updateConversation({ deletedAt: Date.now() });

    await deliverCallEvents(missed);

    expect(await listConversations(workspace)).toMatchObject([{ unreadCount: 0 }]);
  });
});

describe('an answered call', () => {
  it('has one log with the right duration when "ended" arrives twice and first', async () => {
    const agentId = workspace.agent.id;
    const [ringing, answered, ended] = buildTestCallEvents(workspace, {
      agentId,
      durationSec: 134,
    });

    await deliverCallEvents(ended, answered, ended, ringing);

    expect(await listCallLogs(workspace)).toMatchObject([
      { outcome: 'answered', durationSec: 134, agentId, authorName: 'Sofia Marino' },
    ]);
  });

  it("ends the customer's wait", async () => {
    await routeMessage(workspace);

    await deliverCall(workspace, { agentId: workspace.agent.id, durationSec: 5 });

    expect(await listConversations(workspace)).toMatchObject([
      { firstUnansweredAt: null, lastEntry: { kind: 'call_answered' } },
    ]);
  });

  it('assigns an unassigned conversation to the agent who answered', async () => {
    await routeMessage(workspace);

    await deliverCall(workspace, { agentId: workspace.agent.id, durationSec: 5 });

    expect(await listConversations(workspace)).toMatchObject([{ assigneeId: workspace.agent.id }]);
  });

  it('leaves a newer message waiting when it is reported late', async () => {
    await routeMessage(workspace);

    await deliverCall(workspace, { startedAt: subHours(Date.now(), 1).getTime(), durationSec: 5 });

    expect(await listConversations(workspace)).toMatchObject([
      { firstUnansweredAt: expect.any(Number), lastEntry: { kind: 'text' } },
    ]);
  });

  it("is not credited to another workspace's agent", async () => {
    const otherWorkspace = await createTestWorkspace();

    await deliverCall(workspace, { agentId: otherWorkspace.agent.id, durationSec: 5 });

    expect(await listCallLogs(workspace)).toMatchObject([{ agentId: null, authorName: null }]);
  });
});

it('stores an unanswered outbound call as missed, without reopening or counting it', async () => {
  await createClosedConversation();

  await deliverCall(workspace, { direction: 'outbound', agentId: workspace.agent.id });

  expect(await listCallLogs(workspace)).toMatchObject([
    { outcome: 'missed', toNumber: CUSTOMER_NUMBER },
  ]);
  expect(await listConversations(workspace)).toMatchObject([{ status: 'closed', unreadCount: 0 }]);
});

it('gives each withheld caller a contact without name and identity', async () => {
  await deliverCall(workspace, { customerNumber: null });
  await deliverCall(workspace, { customerNumber: null });

  const unknownCaller = { name: '', identities: [] };
  expect(await listContacts(workspace)).toMatchObject([unknownCaller, unknownCaller]);
});

it('matches a national caller id to the contact with that WhatsApp number', async () => {
  await routeMessage(workspace);

  await deliverCall(workspace, { customerNumber: '015100000001' });

  expect(await listContacts(workspace)).toMatchObject([
    { identities: [{ channel: 'whatsapp' }, { channel: 'phone', address: CUSTOMER_NUMBER }] },
  ]);
});

it('finishes a running call after a disconnect, and stores no new one', async () => {
  const [ringing, missed] = buildTestCallEvents(workspace);
  await deliverCallEvents(ringing);
  await getChannels(workspace.id).doc('phone').update({ state: 'not_connected' });

  await deliverCallEvents(missed, ...buildTestCallEvents(workspace));

  expect(await listCallLogs(workspace)).toMatchObject([{ outcome: 'missed' }]);
});

describe('recovery of stalled calls', () => {
  async function recoverAfter(elapsedMinutes: number) {
    const [{ id, conversationId }] = await listCallLogs(workspace);
    const updatedAt = subMinutes(Date.now(), elapsedMinutes);
    await getCallLogs(workspace.id, conversationId).doc(id).update({ updatedAt });
    await endStalledCalls(Date.now());
  }

  it('turns a call that never stopped ringing into a missed one', async () => {
    await deliverCallEvents(buildTestCallEvents(workspace)[0]);

    await recoverAfter(4);

    expect(await listConversations(workspace)).toMatchObject([
      { unreadCount: 1, lastEntry: { kind: 'call_missed' } },
    ]);
  });

  it.each([
    { elapsedMinutes: 119, expectedKind: 'call_in_progress' },
    { elapsedMinutes: 124, expectedKind: 'call_answered' },
  ])(
    'shows a call answered $elapsedMinutes minutes ago as $expectedKind',
    async ({ elapsedMinutes, expectedKind }) => {
      const [ringing, answered] = buildTestCallEvents(workspace, { durationSec: 5 });
      await deliverCallEvents(ringing, answered);

      await recoverAfter(elapsedMinutes);

      expect(await listConversations(workspace)).toMatchObject([
        { lastEntry: { kind: expectedKind } },
      ]);
    },
  );
});
