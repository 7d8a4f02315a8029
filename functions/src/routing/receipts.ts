import { epochMsSchema, idSchema, type ChannelType } from '@/domain/models/common';
import { entryPreviewSchema } from '@/domain/models/conversation';
import { getWorkspacePath } from '@/domain/paths';
import type { CollectionReference, DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getCollection } from '../core/documents';
import { hashKey } from '../core/hashKey';

/**
 * A receipt is created in the same commit as its entry. Creating it a second time fails, which makes
 * that commit idempotent, and it leads from a provider's id to the entry.
 */
export const receiptSchema = z.object({
  contactId: idSchema,
  conversationId: idSchema,
  entryId: idSchema,
  /** The identity address of an inbound entry's sender. */
  senderAddress: z.string().nullable(),
  /** Set when the event raised `unreadCount`, and so triggers a push notification. */
  unreadPreview: entryPreviewSchema.nullable(),
  storedAt: epochMsSchema,
});

export type Receipt = z.infer<typeof receiptSchema>;

export function getReceipts(workspaceId: string): CollectionReference<Receipt> {
  return getCollection(getWorkspacePath(workspaceId, 'receipts'), receiptSchema);
}

/** The id of the receipt for `providerId`. An inbound entry has the same id as its receipt. */
export function getReceiptId(source: ChannelType | 'outbox', providerId: string): string {
  return hashKey(`${source}:${providerId}`);
}

/** For the source `outbox`, `providerId` is the message id that the app generated. */
export function getReceiptReference(
  workspaceId: string,
  source: ChannelType | 'outbox',
  providerId: string,
): DocumentReference<Receipt> {
  return getReceipts(workspaceId).doc(getReceiptId(source, providerId));
}
