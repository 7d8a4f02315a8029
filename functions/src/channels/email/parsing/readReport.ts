import { simpleParser, type ParsedMail } from 'mailparser';

import { findHeader, listAddresses, listMessageIds, readReferences, readSubject } from './headers';
import { isReport } from './isReport';
import type { EmailReport, EmailSender, ReportOutcome } from './parsedEmail';
import { classifyRejection } from '../classifyRejection';

const MAX_PART_LENGTH = 20_000;
const MAX_PART_COUNT = 5;
const MAX_RECIPIENT_COUNT = 5;

const REPORT_PART_PATTERN = /^message\/|^text\/rfc822-headers/;
const RETURNED_MAIL_PATTERN =
  /^[ \t>]{0,8}(received|return-path|dkim-signature|message-id|from):/im;
/** Delay warnings, and the other reports without an Action field that announce no failure. */
const NO_FAILURE_PATTERN =
  /\(delay\)|delayed mail|delivery (is |has been )?delayed|message delayed|warning (message )?only|only a (temporary failure|warning)|not yet been delivered|will (be retried|retry|keep trying|continue)|not need to resend|verzögert|successful(ly)? (mail )?deliver(y report|ed to)|notificationType\W+(Complaint|Delivery)/i;

/** The values of all lines `name: value`, unfolded. */
function listFieldValues(text: string, name: string): string[] {
  const pattern = new RegExp(`^[ \\t>]{0,8}${name}:(.*(?:\\n[ \\t]+(?![\\w-]+:)\\S.*)*)`, 'gim');
  return Array.from(text.matchAll(pattern), ([, value = '']) => value.replace(/\n/g, '').trim());
}

/** The text, then the machine-readable parts and the returned mail. */
function joinReportParts(mail: ParsedMail, text: string): string {
  const parts = mail.attachments
    .filter(({ contentType }) => REPORT_PART_PATTERN.test(contentType))
    .slice(0, MAX_PART_COUNT)
    .map(({ content }) => content.toString('utf8', 0, MAX_PART_LENGTH));
  return [text.slice(0, MAX_PART_LENGTH), ...parts].join('\n\n').replaceAll('\r', '');
}

function readOutcome(mail: ParsedMail, reportText: string, notice: string): ReportOutcome | null {
  const reportType = /report-type="?([\w-]+)/i.exec(findHeader(mail, 'content-type') ?? '')?.[1];
  if (reportType !== undefined && !/delivery-status/i.test(reportType)) {
    const [disposition = ''] = listFieldValues(reportText, 'disposition');
    return /;\s*displayed/i.test(disposition) ? { status: 'read' } : null;
  }
  const actions = listFieldValues(reportText, 'action').join(' ');
  // The subject of the original mail may follow a colon.
  const [subjectPrefix] = readSubject(mail).split(':', 1);
  const isFailed = /fail|expired|delayed|deliver|relayed|expanded/i.test(actions)
    ? /fail|expired/i.test(actions)
    : !NO_FAILURE_PATTERN.test(`${subjectPrefix}\n${notice}`);
  if (!isFailed) {
    // `relayed` and `expanded` only say that another server took the mail.
    return /delivered/i.test(actions) ? { status: 'delivered' } : null;
  }
  const diagnosis = listFieldValues(reportText, '(?:status|diagnostic-code)').join('\n');
  const error = classifyRejection(diagnosis) ?? classifyRejection(notice);
  return { status: 'failed', error: error ?? 'recipient_unreachable' };
}

function listOriginalIds(mail: ParsedMail, reportText: string): string[] {
  const returnedIds = listMessageIds(
    listFieldValues(reportText, '(?:(?:x-)?original-)?message-id'),
  );
  const answeredIds = [...listMessageIds(mail.inReplyTo), ...readReferences(mail).slice(-1)];
  // The other ids in a returned mail name earlier mails of its thread, which did arrive.
  return [
    ...listFieldValues(reportText, 'original-envelope-id').slice(0, 1),
    ...[...returnedIds, ...answeredIds].slice(0, 1),
  ];
}

function listRecipients(mail: ParsedMail, reportText: string, notice: string): string[] {
  const declaredRecipients = [
    findHeader(mail, 'x-failed-recipients') ?? '',
    ...listFieldValues(reportText, '(?:original|final)-recipient'),
  ].join(' ');
  const addresses = listAddresses(declaredRecipients);
  return addresses.length > 0 ? addresses : listAddresses(notice);
}

/** Returns null unless `mail` is a bounce, a delivery report or a read report. */
export async function readReport(
  mail: ParsedMail,
  email: EmailSender & { text: string },
  shopAddress: string | null,
): Promise<EmailReport | null> {
  const reportText = joinReportParts(mail, email.text);
  if (!isReport(mail, email, reportText)) {
    return null;
  }
  // The words of the returned mail must not be read as the server's.
  const [notice = ''] = reportText.split(RETURNED_MAIL_PATTERN, 1);
  const [encodedSubject] = listFieldValues(reportText, 'subject');
  return {
    outcome: readOutcome(mail, reportText, notice),
    originalIds: listOriginalIds(mail, reportText),
    originalSubject:
      encodedSubject === undefined
        ? null
        : readSubject(await simpleParser(`Subject: ${encodedSubject}\n\n`)),
    recipients: listRecipients(mail, reportText, notice)
      .filter((address) => address !== shopAddress)
      .slice(0, MAX_RECIPIENT_COUNT),
  };
}
