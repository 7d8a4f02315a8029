import { epochMsSchema, idSchema } from '@/domain/models/common';
import { getWorkspacePath } from '@/domain/paths';
import { milliseconds } from 'date-fns/milliseconds';
import type { DocumentReference } from 'firebase-admin/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { z } from 'zod';

import { getAttachmentRecordReference } from './attachmentStore';
import { attachmentStore } from './firestoreAttachmentStore';
import { createConverter, findDocument, getCollection } from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { processPages } from '../core/processEach';

export const UPLOAD_RETENTION_MS = milliseconds({ days: 7 });

const UPLOADS_COLLECTION = 'uploads';
const PAGING = { pageSize: 2000, concurrency: 10 };

const uploadSchema = z.object({
  workspaceId: idSchema,
  attachmentId: idSchema,
  startedAt: epochMsSchema,
});

type Upload = z.infer<typeof uploadSchema>;

function getUploadReference(workspaceId: string, attachmentId: string): DocumentReference<Upload> {
  const path = getWorkspacePath(workspaceId, UPLOADS_COLLECTION);
  return getCollection(path, uploadSchema).doc(attachmentId);
}

/** Call it before the first chunk is written, so that the cleanup also finds a partial upload. */
export async function recordUpload(
  workspaceId: string,
  attachmentId: string,
  startedAt: number,
): Promise<void> {
  await getUploadReference(workspaceId, attachmentId).set({ workspaceId, attachmentId, startedAt });
}

async function deleteUploadIfUnused({ workspaceId, attachmentId }: Upload): Promise<void> {
  const record = await findDocument(getAttachmentRecordReference(workspaceId, attachmentId));
  if (record === null || record.data.messageId === null) {
    // The precondition fails if a message has taken the file since it was read.
    await record?.reference.delete({ lastUpdateTime: record.updateTime });
    await attachmentStore.deleteFile(workspaceId, attachmentId);
  }
  await getUploadReference(workspaceId, attachmentId).delete();
}

export async function deleteUnusedUploads(now: number): Promise<void> {
  const expiredUploads = firestore
    .collectionGroup(UPLOADS_COLLECTION)
    .withConverter(createConverter(uploadSchema))
    .where('startedAt', '<=', now - UPLOAD_RETENTION_MS);
  await processPages(expiredUploads, PAGING, deleteUploadIfUnused);
}

export const purgeUnusedUploads = onSchedule(
  { schedule: 'every 60 minutes', timeoutSeconds: 540 },
  () => deleteUnusedUploads(Date.now()),
);
