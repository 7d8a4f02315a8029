import {
  attachmentSchema,
  type Attachment,
  type AttachmentVariant,
} from '@/domain/models/attachment';
import { epochMsSchema, idSchema } from '@/domain/models/common';
import { getWorkspacePath } from '@/domain/paths';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getCollection } from '../core/documents';

const attachmentRecordSchema = z.object({
  attachment: attachmentSchema,
  /** Null for an upload that no message uses yet. */
  messageId: idSchema.nullable(),
  createdAt: epochMsSchema,
});

type AttachmentRecord = z.infer<typeof attachmentRecordSchema>;

export interface AttachmentFile {
  id: string;
  messageId: string | null;
  fileName: string;
  mimeType: string;
  bytes: Buffer;
}

export interface AttachmentStore {
  /** Idempotent by `file.id`. A file above `MAX_ATTACHMENT_BYTES` is returned as `too_large`. */
  saveFile(workspaceId: string, file: AttachmentFile): Promise<Attachment>;
  readBytes(workspaceId: string, attachmentId: string, variant: AttachmentVariant): Promise<Buffer>;
  deleteFile(workspaceId: string, attachmentId: string): Promise<void>;
}

/** The record is written after the last chunk, so its existence proves that the file is complete. */
export function getAttachmentRecordReference(
  workspaceId: string,
  attachmentId: string,
): DocumentReference<AttachmentRecord> {
  const path = getWorkspacePath(workspaceId, 'attachments');
  return getCollection(path, attachmentRecordSchema).doc(attachmentId);
}
