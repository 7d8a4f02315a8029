import type { Message } from '@/domain/models/message';

import { getMessages } from '../../../core/collections';
import { findDocument, type StoredDocument } from '../../../core/documents';
import { getReceiptReference, type Receipt } from '../../../routing/receipts';

export interface ProviderMessage {
  receipt: Receipt;
  message: StoredDocument<Message>;
}

/** Finds an inbound or outbound message by the id that WhatsApp gave it. */
export async function findProviderMessage(
  workspaceId: string,
  providerMessageId: string,
): Promise<ProviderMessage | null> {
  const receipt = await findDocument(
    getReceiptReference(workspaceId, 'whatsapp', providerMessageId),
  );
  if (receipt === null) {
    return null;
  }
  const { conversationId, entryId } = receipt.data;
  const message = await findDocument(getMessages(workspaceId, conversationId).doc(entryId));
  return message && { receipt: receipt.data, message };
}
