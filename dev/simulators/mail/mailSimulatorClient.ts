import { randomUUID } from 'node:crypto';

import type { EmailFile } from '@/functions/src/channels/email/parsing/parsedEmail';
import { simpleParser } from 'mailparser';
import MailComposer from 'nodemailer/lib/mail-composer';
import { z } from 'zod';

import {
  submissionSchema,
  type DeliveryOptions,
  type MailboxChanges,
  type MailboxLogin,
  type Submission,
} from './mailControlApi';
import { getLoopbackUrl } from '../../backend/addresses';

// In every function, `address` is that of the shop's mailbox.

export const MAILBOX_PASSWORD = 'mailbox-demo';

export interface CustomerMail extends DeliveryOptions {
  /** An address, or "Name <address>". */
  from: string;
  replyTo?: string;
  subject?: string;
  text?: string;
  html?: string;
  messageId?: string;
  /** The Message-IDs that the mail answers, oldest first. */
  references?: string[];
  headers?: Record<string, string>;
  /** A file with a `contentId` is an inline image of `html`. */
  attachments?: (EmailFile & { contentId?: string })[];
}

export interface SentMail extends Omit<Submission, 'sourceBase64'> {
  messageId: string;
  senderName: string;
  subject: string;
  text: string;
  inReplyTo: string | null;
  references: string[];
  attachments: EmailFile[];
  source: string;
}

async function requestControlApi(method: string, path: string[], body?: object): Promise<unknown> {
  const url = [getLoopbackUrl('mailControl'), 'mailboxes', ...path.map(encodeURIComponent)].join(
    '/',
  );
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json' },
    body: body && JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`${method} ${url} answered HTTP ${response.status}: ${await response.text()}`);
  }
  return response.json();
}

/** Creates an empty mailbox, by default under a new address. It replaces one of the same address. */
export async function createMailbox({
  address = `hello-${randomUUID().slice(0, 8)}@nordlicht.example`,
  password = MAILBOX_PASSWORD,
}: Partial<MailboxLogin> = {}): Promise<MailboxLogin> {
  await requestControlApi('POST', [], { address, password });
  return { address, password };
}

/** Changes the password, or sets or clears faults. */
export async function updateMailbox(address: string, changes: MailboxChanges): Promise<void> {
  await requestControlApi('PATCH', [address], changes);
}

export async function getUidValidity(address: string): Promise<string> {
  return z.string().parse(await requestControlApi('GET', [address, 'uid-validity']));
}

/** Gives the inbox a new UIDVALIDITY and its mails new UIDs in another order, as a migration does. */
export async function resetUidValidity(address: string): Promise<void> {
  await requestControlApi('POST', [address, 'uid-validity']);
}

/** Puts `source` into the inbox unchanged, and returns its UID. */
export async function deliverRawMail(
  address: string,
  source: string | Buffer,
  { receivedAt, isSeen }: DeliveryOptions = {},
): Promise<number> {
  const delivery = { receivedAt, isSeen, sourceBase64: Buffer.from(source).toString('base64') };
  return z.number().parse(await requestControlApi('POST', [address, 'inbox'], delivery));
}

/** Composes `mail`, puts it into the inbox, and returns its Message-ID. */
export async function deliverMail(address: string, mail: CustomerMail): Promise<string> {
  const { messageId = `<${randomUUID()}@customer.example>`, attachments = [] } = mail;
  const rootNode = new MailComposer({
    ...mail,
    to: address,
    messageId,
    inReplyTo: mail.references?.at(-1),
    date: new Date(mail.receivedAt ?? Date.now()),
    attachments: attachments.map(({ fileName, mimeType, bytes, contentId }) => ({
      filename: fileName,
      contentType: mimeType,
      content: bytes,
      cid: contentId,
    })),
    newline: 'windows',
  }).compile();
  await deliverRawMail(address, await rootNode.build(), mail);
  return messageId;
}

async function parseSubmission({ sourceBase64, ...envelope }: Submission): Promise<SentMail> {
  const source = Buffer.from(sourceBase64, 'base64');
  const mail = await simpleParser(source, { skipTextToHtml: true });
  return {
    ...envelope,
    messageId: mail.messageId ?? '',
    senderName: mail.from?.value[0]?.name ?? '',
    subject: mail.subject ?? '',
    text: mail.text?.trimEnd() ?? '',
    inReplyTo: mail.inReplyTo ?? null,
    references: [mail.references ?? []].flat(),
    attachments: mail.attachments.map(({ filename = '', contentType, content }) => ({
      fileName: filename,
      mimeType: contentType,
      bytes: content,
    })),
    source: source.toString(),
  };
}

/** The mails that the shop handed to the SMTP server, oldest first. */
export async function listSentMails(address: string): Promise<SentMail[]> {
  const submissions = await requestControlApi('GET', [address, 'submissions']);
  return Promise.all(z.array(submissionSchema).parse(submissions).map(parseSubmission));
}

/** The sources of the mails in the shop's Sent mailbox. */
export async function listSentCopies(address: string): Promise<string[]> {
  return z.array(z.string()).parse(await requestControlApi('GET', [address, 'sent-copies']));
}
