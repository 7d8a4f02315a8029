import * as logger from 'firebase-functions/logger';
import type { ImapFlow } from 'imapflow';
import pLimit from 'p-limit';

import { downloadMails, type FetchedEmail, type MailListing } from './fetchMail';
import type { MailAccount } from '../mailAccount';
import { describeError, parseMailError } from '../transport/connectionErrors';

const MAX_DOWNLOAD_BYTES = 4 * 1024 * 1024;

/** Shared by all mailboxes of the process: a mail takes several times its size while it is parsed. */
const limitLargeDownloads = pLimit(2);

export interface ImportContext {
  workspaceId: string;
  account: MailAccount;
  client: ImapFlow;
}

interface Download {
  listings: MailListing[];
  sizeBytes: number;
}

/** Consecutive mails of up to `MAX_DOWNLOAD_BYTES` in all. A larger mail is downloaded alone. */
function planDownloads(listings: MailListing[]): Download[] {
  const downloads: Download[] = [];
  for (const listing of listings) {
    const download = downloads.at(-1);
    if (download !== undefined && download.sizeBytes + listing.sizeBytes <= MAX_DOWNLOAD_BYTES) {
      download.listings.push(listing);
      download.sizeBytes += listing.sizeBytes;
    } else {
      downloads.push({ listings: [listing], sizeBytes: listing.sizeBytes });
    }
  }
  return downloads;
}

/** A server refuses a whole FETCH for one damaged mail, so the others are then fetched singly. */
async function downloadReadableMails(
  context: ImportContext,
  listings: MailListing[],
): Promise<FetchedEmail[]> {
  try {
    return await downloadMails(context.client, listings);
  } catch (error) {
    if (parseMailError(error).responseStatus !== 'NO') {
      throw error;
    }
    logger.warn(`FETCH in workspace ${context.workspaceId} was refused: ${describeError(error)}`);
  }
  const mails: FetchedEmail[] = [];
  for (const listing of listings.length > 1 ? listings : []) {
    mails.push(...(await downloadReadableMails(context, [listing])));
  }
  return mails;
}

async function importDownload(context: ImportContext, download: Download): Promise<number[]> {
  const mails = await downloadReadableMails(context, download.listings);
  // Loaded on demand: the parsers would lengthen the cold start of every function.
  const { storeMails } = await import('./storeMails');
  return storeMails(context.workspaceId, context.account.address, mails);
}

/** Imports the listed mails, and returns the UIDs of those that must be tried again. */
export async function importBatch(
  context: ImportContext,
  listings: MailListing[],
): Promise<number[]> {
  const storedUids: number[] = [];
  for (const download of planDownloads(listings)) {
    const uids =
      download.sizeBytes > MAX_DOWNLOAD_BYTES
        ? await limitLargeDownloads(importDownload, context, download)
        : await importDownload(context, download);
    storedUids.push(...uids);
  }
  return listings.map(({ uid }) => uid).filter((uid) => !storedUids.includes(uid));
}
