import { randomUUID } from 'node:crypto';

import { epochMsSchema, idSchema } from '@/domain/models/common';
import { getWorkspacePath } from '@/domain/paths';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { InboxStatus } from './fetchMail';
import {
  commitGuardedUpdate,
  findDocument,
  getCollection,
  retryOnConflict,
} from '../../../core/documents';
import { hashKey } from '../../../core/hashKey';
import type { MailAccount } from '../mailAccount';

export const MAILBOXES_COLLECTION = 'mailboxes';

const cursorSchema = z.object({
  /** Identifies the server, account and UIDVALIDITY within which the UIDs below are valid. */
  uidScope: z.string(),
  lastUid: z.number(),
  /** Mails at or below `lastUid` that are not stored yet. Every poll tries them again. */
  retryUids: z.array(z.number()),
  /** Set from a change of `uidScope` until the import has caught up. Older mail is skipped. */
  rescanSince: epochMsSchema.nullable(),
  connectedAt: epochMsSchema,
  /** The start of the latest poll that left no mail behind. */
  caughtUpAt: epochMsSchema,
});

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

export type MailboxCursor = z.infer<typeof cursorSchema>;
export type MailboxState = z.infer<typeof mailboxStateSchema>;

export function getMailboxReference(workspaceId: string): DocumentReference<MailboxState> {
  const path = getWorkspacePath(workspaceId, MAILBOXES_COLLECTION);
  return getCollection(path, mailboxStateSchema).doc('inbox');
}

export function getUidScope(account: MailAccount, inbox: InboxStatus): string {
  return hashKey(JSON.stringify([account.imap.host, account.username, inbox.uidValidity]));
}

/** The cursor of a newly connected mailbox: the mail that it already holds is not imported. */
export function createCursor(account: MailAccount, inbox: InboxStatus): MailboxCursor {
  const connectedAt = Date.now();
  return {
    uidScope: getUidScope(account, inbox),
    lastUid: inbox.highestUid,
    retryUids: [],
    rescanSince: null,
    connectedAt,
    caughtUpAt: connectedAt,
  };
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
