import { AppError } from '@/domain/errors';
import {
  getAttachmentKind,
  MAX_ATTACHMENT_BYTES,
  type Attachment,
  type AttachmentVariant,
} from '@/domain/models/attachment';
import { getWorkspacePath } from '@/domain/paths';
import type { CollectionReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import {
  getAttachmentRecordReference,
  type AttachmentFile,
  type AttachmentStore,
} from './attachmentStore';
import { createThumbnail } from './createThumbnail';
import { findDocument, getCollection } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';

/** Firestore allows 1 MiB per document and 10 MiB per commit. Its emulator allows 4 MiB per commit. */
const CHUNK_BYTES = 1_000_000;
const CHUNKS_PER_COMMIT = 4;

const chunkSchema = z.object({ index: z.number(), bytes: z.instanceof(Buffer) });

type Chunk = z.infer<typeof chunkSchema>;

function getChunks(
  workspaceId: string,
  attachmentId: string,
  variant: AttachmentVariant,
): CollectionReference<Chunk> {
  const path = getWorkspacePath(workspaceId, 'attachments', attachmentId, `${variant}Chunks`);
  return getCollection(path, chunkSchema);
}

async function writeChunks(chunks: CollectionReference<Chunk>, bytes: Buffer): Promise<void> {
  const chunkCount = Math.max(1, Math.ceil(bytes.length / CHUNK_BYTES));
  for (let startIndex = 0; startIndex < chunkCount; startIndex += CHUNKS_PER_COMMIT) {
    const batch = firestore.batch();
    const endIndex = Math.min(startIndex + CHUNKS_PER_COMMIT, chunkCount);
    for (let index = startIndex; index < endIndex; index += 1) {
      const chunkBytes = bytes.subarray(index * CHUNK_BYTES, (index + 1) * CHUNK_BYTES);
      batch.set(chunks.doc(String(index)), { index, bytes: chunkBytes });
    }
    await batch.commit();
  }
}

async function saveFile(workspaceId: string, file: AttachmentFile): Promise<Attachment> {
  const { id, messageId, fileName, mimeType, bytes } = file;
  const description = {
    id,
    fileName,
    mimeType,
    kind: getAttachmentKind(mimeType),
    sizeBytes: bytes.length,
  };
  if (bytes.length > MAX_ATTACHMENT_BYTES) {
    return { ...description, state: 'too_large', thumbnail: null };
  }
  const recordReference = getAttachmentRecordReference(workspaceId, id);
  const record = await findDocument(recordReference);
  if (record !== null) {
    return record.data.attachment;
  }

  const [thumbnail] = await Promise.all([
    createThumbnail(bytes, mimeType),
    writeChunks(getChunks(workspaceId, id, 'original'), bytes),
  ]);
  if (thumbnail !== null) {
    await writeChunks(getChunks(workspaceId, id, 'thumbnail'), thumbnail.bytes);
  }
  const attachment: Attachment = {
    ...description,
    state: 'ready',
    thumbnail: thumbnail && { width: thumbnail.width, height: thumbnail.height },
  };
  await recordReference.set({ attachment, messageId, createdAt: Date.now() });
  return attachment;
}

async function readBytes(
  workspaceId: string,
  attachmentId: string,
  variant: AttachmentVariant,
): Promise<Buffer> {
  const chunks = await getChunks(workspaceId, attachmentId, variant).orderBy('index').get();
  if (chunks.empty) {
    throw new AppError('not_found', `Attachment ${attachmentId} has no ${variant} bytes`);
  }
  return Buffer.concat(chunks.docs.map((chunk) => chunk.data().bytes));
}

async function deleteFile(workspaceId: string, attachmentId: string): Promise<void> {
  await firestore.recursiveDelete(getAttachmentRecordReference(workspaceId, attachmentId));
}

export const attachmentStore: AttachmentStore = { saveFile, readBytes, deleteFile };
