import { epochMsSchema } from '@/domain/models/common';
import { startOfSecond } from 'date-fns/startOfSecond';
import { subDays } from 'date-fns/subDays';
import { z } from 'zod';

import type { InboxStatus } from './fetchMail';
import { hashKey } from '../../../core/hashKey';
import type { MailAccount } from '../mailAccount';

export const cursorSchema = z.object({
  /** Identifies the server, account and UIDVALIDITY within which the UIDs below are valid. */
  uidScope: z.string(),
  lastUid: z.number(),
  /** Mails at or below `lastUid` that are not stored yet. Every poll retries them. */
  retryUids: z.array(z.number()),
  /** By UID in `retryUids`: how often the connection or the process ended during the mail's import. */
  interruptionCounts: z.record(z.string(), z.number()).default({}),
  /** Set from a change of `uidScope` until the import has caught up. Older mail is skipped. */
  rescanSince: epochMsSchema.nullable(),
  connectedAt: epochMsSchema,
  /** The start of the latest poll that imported all mail. */
  caughtUpAt: epochMsSchema,
});

export type MailboxCursor = z.infer<typeof cursorSchema>;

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
    interruptionCounts: {},
    rescanSince: null,
    connectedAt,
    caughtUpAt: connectedAt,
  };
}

/** Restarts by arrival date. Receipts deduplicate the mails that were already imported. */
export function startRescan(cursor: MailboxCursor, uidScope: string): MailboxCursor {
  const since = Math.max(cursor.connectedAt, subDays(cursor.caughtUpAt, 1).getTime());
  const rescanSince = startOfSecond(since).getTime();
  return { ...cursor, uidScope, lastUid: 0, retryUids: [], interruptionCounts: {}, rescanSince };
}

/** Marks `uids` as processed, except `failedUids`, which go to the end of `retryUids`. */
export function advanceCursor(
  cursor: MailboxCursor,
  uids: number[],
  failedUids: number[],
): MailboxCursor {
  const retryUids = [...cursor.retryUids.filter((uid) => !uids.includes(uid)), ...failedUids];
  const interruptionCounts = Object.fromEntries(
    Object.entries(cursor.interruptionCounts).filter(([uid]) => retryUids.includes(Number(uid))),
  );
  return { ...cursor, lastUid: Math.max(cursor.lastUid, ...uids), retryUids, interruptionCounts };
}

/** The cursor from which the next poll continues if the import of `uids` never returns. */
export function markInterrupted(cursor: MailboxCursor, uids: number[]): MailboxCursor {
  const interruptionCounts = { ...cursor.interruptionCounts };
  for (const uid of uids) {
    interruptionCounts[uid] = (interruptionCounts[uid] ?? 0) + 1;
  }
  return advanceCursor({ ...cursor, interruptionCounts }, uids, uids);
}
