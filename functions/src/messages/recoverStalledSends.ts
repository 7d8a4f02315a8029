import { messageSchema, type Message } from '@/domain/models/message';
import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { Timestamp } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { applyStatusUpdate } from './applyStatusUpdate';
import { SEND_OPTIONS } from './deliverMessage';
import { recordReply } from './recordReply';
import { createConverter, requireDocument } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { processPages } from '../core/processEach';
import { getReceiptReference } from '../routing/receipts';

const STALL_TIMEOUT_MS = secondsToMilliseconds(SEND_OPTIONS.timeoutSeconds + 10);
const PAGING = { pageSize: 200, concurrency: 10 };

/** The function may have crashed after the provider took the message, so it is not sent again. */
async function failStalledSend({ id, workspaceId, attemptNumber }: Message): Promise<void> {
  const receipt = await requireDocument(getReceiptReference(workspaceId, 'outbox', id));
  const message = await applyStatusUpdate(workspaceId, receipt.data, {
    status: 'failed',
    attemptNumber,
    error: 'delivery_unconfirmed',
  });
  await recordReply(message, null);
}

export async function failStalledSends(now: number): Promise<void> {
  const stalledMessages = firestore
    .collectionGroup('messages')
    .withConverter(createConverter(messageSchema))
    .where('status', '==', 'queued')
    .where('updatedAt', '<', Timestamp.fromMillis(now - STALL_TIMEOUT_MS));
  await processPages(stalledMessages, PAGING, failStalledSend);
}

export const recoverStalledSends = onSchedule('every 1 minutes', () =>
  failStalledSends(Date.now()),
);
