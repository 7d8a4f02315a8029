import { MAX_ATTACHMENT_BYTES, type Attachment } from '../models/attachment';
import type { TextChannelType } from '../models/common';

const MEGABYTE = 1024 * 1024;

/** WhatsApp carries one file per message, so the composer sends several files as several messages. */
export const MAX_ATTACHMENT_COUNT: Record<TextChannelType, number> = { whatsapp: 1, email: 10 };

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

export function getMaxAttachmentBytes(channel: TextChannelType, mimeType: string): number {
  return channel === 'whatsapp'
    ? WHATSAPP_MAX_BYTES[getWhatsappMediaType(mimeType)]
    : MAX_ATTACHMENT_BYTES;
}

/** Checks each file against its channel's limit, and their sum against `MAX_ATTACHMENT_BYTES`. */
export function exceedsAttachmentLimit(
  channel: TextChannelType,
  files: Pick<Attachment, 'mimeType' | 'sizeBytes'>[],
): boolean {
  const totalBytes = files.reduce((sum, file) => sum + (file.sizeBytes ?? 0), 0);
  return (
    totalBytes > MAX_ATTACHMENT_BYTES ||
    files.some((file) => (file.sizeBytes ?? 0) > getMaxAttachmentBytes(channel, file.mimeType))
  );
}
