import { act, waitFor } from '@testing-library/react-native';

import { buildCallLog, type CallLog } from '@/domain/models/callLog';
import { buildContact, buildContactIdentity, type Contact } from '@/domain/models/contact';
import { buildConversation } from '@/domain/models/conversation';
import type { CallPortEvent } from '@/services/device/calls/callPort';

import { renderApp } from './renderApp';
import { CUSTOMER_NUMBER } from '../customers';
import { WORKSPACE_ID, type TestShop } from '../fakes/testShop';

/** By default Mara Keller, with a phone number and the conversation "mara_1". */
export function putCaller(shop: TestShop, { id = 'mara', ...fields }: Partial<Contact> = {}) {
  const common = { workspaceId: WORKSPACE_ID, createdAt: Date.now() };
  const conversationId = `${id}_1`;
  const identities = [buildContactIdentity({ channel: 'phone', address: CUSTOMER_NUMBER })];
  shop.putDocument(
    'contacts',
    buildContact({ ...common, id, name: 'Mara Keller', identities, conversationId, ...fields }),
  );
  shop.putDocument(
    'conversations',
    buildConversation({ ...common, id: conversationId, contactId: id, channels: ['phone'] }),
  );
}

/** By default a call from Mara that was just missed. */
export function putCallLog(shop: TestShop, fields: Partial<CallLog> = {}) {
  const callLog = buildCallLog({
    id: 'call',
    workspaceId: WORKSPACE_ID,
    conversationId: 'mara_1',
    direction: 'inbound',
    fromNumber: CUSTOMER_NUMBER,
    outcome: 'missed',
    startedAt: Date.now(),
    endedAt: Date.now(),
    ...fields,
  });
  shop.putDocument(`conversations/${callLog.conversationId}/calls`, callLog);
}

export async function renderRegisteredApp({ services }: TestShop) {
  renderApp(services);
  await waitFor(() => expect(services.calls.isRegistered).toBe(true));
}

export function emitCallEvent({ services }: TestShop, event: CallPortEvent) {
  return act(async () => services.calls.emitEvent(event));
}
