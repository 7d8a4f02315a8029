import path from 'node:path';

import { cleanFileName, normalizeMimeType } from '@/domain/rules/fileNames';
import type { Attachment, ParsedMail } from 'mailparser';
import { detectExtension } from 'nodemailer/lib/mime-funcs';

import { listEmbeddedImages } from './convertHtml';
import type { EmailFile } from './parsedEmail';

function getDeclaredName({ filename, headers }: Attachment): string {
  const location = headers.get('content-location');
  return filename ?? (typeof location === 'string' ? path.posix.basename(location) : '');
}

function cleanFile(file: EmailFile, index: number): EmailFile {
  const mimeType = normalizeMimeType(file.mimeType);
  const hasName = /[^.\s]/.test(file.fileName);
  const fileName = hasName
    ? cleanFileName(file.fileName)
    : `attachment-${index + 1}.${detectExtension(mimeType)}`;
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
