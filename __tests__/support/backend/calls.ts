import { FUNCTION_SECRETS } from '@/dev/backend/environment';
import { connectPhoneChannel } from '@/dev/seed/connectPhoneChannel';
import { buildCallEvents, type FinishedCall } from '@/dev/simulators/phone/callEvents';
import { handleCallWebhook } from '@/functions/src/channels/phone/callWebhook';
import { signCallEvent } from '@/functions/src/channels/phone/signatures';
import { getCallLogs } from '@/functions/src/core/collections';

import { CUSTOMER_NUMBER } from '../customers';
import { listConversations, listDocuments } from './records';
import { createTestWorkspace } from './workspaces';

/** A test workspace whose phone channel is connected with `shopNumber`. */
export async function createPhoneWorkspace() {
  const workspace = await createTestWorkspace();
  return { ...workspace, shopNumber: await connectPhoneChannel(workspace.id) };
}

export type PhoneWorkspace = Awaited<ReturnType<typeof createPhoneWorkspace>>;

export function buildTestCallEvents(
  { shopNumber }: PhoneWorkspace,
  call: Partial<FinishedCall> = {},
) {
  return buildCallEvents({ shopNumber, customerNumber: CUSTOMER_NUMBER, ...call });
}

/** Hands signed events to the webhook's handler in this process, one after the other. */
export async function deliverCallEvents(...events: unknown[]) {
  for (const event of events) {
    const body = Buffer.from(JSON.stringify(event));
    await handleCallWebhook(body, signCallEvent(body, FUNCTION_SECRETS.CALL_EVENT_SECRET));
  }
}

export function deliverCall(workspace: PhoneWorkspace, call: Partial<FinishedCall> = {}) {
  return deliverCallEvents(...buildTestCallEvents(workspace, call));
}

/** The call logs of all conversations. */
export async function listCallLogs(workspace: { id: string }) {
  const conversations = await listConversations(workspace);
  const callLogs = await Promise.all(
    conversations.map(({ id }) =>
      listDocuments(getCallLogs(workspace.id, id).orderBy('startedAt')),
    ),
  );
  return callLogs.flat();
}

export function buildLogCallRequest(contactId: string) {
  return {
    callId: 'call',
    contactId,
    direction: 'inbound',
    startedAt: Date.now(),
    durationSec: 180,
    summary: ' Wants size 39. ',
  };
}
