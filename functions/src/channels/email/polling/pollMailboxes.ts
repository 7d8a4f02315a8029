import type { Query } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { MAILBOXES_COLLECTION, mailboxStateSchema } from './mailboxState';
import { pollMailbox } from './pollMailbox';
import { createConverter } from '../../../core/documents';
import { firestore } from '../../../core/firebaseAdmin';
import { processEach } from '../../../core/processEach';

const MAILBOX_CONCURRENCY = 40;

export async function pollMatchingMailboxes(query: Query): Promise<void> {
  const mailboxes = await query.withConverter(createConverter(mailboxStateSchema)).get();
  await processEach(mailboxes.docs, MAILBOX_CONCURRENCY, ({ workspaceId }) =>
    pollMailbox(workspaceId),
  );
}

export const pollMailboxes = onSchedule(
  { schedule: 'every 1 minutes', memory: '2GiB', timeoutSeconds: 540 },
  () => pollMatchingMailboxes(firestore.collectionGroup(MAILBOXES_COLLECTION)),
);
