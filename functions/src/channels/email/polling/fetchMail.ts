import { subDays } from 'date-fns/subDays';
import type { FetchMessageObject, FetchQueryObject, ImapFlow } from 'imapflow';

import { MAX_EMAIL_BYTES } from '../limits';
import type { RawEmail } from '../parsing/parsedEmail';

/** The announced size up to which mails share one FETCH. */
export const MAX_DOWNLOAD_BYTES = 4 * 1024 * 1024;

/** At this interruption count, only the mail's header is imported. */
export const MAX_INTERRUPTION_COUNT = 3;

export interface InboxStatus {
  uidValidity: string;
  /** 0 for an empty inbox. */
  highestUid: number;
}

export interface MailListing extends Omit<RawEmail, 'source'> {
  uid: number;
  sizeBytes: number;
}

export interface FetchedEmail extends RawEmail {
  uid: number;
}

/** Opens the inbox read-only, so that polling changes no flag in the shop's other mail clients. */
export async function openInbox(client: ImapFlow): Promise<InboxStatus> {
  const inbox = await client.mailboxOpen('INBOX', { readOnly: true });
  // Older servers omit UIDNEXT.
  const newestMail = inbox.exists === 0 ? { uid: 0 } : await client.fetchOne('*', { uid: true });
  if (!newestMail) {
    throw new Error(`FETCH * returned nothing although the inbox holds ${inbox.exists} mails`);
  }
  return { uidValidity: String(inbox.uidValidity), highestUid: newestMail.uid };
}

/** The UIDs from `firstUid` to `lastUid`, ascending. `since` is only a coarse filter. */
export async function searchUids(
  client: ImapFlow,
  { firstUid, lastUid, since }: { firstUid: number; lastUid: number; since: number | null },
): Promise<number[]> {
  // IMAP reads the range "8:7" as "7:8".
  if (firstUid > lastUid) {
    return [];
  }
  const uid = `${firstUid}:${lastUid}`;
  // SINCE compares dates in the server's time zone.
  const query = since === null ? { uid } : { uid, since: subDays(since, 1) };
  const uids = await client.search(query, { uid: true });
  if (!uids) {
    throw new Error(`UID SEARCH ${uid} failed`);
  }
  return uids.sort((first, second) => first - second);
}

/** Yields one response at a time, so that the caller decides how much of it stays in memory. */
async function* fetchByUid(
  client: ImapFlow,
  uids: number[],
  query: FetchQueryObject,
): AsyncGenerator<FetchMessageObject> {
  if (uids.length === 0) {
    return;
  }
  for await (const response of client.fetch(uids, query, { uid: true })) {
    if (uids.includes(response.uid)) {
      yield response;
    }
  }
}

export function getHeaderOnlyReason(
  sizeBytes: number,
  interruptionCount = 0,
): RawEmail['headerOnlyReason'] {
  if (sizeBytes > MAX_EMAIL_BYTES) {
    return 'email_too_large';
  }
  return interruptionCount >= MAX_INTERRUPTION_COUNT ? 'email_unreadable' : null;
}

/** Leaves out the mails that another client has removed. */
export async function listMails(
  client: ImapFlow,
  uids: number[],
  interruptionCounts: Record<string, number>,
): Promise<MailListing[]> {
  const listings = new Map<number, MailListing>();
  const responses = fetchByUid(client, uids, { size: true, internalDate: true });
  for await (const { uid, size, internalDate } of responses) {
    // A response without a size only announces that another client changed a flag.
    if (size !== undefined) {
      const receivedAt = internalDate instanceof Date ? internalDate.getTime() : Date.now();
      const headerOnlyReason = getHeaderOnlyReason(size, interruptionCounts[uid]);
      listings.set(uid, { uid, sizeBytes: size, receivedAt, headerOnlyReason });
    }
  }
  return [...listings.values()].sort((first, second) => first.uid - second.uid);
}

/** Some servers only estimate sizes. One that sends far more than it announced is cut off. */
async function fetchSources(
  client: ImapFlow,
  listings: MailListing[],
  query: FetchQueryObject,
): Promise<Map<number, Buffer>> {
  const announcedBytes = listings.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  const maxBytes = 2 * Math.min(Math.max(announcedBytes, MAX_DOWNLOAD_BYTES), MAX_EMAIL_BYTES);
  const uids = listings.map(({ uid }) => uid);
  const sources = new Map<number, Buffer>();
  let receivedBytes = 0;
  for await (const { uid, headers, source = headers } of fetchByUid(client, uids, query)) {
    if (source !== undefined) {
      receivedBytes += source.length;
      sources.set(uid, source);
    }
    if (receivedBytes > maxBytes) {
      throw new Error(`FETCH returned ${receivedBytes} bytes for announcedBytes ${announcedBytes}`);
    }
  }
  return sources;
}

function isHeaderOnly({ headerOnlyReason }: MailListing): boolean {
  return headerOnlyReason !== null;
}

export async function downloadMails(
  client: ImapFlow,
  listings: MailListing[],
): Promise<FetchedEmail[]> {
  const regularListings = listings.filter((listing) => !isHeaderOnly(listing));
  const sources = new Map([
    ...(await fetchSources(client, regularListings, { source: true })),
    ...(await fetchSources(client, listings.filter(isHeaderOnly), { headers: true })),
  ]);
  return listings.flatMap(({ uid, receivedAt, headerOnlyReason }) => {
    const source = sources.get(uid);
    return source ? [{ uid, source, receivedAt, headerOnlyReason }] : [];
  });
}
