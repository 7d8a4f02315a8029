import { startOfSecond } from 'date-fns/startOfSecond';
import { subDays } from 'date-fns/subDays';

import { listMails, openInbox, searchUids } from './fetchMail';
import { importBatch, type ImportContext } from './importBatch';
import {
  getUidScope,
  updateLeasedMailbox,
  type MailboxCursor,
  type MailboxState,
} from './mailboxState';

const BATCH_SIZE = 100;

/** So many failures are an outage, not bad mails. The cursor then waits in place. */
const MAX_RETRY_UID_COUNT = 500;

/** Starts over by arrival date. Receipts keep the mails that were already imported from doubling. */
function startRescan(cursor: MailboxCursor, uidScope: string): MailboxCursor {
  const since = Math.max(cursor.connectedAt, subDays(cursor.caughtUpAt, 1).getTime());
  const rescanSince = startOfSecond(since).getTime();
  return { ...cursor, uidScope, lastUid: 0, retryUids: [], rescanSince };
}

async function importUids(
  context: ImportContext,
  cursor: MailboxCursor,
  uids: number[],
): Promise<MailboxCursor> {
  const listings = await listMails(context.client, uids);
  const failedUids = await importBatch(
    context,
    listings.filter(({ receivedAt }) => receivedAt >= (cursor.rescanSince ?? -Infinity)),
  );
  return {
    ...cursor,
    lastUid: Math.max(cursor.lastUid, ...uids),
    retryUids: [...cursor.retryUids.filter((uid) => !uids.includes(uid)), ...failedUids],
  };
}

/**
 * Imports the mail after the cursor of `leased`, saves the cursor after each batch, and returns the
 * final cursor. It starts no further batch after `stopAt`; the next poll continues from there.
 */
export async function importNewMail(
  context: ImportContext,
  leased: MailboxState,
  stopAt: number,
): Promise<MailboxCursor> {
  const startedAt = Date.now();
  const inbox = await openInbox(context.client);
  const uidScope = getUidScope(context.account, inbox);
  let cursor =
    leased.cursor.uidScope === uidScope ? leased.cursor : startRescan(leased.cursor, uidScope);
  const newUids = await searchUids(context.client, {
    firstUid: cursor.lastUid + 1,
    lastUid: inbox.highestUid,
    since: cursor.rescanSince,
  });

  const pendingUids = [...cursor.retryUids, ...newUids];
  while (pendingUids.length > 0) {
    cursor = await importUids(context, cursor, pendingUids.splice(0, BATCH_SIZE));
    const hasLease = (await updateLeasedMailbox(leased, { cursor })) !== null;
    if (!hasLease || Date.now() > stopAt || cursor.retryUids.length > MAX_RETRY_UID_COUNT) {
      return cursor;
    }
  }
  return {
    ...cursor,
    lastUid: Math.max(cursor.lastUid, inbox.highestUid),
    rescanSince: null,
    caughtUpAt: cursor.retryUids.length === 0 ? startedAt : cursor.caughtUpAt,
  };
}
