import type { ParsedMail } from 'mailparser';

import { convertHtml } from './convertHtml';
import { hasContentType } from './headers';
import type { EmailContent, EmailFile } from './parsedEmail';
import { readFiles } from './readFiles';
import { MAX_FILE_COUNT, MAX_TEXT_CHARACTERS } from '../limits';

/** The mail itself as a file, for what the timeline cannot show of it. */
export function createSourceFile(source: Buffer): EmailFile {
  return { fileName: 'e-mail.eml', mimeType: 'message/rfc822', bytes: source };
}

function readText(mail: ParsedMail): string {
  // For a mail that is only HTML, `mail.text` is wrapped at 80 columns and lists every image URL.
  const plainText = hasContentType(mail, 'text/html') ? '' : (mail.text ?? '').trim();
  const needsHtml = plainText === '' || mail.textConversionError !== undefined;
  const text = needsHtml && mail.html ? `${plainText}\n${convertHtml(mail.html)}` : plainText;
  return text.replace(/\r\n?/g, '\n').replaceAll('\0', '').trim().toWellFormed();
}

function shortenText(text: string): string {
  if (text.length <= MAX_TEXT_CHARACTERS) {
    return text;
  }
  const characters = Array.from(text.slice(0, 2 * MAX_TEXT_CHARACTERS));
  return characters.slice(0, MAX_TEXT_CHARACTERS).join('');
}

/** Whatever exceeds a limit stays available as a file. */
export function readContent(mail: ParsedMail, source: Buffer): EmailContent {
  const fullText = readText(mail);
  const text = shortenText(fullText);
  const allFiles = readFiles(mail);
  const files = allFiles.slice(0, MAX_FILE_COUNT);
  if (allFiles.length > MAX_FILE_COUNT) {
    files.push(createSourceFile(source));
  }
  if (text.length < fullText.length) {
    files.push({ fileName: 'e-mail.txt', mimeType: 'text/plain', bytes: Buffer.from(fullText) });
  }
  return { text, files, noticeType: text === '' && files.length === 0 ? 'email_empty' : null };
}
