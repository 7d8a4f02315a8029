import { randomUUID } from 'node:crypto';

import { getAttachmentKind, type Attachment } from '@/domain/models/attachment';
import type { PickedFile } from '@/services/device/files/filePort';

export const MEGABYTE = 1024 * 1024;

const PDF_FIELDS = { fileName: 'invoice.pdf', mimeType: 'application/pdf', sizeBytes: 84 * 1024 };

export function buildAttachment(fields: Partial<Attachment> = {}): Attachment {
  const kind = getAttachmentKind(fields.mimeType ?? PDF_FIELDS.mimeType);
  return { ...PDF_FIELDS, id: randomUUID(), kind, state: 'ready', thumbnail: null, ...fields };
}

export function buildPickedFile(fields: Partial<PickedFile> = {}): PickedFile {
  return { ...PDF_FIELDS, uri: 'file:///picked', ...fields };
}
