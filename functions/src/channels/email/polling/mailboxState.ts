import { randomUUID } from 'node:crypto';

import { epochMsSchema, idSchema } from '@/domain/models/common';
import { getWorkspacePath } from '@/domain/paths';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { cursorSchema } from './mailboxCursor';
import {
  commitGuardedUpdate,
  findDocument,
  getCollection,
  retryOnConflict,
} from '../../../core/documents';

export const MAILBOXES_COLLECTION = 'mailboxes';

/** Exists exactly while the workspace's mailbox is to be polled. */
export const mailboxStateSchema = z.object({
  workspaceId: idSchema,
  cursor: cursorSchema,
  lease: z.object({ id: z.string(), expiresAt: epochMsSchema }).nullable(),
  /** Polls that failed in a row. */
  failureCount: z.number(),
  /** Logins that were refused in a row. */
  refusedLoginCount: z.number(),
});

export const NO_FAILURES = { failureCount: 0, refusedLoginCount: 0 };

export type MailboxState = z.infer<typeof mailboxStateSchema>;

export function getMailboxReference(workspaceId: string): DocumentReference<MailboxState> {
  const path = getWorkspacePath(workspaceId, MAILBOXES_COLLECTION);
  return getCollection(path, mailboxStateSchema).doc('inbox');
}

function updateMailboxIf(
  workspaceId: string,
  isAllowed: (state: MailboxState) => boolean,
  changes: Partial<MailboxState>,
): Promise<MailboxState | null> {
  return retryOnConflict(async () => {
    const document = await findDocument(getMailboxReference(workspaceId));
    return document !== null && isAllowed(document.data)
      ? commitGuardedUpdate(document, changes)
      : null;
  });
}

/** Returns null if the mailbox is disconnected or another poll holds it. */
export function acquireLease(
  workspaceId: string,
  durationMs: number,
): Promise<MailboxState | null> {
  const now = Date.now();
  return updateMailboxIf(workspaceId, ({ lease }) => lease === null || lease.expiresAt <= now, {
    lease: { id: randomUUID(), expiresAt: now + durationMs },
  });
}

/** Returns null, and writes nothing, if an admin or a later poll has ended the lease of `leased`. */
export function updateLeasedMailbox(
  leased: MailboxState,
  changes: Partial<MailboxState>,
): Promise<MailboxState | null> {
  return updateMailboxIf(
    leased.workspaceId,
    ({ lease }) => lease?.id === leased.lease?.id,
    changes,
  );
}
