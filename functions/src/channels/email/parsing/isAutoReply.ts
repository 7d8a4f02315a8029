import type { ParsedMail } from 'mailparser';

import { findHeader, readSubject } from './headers';

/** The prefixes that mail servers put before the original subject. A person's answer adds "Re:". */
const SUBJECT_PREFIX_PATTERN =
  /^(auto(matic|mated)?[ -]?(reply|response)|out of (the )?office( auto ?reply| reply)?|automatische antwort|abwesenheitsnotiz|réponse automatique|respuesta automática|risposta automatica|automatisch antwoord) ?:/i;
const ABSENCE_SUBJECT_PATTERN = /out of (the )?office|auto.?reply|abwesen|außer haus|vacation/i;

/** `auto-generated` alone is not enough: contact forms send customers' requests with it. */
export function isAutoReply(mail: ParsedMail, isRelayed: boolean): boolean {
  const autoSubmitted = findHeader(mail, 'auto-submitted') ?? '';
  const subject = readSubject(mail);
  return (
    /^auto-replied/i.test(autoSubmitted) ||
    /^(yes|true)/i.test(findHeader(mail, 'x-autoreply') ?? '') ||
    findHeader(mail, 'x-autorespond') !== null ||
    /^auto[_-]reply/i.test(findHeader(mail, 'precedence') ?? '') ||
    SUBJECT_PREFIX_PATTERN.test(subject) ||
    (/^auto-/i.test(autoSubmitted) && !isRelayed && ABSENCE_SUBJECT_PATTERN.test(subject))
  );
}
