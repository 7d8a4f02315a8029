import * as logger from 'firebase-functions/logger';
import { simpleParser, type ParsedMail, type SimpleParserOptions } from 'mailparser';

import { findQuoteStart } from './findQuoteStart';
import { findHeader, listMessageIds, readReferences, readSubject } from './headers';
import { isAutoReply } from './isAutoReply';
import type { EmailContent, EmailReport, ParsedEmail, RawEmail } from './parsedEmail';
import { createSourceFile, readContent } from './readContent';
import { readReport } from './readReport';
import { readSender } from './readSender';
import { repairSource, sliceHeader } from './repairSource';
import { hashKey } from '../../../core/hashKey';

const PARSER_OPTIONS: SimpleParserOptions = {
  keepCidLinks: true,
  keepDeliveryStatus: true,
  skipTextToHtml: true,
  // Longer markup is left to `convertHtml`, which bounds the work.
  maxHtmlLengthToParse: 500,
};

interface DecodedEmail {
  mail: ParsedMail;
  content: EmailContent;
}

function parseHeader(source: Buffer): Promise<ParsedMail> {
  return simpleParser(Buffer.from(`${sliceHeader(source)}\r\n\r\n`, 'latin1'), PARSER_OPTIONS);
}

async function decodeEmail({ source, headerOnlyReason }: RawEmail): Promise<DecodedEmail> {
  if (headerOnlyReason !== null) {
    return {
      mail: await parseHeader(source),
      content: { text: '', files: [], noticeType: headerOnlyReason },
    };
  }
  try {
    const mail = await simpleParser(repairSource(source), PARSER_OPTIONS);
    return { mail, content: readContent(mail, source) };
  } catch (error) {
    logger.warn(`A mail of ${source.length} bytes is unreadable: ${String(error)}`);
    return {
      mail: await parseHeader(source),
      content: { text: '', files: [createSourceFile(source)], noticeType: 'email_unreadable' },
    };
  }
}

/** Leaves out the trace headers, which differ between two deliveries of one mail. */
function createFingerprint({ mail, content }: DecodedEmail, receivedAt: number): string {
  return hashKey(
    JSON.stringify([
      mail.messageId ?? receivedAt,
      ['from', 'reply-to', 'date', 'subject'].map((name) => findHeader(mail, name)),
      content.text,
      mail.attachments.map(({ checksum }) => checksum),
    ]),
  );
}

function getEventType(report: EmailReport | null, isAutomatic: boolean): ParsedEmail['eventType'] {
  if (report !== null) {
    return report.outcome?.status === 'failed' ? 'bounce' : 'report';
  }
  return isAutomatic ? 'auto_reply' : 'message';
}

/** Reads any bytes as a mail. One that cannot be decoded keeps its sender and subject. */
export async function parseEmail(raw: RawEmail, shopAddress: string | null): Promise<ParsedEmail> {
  const { mail, content } = await decodeEmail(raw);
  const sender = readSender(mail, shopAddress);
  const subject = readSubject(mail);
  const references = readReferences(mail);
  const report = await readReport(mail, { ...sender, text: content.text }, shopAddress);
  const isRelayed = sender.contactAddress !== sender.fromAddress;
  // The fields of a contact form can look like the header of a quoted mail.
  const isContactForm = isRelayed && references.length === 0;
  return {
    ...sender,
    ...content,
    eventType: getEventType(report, isAutoReply(mail, isRelayed)),
    fingerprint: createFingerprint({ mail, content }, raw.receivedAt),
    messageId: listMessageIds(mail.messageId)[0] ?? null,
    references,
    subject,
    quoteStartIndex: isContactForm ? null : findQuoteStart(content.text, subject),
    report,
    receivedAt: raw.receivedAt,
  };
}
