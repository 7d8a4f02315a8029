import type { ParsedMail } from 'mailparser';

import { findHeader, hasContentType, readSubject } from './headers';
import type { EmailSender } from './parsedEmail';

/** Names that only mail servers use. */
const DAEMON_PATTERN =
  /(^|[\s<"(])(mail(er)?[-_. ]?daemon|mail[ .]delivery[ .]((sub)?system|service)|post_master)($|[\s@>")])/i;
/** Mostly a mail server, but a person with their own domain can write from it. */
const POSTMASTER_PATTERN = /\bpostmaster\b|<>/i;
/** Any software, including contact forms and parcel services. */
const SOFTWARE_PATTERN = /\b(no-?reply|bounces?|mailer|mail.?filter|administrator)\b/i;

const HUMAN_SUBJECT_PATTERN = /^(re|aw|fwd?|wg) ?:/i;
/** Parcels fail to be delivered under the same subjects. */
const FAILURE_SUBJECT_PATTERN =
  /undeliver|non.?deliver|not (be )?deliver|returned mail|mail (system )?error|failure notice|bounce|(delivery|mail) (status|fail|has failed|error|problem|report|notification)|unzustellbar|nicht zu(ge)?stell|non remis|no se puede entregar|non recapitabile|onbestelbaar|メールエラー/i;
const FAILURE_WORDING_PATTERN =
  /(undeliver\w+|returned) mail|user unknown|unknown user|no such user|mailbox (is )?(full|unavailable)|(message|e-?mail)\s(could\snot|couldn't|cannot|was\snot|wasn't)\s(be\s)?delivered|(unable\sto|not\sable\sto|could\snot)\sdeliver\s(your\s|the\s)?(message|e-?mail)|(nachricht|e-?mail) (an \S+ )?(konnte|wurde) nicht zugestellt/i;
/** An SMTP reply, or the header of the returned mail. */
const PROTOCOL_TRACE_PATTERN =
  /\b[45]\d\d[ -]#?[45]\.\d\.\d|\bsmtp\b.{0,80}\b[45]\d\d\b|(^|: ?)55\d[ -].{0,80}(user|mailbox)|^[ \t]{0,8}(received: from|message-id: ?<)/im;
const AMAZON_SES_PATTERN = /"notificationType\\?" ?: ?\\?"(Bounce|Complaint|Delivery)/;

/**
 * True for a mail system's report, in the standard format or not. A report is not shown as a
 * message, so wording alone never decides: the less the sender proves, the more the content must.
 */
export function isReport(mail: ParsedMail, sender: EmailSender, reportText: string): boolean {
  const from = findHeader(mail, 'from') ?? '<>';
  const hasNullSender = /^<?(mailer-daemon.*)?>?$/i.test(findHeader(mail, 'return-path') ?? '-');
  if (
    hasContentType(mail, 'multipart/report') ||
    findHeader(mail, 'x-failed-recipients') !== null ||
    (DAEMON_PATTERN.test(from) && hasNullSender)
  ) {
    return true;
  }
  const repliesToPerson =
    sender.contactAddress !== sender.fromAddress &&
    ![DAEMON_PATTERN, POSTMASTER_PATTERN, SOFTWARE_PATTERN].some((pattern) =>
      pattern.test(sender.contactAddress ?? ''),
    );
  if (repliesToPerson) {
    return false;
  }
  if (DAEMON_PATTERN.test(from)) {
    return true;
  }

  const subject = readSubject(mail);
  const hasFailureSubject =
    FAILURE_SUBJECT_PATTERN.test(subject) && !HUMAN_SUBJECT_PATTERN.test(subject);
  const hasProtocolTrace = PROTOCOL_TRACE_PATTERN.test(reportText);
  const isPostmaster = POSTMASTER_PATTERN.test(from) && !HUMAN_SUBJECT_PATTERN.test(subject);
  if (isPostmaster || hasNullSender) {
    const signals = [
      isPostmaster && hasNullSender,
      hasFailureSubject,
      hasProtocolTrace,
      FAILURE_WORDING_PATTERN.test(`${subject}\n${reportText}`),
    ];
    return signals.filter(Boolean).length >= 2;
  }
  return (
    SOFTWARE_PATTERN.test(from) &&
    ((hasFailureSubject && hasProtocolTrace) || AMAZON_SES_PATTERN.test(reportText))
  );
}
