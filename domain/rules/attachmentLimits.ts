import { MAX_ATTACHMENT_BYTES, type Attachment } from '../models/attachment';
import type { TextChannelType } from '../models/common';

type SizedFile = Pick<Attachment, 'mimeType' | 'sizeBytes'>;

export type LimitViolation<File> =
  | { type: 'file_type'; file: File }
  | { type: 'file_size'; file: File; sizeBytes: number; maxBytes: number }
  | { type: 'total_size'; sizeBytes: number; maxBytes: number }
  | { type: 'file_count' };

const MEGABYTE = 1024 * 1024;

export const MAX_REPLY_FILE_COUNT = 10;

/** WhatsApp carries one file per message, so the composer sends several files as several messages. */
export const MAX_ATTACHMENT_COUNT: Record<TextChannelType, number> = {
  whatsapp: 1,
  email: MAX_REPLY_FILE_COUNT,
};

const WHATSAPP_MEDIA_TYPES = new Map<string, Attachment['kind']>([
  ['image/jpeg', 'image'],
  ['image/png', 'image'],
  ['video/mp4', 'video'],
  ['video/3gpp', 'video'],
  ['audio/aac', 'audio'],
  ['audio/amr', 'audio'],
  ['audio/mpeg', 'audio'],
  ['audio/mp4', 'audio'],
  ['audio/ogg', 'audio'],
]);

/** The other types that the Cloud API's media upload accepts. */
const WHATSAPP_DOCUMENT_TYPES = new Set([
  'application/msword',
  'application/pdf',
  'application/vnd.ms-excel',
  'application/vnd.ms-powerpoint',
  'application/vnd.openxmlformats-officedocument.presentationml.presentation',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  'audio/opus',
  'image/webp',
  'text/plain',
]);

const WHATSAPP_MAX_BYTES: Record<Attachment['kind'], number> = {
  image: 5 * MEGABYTE,
  video: 16 * MEGABYTE,
  audio: 16 * MEGABYTE,
  document: MAX_ATTACHMENT_BYTES,
};

/** A format that WhatsApp does not show or play is sent as a document. */
export function getWhatsappMediaType(mimeType: string): Attachment['kind'] {
  return WHATSAPP_MEDIA_TYPES.get(mimeType) ?? 'document';
}

function isAcceptedType(channel: TextChannelType, mimeType: string): boolean {
  return (
    channel === 'email' ||
    WHATSAPP_MEDIA_TYPES.has(mimeType) ||
    WHATSAPP_DOCUMENT_TYPES.has(mimeType)
  );
}

export function getMaxAttachmentBytes(channel: TextChannelType, mimeType: string): number {
  return channel === 'whatsapp'
    ? WHATSAPP_MAX_BYTES[getWhatsappMediaType(mimeType)]
    : MAX_ATTACHMENT_BYTES;
}

export function getTotalBytes(files: SizedFile[]): number {
  return files.reduce((sum, file) => sum + (file.sizeBytes ?? 0), 0);
}

/** Checks the files of one reply. Their sum counts only for e-mail, where they share a message. */
export function findLimitViolation<File extends SizedFile>(
  channel: TextChannelType,
  files: File[],
): LimitViolation<File> | null {
  for (const file of files) {
    if (!isAcceptedType(channel, file.mimeType)) {
      return { type: 'file_type', file };
    }
    const maxBytes = getMaxAttachmentBytes(channel, file.mimeType);
    if (file.sizeBytes !== null && file.sizeBytes > maxBytes) {
      return { type: 'file_size', file, sizeBytes: file.sizeBytes, maxBytes };
    }
  }
  const sizeBytes = getTotalBytes(files);
  if (channel === 'email' && sizeBytes > MAX_ATTACHMENT_BYTES) {
    return { type: 'total_size', sizeBytes, maxBytes: MAX_ATTACHMENT_BYTES };
  }
  return files.length > MAX_REPLY_FILE_COUNT ? { type: 'file_count' } : null;
}
