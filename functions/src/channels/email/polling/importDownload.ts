import * as logger from 'firebase-functions/logger';
import type { ImapFlow } from 'imapflow';
import pLimit from 'p-limit';

import {
  downloadMails,
  MAX_DOWNLOAD_BYTES,
  type FetchedEmail,
  type MailListing,
} from './fetchMail';
import type { MailAccount } from '../mailAccount';
import { describeError, parseMailError } from '../transport/connectionErrors';

export const MAX_LARGE_DOWNLOAD_COUNT = 2;

/** Shared by all mailboxes of the process: a mail takes several times its size while it is parsed. */
export const limitLargeDownloads = pLimit(MAX_LARGE_DOWNLOAD_COUNT);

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
export function planDownloads(listings: MailListing[]): Download[] {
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

/** A server refuses a whole FETCH for one damaged mail, and the connection stays usable. */
async function downloadUnlessRefused(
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
    return [];
  }
}

async function downloadAndStoreMails(
  context: ImportContext,
  download: Download,
): Promise<number[]> {
  const mails = await downloadUnlessRefused(context, download.listings);
  // Loaded on demand: the parsers would lengthen the cold start of every function.
  const { storeMails } = await import('./storeMails');
  return storeMails(context.workspaceId, context.account.address, mails);
}

/**
 * Returns the UIDs of the stored mails. A large download is skipped while `limitLargeDownloads` is
 * exhausted, because waiting would tie this mailbox to the speed of other servers.
 */
export async function importDownload(
  context: ImportContext,
  download: Download,
): Promise<number[]> {
  if (download.sizeBytes <= MAX_DOWNLOAD_BYTES) {
    return downloadAndStoreMails(context, download);
  }
  const { activeCount, pendingCount } = limitLargeDownloads;
  return activeCount + pendingCount < MAX_LARGE_DOWNLOAD_COUNT
    ? limitLargeDownloads(downloadAndStoreMails, context, download)
    : [];
}
