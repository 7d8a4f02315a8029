import * as logger from 'firebase-functions/logger';
import pLimit from 'p-limit';

import type { FetchedEmail } from './fetchMail';
import { storeEmail } from '../inbound/storeEmail';
import type { ParsedEmail } from '../parsing/parsedEmail';
import { parseEmail } from '../parsing/parseEmail';

const SENDER_CONCURRENCY = 25;

type NumberedEmail = ParsedEmail & { uid: number };

/** Processes `mails` in order. One that fails is logged, yields no result and blocks no other. */
async function mapEachMail<Mail extends { uid: number }, Result>(
  workspaceId: string,
  mails: Mail[],
  processMail: (mail: Mail) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const mail of mails) {
    try {
      results.push(await processMail(mail));
    } catch (error) {
      logger.error(`Importing the mail with UID ${mail.uid} into ${workspaceId} failed`, error);
    }
  }
  return results;
}

function groupBySender(emails: NumberedEmail[]): NumberedEmail[][] {
  const addresses = new Set(emails.map((email) => email.contactAddress));
  return [...addresses].map((address) =>
    emails.filter((email) => email.contactAddress === address),
  );
}

/** Stores one sender's mails in order and different senders' concurrently. Returns the stored UIDs. */
export async function storeMails(
  workspaceId: string,
  shopAddress: string,
  mails: FetchedEmail[],
): Promise<number[]> {
  const emails = await mapEachMail(workspaceId, mails, async (mail) => ({
    ...(await parseEmail(mail, shopAddress)),
    uid: mail.uid,
  }));
  const limitSenders = pLimit(SENDER_CONCURRENCY);
  const storedUids = await Promise.all(
    groupBySender(emails).map((senderEmails) =>
      limitSenders(() =>
        mapEachMail(workspaceId, senderEmails, async (email) => {
          await storeEmail(workspaceId, shopAddress, email);
          return email.uid;
        }),
      ),
    ),
  );
  return storedUids.flat();
}
