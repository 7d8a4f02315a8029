import { readFile } from 'node:fs/promises';

import { MAX_EMAIL_BYTES } from '@/functions/src/channels/email/limits';
import { parseEmail } from '@/functions/src/channels/email/parsing/parseEmail';

/** Parses a mail as the product does. */
export async function inspectEmailFile(filePath: string): Promise<object[]> {
  const source = await readFile(filePath);
  const isOversized = source.length > MAX_EMAIL_BYTES;
  const email = await parseEmail({ source, receivedAt: Date.now(), isOversized }, null);
  const { eventType, fromAddress, contactAddress, subject, text, noticeType, report } = email;
  return [
    {
      filePath,
      eventType,
      fromAddress,
      contactAddress: report === null ? contactAddress : null,
      subject,
      text,
      visibleText: text.slice(0, email.quoteStartIndex ?? undefined).trimEnd(),
      attachmentNames: email.files.map((file) => file.fileName),
      ...(noticeType !== null && { noticeType }),
      ...(report !== null && { report }),
    },
  ];
}
