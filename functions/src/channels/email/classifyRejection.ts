import type { SendError } from '@/domain/models/message';

/** RFC 3463 status codes, and the wording of servers that send none. The first match wins. */
const REJECTION_PATTERNS: [SendError, RegExp][] = [
  [
    'mailbox_full',
    /(?<![\d.])[45]\.2\.2(?!\.?\d)|mail(box|folder) (is )?full|over ?quota|quota exceeded|postfach .{0,40}voll/i,
  ],
  [
    'attachment_too_large',
    /(?<![\d.])5\.(3\.4|2\.3)(?!\.?\d)|message (is )?too (large|big)|message size (exceeds|larger)/i,
  ],
  [
    'recipient_unreachable',
    /(?<![\d.])5\.(1\.([0-36]|10)|2\.1)(?!\.?\d)|user unknown|unknown user|no such (user|mailbox)/i,
  ],
  ['rate_limited', /rate limit|too many (messages|mails)|sending (limit|quota)/i],
  [
    'provider_rejected',
    /(?<![\d.])5\.7\.\d{1,3}(?!\.?\d)|\bspam\b|b(lack|lock)list|sender address rejected/i,
  ],
];

/** The reason that an SMTP reply or a bounce gives, or null if it names no known one. */
export function classifyRejection(diagnosticText: string): SendError | null {
  return REJECTION_PATTERNS.find(([, pattern]) => pattern.test(diagnosticText))?.[0] ?? null;
}
