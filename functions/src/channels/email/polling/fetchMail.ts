import { subDays } from 'date-fns/subDays';
import type { FetchMessageObject, FetchQueryObject, ImapFlow } from 'imapflow';

import { MAX_EMAIL_BYTES } from '../limits';
import type { RawEmail } from '../parsing/parsedEmail';

export interface InboxStatus {
  uidValidity: string;
  /** 0 for an empty inbox. */
  highestUid: number;
}

export interface MailListing {
  uid: number;
  sizeBytes: number;
  receivedAt: number;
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

async function fetchByUid(
  client: ImapFlow,
  uids: number[],
  query: FetchQueryObject,
): Promise<FetchMessageObject[]> {
  return uids.length === 0 ? [] : client.fetchAll(uids, query, { uid: true });
}

/** Leaves out the mails that another client has removed. */
export async function listMails(client: ImapFlow, uids: number[]): Promise<MailListing[]> {
  const responses = await fetchByUid(client, uids, { size: true, internalDate: true });
  return responses
    .flatMap(({ uid, size, internalDate }) => {
      const receivedAt = internalDate instanceof Date ? internalDate.getTime() : Date.now();
      // A response without a size only announces that another client changed a flag.
      return size === undefined ? [] : [{ uid, sizeBytes: size, receivedAt }];
    })
    .sort((first, second) => first.uid - second.uid);
}

/** Of a mail above `MAX_EMAIL_BYTES`, only the header is downloaded. */
export async function downloadMails(
  client: ImapFlow,
  listings: MailListing[],
): Promise<FetchedEmail[]> {
  const oversizedUids = listings
    .filter(({ sizeBytes }) => sizeBytes > MAX_EMAIL_BYTES)
    .map(({ uid }) => uid);
  const regularUids = listings.map(({ uid }) => uid).filter((uid) => !oversizedUids.includes(uid));
  const responses = [
    ...(await fetchByUid(client, regularUids, { source: true })),
    ...(await fetchByUid(client, oversizedUids, { headers: true })),
  ];
  const sources = new Map(
    responses.flatMap(({ uid, headers, source = headers }) => (source ? [[uid, source]] : [])),
  );
  return listings.flatMap(({ uid, receivedAt }) => {
    const source = sources.get(uid);
    return source ? [{ uid, source, receivedAt, isOversized: oversizedUids.includes(uid) }] : [];
  });
}
