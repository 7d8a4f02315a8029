import path from 'node:path';

import type { Attachment, ParsedMail } from 'mailparser';
import { detectExtension } from 'nodemailer/lib/mime-funcs';

import { listEmbeddedImages } from './convertHtml';
import { cleanHeaderText } from './headers';
import type { EmailFile } from './parsedEmail';
import { MAX_FILE_NAME_LENGTH, truncateText } from '../limits';

const MIME_TYPE_PATTERN = /^[\w.+-]{1,40}\/[\w.+-]{1,100}$/;
const MAX_EXTENSION_LENGTH = 12;

function getDeclaredName({ filename, headers }: Attachment): string {
  const location = headers.get('content-location');
  return filename ?? (typeof location === 'string' ? path.posix.basename(location) : '');
}

/** A name that cannot address a directory. Shortening keeps the extension, which picks the app. */
function cleanFileName(declaredName: string): string {
  const fileName = cleanHeaderText(declaredName, Infinity)
    .replace(/[/\\]/g, '_')
    .replace(/^\.+$/, '');
  if (fileName.length <= MAX_FILE_NAME_LENGTH) {
    return fileName;
  }
  const extension = truncateText(path.extname(fileName), MAX_EXTENSION_LENGTH);
  return truncateText(fileName, MAX_FILE_NAME_LENGTH - extension.length) + extension;
}

function cleanFile(file: EmailFile, index: number): EmailFile {
  const mimeType = MIME_TYPE_PATTERN.test(file.mimeType)
    ? file.mimeType.toLowerCase().replace(/^image\/(jpg|pjpeg)$/, 'image/jpeg')
    : 'application/octet-stream';
  const fileName =
    cleanFileName(file.fileName) || `attachment-${index + 1}.${detectExtension(mimeType)}`;
  return { fileName, mimeType, bytes: file.bytes };
}

/** Attachments and inline images, in the order of the mail. */
export function readFiles(mail: ParsedMail): EmailFile[] {
  const attachedFiles = mail.attachments.map((attachment) => ({
    fileName: getDeclaredName(attachment),
    mimeType: attachment.contentType,
    bytes: attachment.content,
  }));
  const embeddedFiles = listEmbeddedImages(mail.html || '').map((image) => ({
    ...image,
    fileName: '',
  }));
  return [...attachedFiles, ...embeddedFiles]
    .filter(({ fileName, bytes }) => fileName !== '' || bytes.length > 0)
    .map(cleanFile);
}
