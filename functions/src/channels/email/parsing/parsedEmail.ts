import type { StatusUpdate } from '../../../messages/applyStatusUpdate';

export interface RawEmail {
  /** The MIME source, or only its header if `headerOnlyReason` is set. */
  source: Buffer;
  /** When the mail arrived in the mailbox. */
  receivedAt: number;
  headerOnlyReason: 'email_too_large' | 'email_unreadable' | null;
}

export interface EmailFile {
  fileName: string;
  mimeType: string;
  bytes: Buffer;
}

export type ReportOutcome = Pick<StatusUpdate, 'status' | 'error'>;

/** What a mail system says about a mail that was sent from the shop's address. */
export interface EmailReport {
  /** Null for a report that proves nothing, such as a delay warning. */
  outcome: ReportOutcome | null;
  /** Envelope ids and Message-IDs that may name the original mail, the most reliable first. */
  originalIds: string[];
  originalSubject: string | null;
  recipients: string[];
}

export interface EmailSender {
  fromAddress: string | null;
  /** The address that the mail is routed by and that replies go to. */
  contactAddress: string | null;
  contactName: string | null;
}

export interface EmailContent {
  text: string;
  files: EmailFile[];
  noticeType: 'email_too_large' | 'email_unreadable' | 'email_empty' | null;
}

/** Every text and list is bounded by `limits.ts`. */
export interface ParsedEmail extends EmailSender, EmailContent {
  eventType: 'message' | 'auto_reply' | 'bounce' | 'report';
  /** Equal for two copies of one mail. A Message-ID alone can be missing or reused. */
  fingerprint: string;
  messageId: string | null;
  /** The Message-IDs that the mail answers, oldest first. */
  references: string[];
  subject: string;
  quoteStartIndex: number | null;
  /** Set for the event types `bounce` and `report`. */
  report: EmailReport | null;
  receivedAt: number;
}
