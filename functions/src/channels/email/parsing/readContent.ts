import type { ParsedMail } from 'mailparser';

import { convertHtml } from './convertHtml';
import { hasContentType } from './headers';
import type { EmailContent, EmailFile } from './parsedEmail';
import { readFiles } from './readFiles';
import { MAX_FILE_COUNT, MAX_TEXT_CHARACTERS } from '../limits';

const MAX_STUB_LENGTH = 500;

/** The mail itself as a file, for what the timeline cannot show of it. */
export function createSourceFile(source: Buffer): EmailFile {
  return { fileName: 'e-mail.eml', mimeType: 'message/rfc822', bytes: source };
}

function listWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\d]+/gu) ?? [];
}

/** Some senders put only a note such as "Please use an HTML viewer" into the plain part. */
function isStubFor(plainText: string, htmlText: string): boolean {
  const plainWords = listWords(plainText);
  // An equivalent plain part matches the start of the HTML, even if it omits a signature or quote.
  const htmlWords = new Set(listWords(htmlText.slice(0, 2 * MAX_STUB_LENGTH)));
  const sharedWordCount = plainWords.filter((word) => htmlWords.has(word)).length;
  const hasOwnWords = [...htmlWords].some((word) => !plainWords.includes(word));
  return hasOwnWords && sharedWordCount < plainWords.length / 2;
}

function combineTextParts(mail: ParsedMail): string {
  // For a mail that is only HTML, `mail.text` is wrapped at 80 columns and lists every image URL.
  const plainText = hasContentType(mail, 'text/html') ? '' : (mail.text ?? '').trim();
  const isIncomplete = plainText === '' || mail.textConversionError !== undefined;
  if (!mail.html || (!isIncomplete && plainText.length > MAX_STUB_LENGTH)) {
    return plainText;
  }
  const htmlText = convertHtml(mail.html).trim();
  if (isIncomplete) {
    // `mail.text` has an empty line at the position of an unconverted HTML part.
    const isHtmlFirst = mail.text?.startsWith('\n') === true;
    return isHtmlFirst ? `${htmlText}\n${plainText}` : `${plainText}\n${htmlText}`;
  }
  return isStubFor(plainText, htmlText) ? `${htmlText}\n\n${plainText}` : plainText;
}

function readText(mail: ParsedMail): string {
  return combineTextParts(mail).replace(/\r\n?/g, '\n').replaceAll('\0', '').trim().toWellFormed();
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
