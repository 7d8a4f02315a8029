import { listMails, openInbox, searchUids } from './fetchMail';
import { importDownload, planDownloads, type ImportContext } from './importDownload';
import {
  advanceCursor,
  getUidScope,
  markInterrupted,
  startRescan,
  type MailboxCursor,
} from './mailboxCursor';

const BATCH_SIZE = 100;

/** So many failures are an outage, not bad mails. `lastUid` then stops advancing. */
const MAX_RETRY_UID_COUNT = 500;

interface ImportOptions {
  /** No further download starts after this time. The next poll continues from the cursor. */
  stopAt: number;
  /** Called before each download. False means that the poll has lost its lease. */
  saveCursor: (cursor: MailboxCursor) => Promise<boolean>;
}

/** New mail comes first and retries go singly, so a mail that always fails delays no other. */
function* generateBatches(newUids: number[], getRetryUids: () => number[]): Generator<number[]> {
  for (let index = 0; index < newUids.length; index += BATCH_SIZE) {
    if (getRetryUids().length > MAX_RETRY_UID_COUNT) {
      break;
    }
    yield newUids.slice(index, index + BATCH_SIZE);
  }
  yield* getRetryUids().map((uid) => [uid]);
}

/**
 * Imports the mail after `savedCursor` and returns the final cursor. Each download is first saved as
 * interrupted, so one that ends the connection or the process is not the first of the next poll.
 */
export async function importNewMail(
  context: ImportContext,
  savedCursor: MailboxCursor,
  { stopAt, saveCursor }: ImportOptions,
): Promise<MailboxCursor> {
  const startedAt = Date.now();
  const inbox = await openInbox(context.client);
  const uidScope = getUidScope(context.account, inbox);
  let cursor = savedCursor.uidScope === uidScope ? savedCursor : startRescan(savedCursor, uidScope);
  const since = cursor.rescanSince;
  const newUids = await searchUids(context.client, {
    firstUid: cursor.lastUid + 1,
    lastUid: inbox.highestUid,
    since,
  });

  for (const batchUids of generateBatches(newUids, () => cursor.retryUids)) {
    const listings = await listMails(context.client, batchUids, cursor.interruptionCounts);
    const downloads = planDownloads(
      listings.filter(({ receivedAt }) => since === null || receivedAt >= since),
    );
    const failedUids: number[] = [];
    for (const download of downloads) {
      const uids = download.listings.map(({ uid }) => uid);
      if (!(await saveCursor(markInterrupted(cursor, uids)))) {
        return cursor;
      }
      const storedUids = await importDownload(context, download);
      const unstoredUids = uids.filter((uid) => !storedUids.includes(uid));
      cursor = advanceCursor(cursor, uids, unstoredUids);
      failedUids.push(...unstoredUids);
      if (Date.now() > stopAt) {
        return cursor;
      }
    }
    // Also covers the mails that were removed or are older than `since`.
    cursor = advanceCursor(cursor, batchUids, failedUids);
  }
  if (newUids.some((uid) => uid > cursor.lastUid)) {
    return cursor;
  }
  return {
    ...cursor,
    lastUid: Math.max(cursor.lastUid, inbox.highestUid),
    rescanSince: null,
    caughtUpAt: cursor.retryUids.length === 0 ? startedAt : cursor.caughtUpAt,
  };
}
