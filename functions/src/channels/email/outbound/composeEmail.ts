import type { SMTPEnvelope } from 'nodemailer/lib/smtp-connection';

import type { MailAccount } from '../mailAccount';
import { createEnvelopeId, createMessageId, type AttemptKey } from '../messageIds';
import type { EmailFile } from '../parsing/parsedEmail';

/** RFC 3461, section 4.4. */
const MAX_ENVELOPE_ID_LENGTH = 100;

export interface EmailDraft {
  attempt: AttemptKey;
  to: string;
  subject: string;
  text: string;
  /** The Message-IDs of the thread, oldest first. */
  references: string[];
  files: EmailFile[];
  /** Marks mail that no person wrote, which asks for neither auto-replies nor delivery reports. */
  isAutomatic: boolean;
}

export interface ComposedEmail {
  messageId: string;
  envelope: SMTPEnvelope;
  source: Buffer;
}

export async function composeEmail(
  account: Pick<MailAccount, 'address' | 'senderName'>,
  draft: EmailDraft,
): Promise<ComposedEmail> {
  const { default: MailComposer } = await import('nodemailer/lib/mail-composer');
  const messageId = createMessageId(draft.attempt, account.address);
  const rootNode = new MailComposer({
    messageId,
    from: { name: account.senderName, address: account.address },
    to: { name: '', address: draft.to },
    subject: draft.subject,
    text: draft.text,
    inReplyTo: draft.references.at(-1),
    references: draft.references,
    headers: draft.isAutomatic ? { 'Auto-Submitted': 'auto-generated' } : {},
    attachments: draft.files.map((file) => ({
      filename: file.fileName,
      contentType: file.mimeType,
      content: file.bytes,
      contentDisposition: 'attachment',
      // Any other encoding would change the line ends of a text file.
      contentTransferEncoding: 'base64',
    })),
    newline: 'windows',
  }).compile();
  const source = await rootNode.build();
  const dsn = {
    envid: createEnvelopeId(draft.attempt).slice(0, MAX_ENVELOPE_ID_LENGTH),
    ret: 'HDRS',
    notify: draft.isAutomatic ? ['FAILURE'] : ['SUCCESS', 'FAILURE'],
  };
  return { messageId, source, envelope: { ...rootNode.getEnvelope(), size: source.length, dsn } };
}
