import { readFile } from 'node:fs/promises';

import { parseEmail } from '@/functions/src/channels/email/parsing/parseEmail';
import { getHeaderOnlyReason } from '@/functions/src/channels/email/polling/fetchMail';

/** Parses a mail as the product does. */
export async function inspectEmailFile(filePath: string): Promise<object[]> {
  const source = await readFile(filePath);
  const headerOnlyReason = getHeaderOnlyReason(source.length);
  const email = await parseEmail({ source, receivedAt: Date.now(), headerOnlyReason }, null);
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
