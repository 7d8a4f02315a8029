import type { ParsedMail } from 'mailparser';

import { findHeader, hasContentType, readSubject } from './headers';
import type { EmailSender } from './parsedEmail';

/** Names that only mail servers use. */
const DAEMON_PATTERN =
  /(^|[\s<"(])(mail(er)?[-_. ]?daemon|mail[ .]delivery[ .](sub)?system|mail delivery service)($|[\s@>")])/i;
/** Names that mail servers use, but also people and other software. */
const SYSTEM_SENDER_PATTERN = /\b(post_?master|no-?reply|bounces?|mailer|administrator)\b|<>/i;

const FAILURE_SUBJECT_PATTERN =
  /undeliver|non.?deliver|not (be )?delivered|returned mail|mail (system )?error|failure notice|(delivery|mail) (status|fail|has failed|error|problem|report|notification)|unzustellbar|nicht zu(ge)?stell|non remis|no se puede entregar|non recapitabile|onbestelbaar/i;
/** Failed delivery of a mail. A parcel service's notice has the same subjects, but none of these. */
const MAIL_FAILURE_PATTERN =
  /\b[45]\d\d[ -]#?[45]\.\d\.\d|\bsmtp\b.{0,80}\b[45]\d\d\b|\b55\d\b.{0,80}(user|recipient|mailbox)|user unknown|unknown user|no such user|mailbox (is )?(full|unavailable)|(message|e-?mail)\s(could\snot|couldn't|cannot|was\snot|wasn't)\s(be\s)?delivered|(unable|not\sable)\sto\sdeliver\s(your\s|the\s)?(message|e-?mail)|following\s(recipient|address\(es\))|(nachricht|e-?mail) .{0,80}nicht zugestellt/i;
const RETURNED_HEADER_PATTERN = /^[ \t]{0,8}(received: from|message-id:)/im;
const HUMAN_SUBJECT_PATTERN = /^(re|aw|fwd?|wg) ?:/i;

/**
 * True for a mail system's report, in the standard format or not. A report is not shown as a
 * message, so wording alone never decides: the sender must be a machine too.
 */
export function isReport(mail: ParsedMail, sender: EmailSender, reportText: string): boolean {
  if (hasContentType(mail, 'multipart/report')) {
    return true;
  }
  const { fromAddress, contactAddress } = sender;
  const replyAddress = contactAddress === fromAddress ? null : contactAddress;
  if (
    replyAddress !== null &&
    !DAEMON_PATTERN.test(replyAddress) &&
    !SYSTEM_SENDER_PATTERN.test(replyAddress)
  ) {
    return false;
  }
  const from = findHeader(mail, 'from') ?? '<>';
  if (DAEMON_PATTERN.test(from) || findHeader(mail, 'x-failed-recipients') !== null) {
    return true;
  }

  const subject = readSubject(mail);
  const hasNullSender = /^<?(mailer-daemon.*)?>?$/i.test(findHeader(mail, 'return-path') ?? '-');
  const isSystemSender = SYSTEM_SENDER_PATTERN.test(from) && !HUMAN_SUBJECT_PATTERN.test(subject);
  const evidence = [
    hasNullSender && isSystemSender,
    FAILURE_SUBJECT_PATTERN.test(subject),
    MAIL_FAILURE_PATTERN.test(reportText),
    RETURNED_HEADER_PATTERN.test(reportText),
  ];
  return (hasNullSender || isSystemSender) && evidence.filter(Boolean).length >= 2;
}
