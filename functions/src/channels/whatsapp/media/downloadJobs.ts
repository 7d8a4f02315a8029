import { epochMsSchema, idSchema } from '@/domain/models/common';
import type { Message } from '@/domain/models/message';
import { getWorkspacePath } from '@/domain/paths';
import type { DocumentReference, WriteBatch } from 'firebase-admin/firestore';
import { z } from 'zod';

import { getCollection } from '../../../core/documents';

export const DOWNLOAD_JOBS_COLLECTION = 'mediaDownloads';

/** Exists from a message's routing commit until its file is stored or marked unavailable. */
export const downloadJobSchema = z.object({
  workspaceId: idSchema,
  conversationId: idSchema,
  messageId: idSchema,
  mediaId: z.string(),
  attemptCount: z.number(),
  /** While an attempt runs, the end of its lease. */
  nextAttemptAt: epochMsSchema,
  createdAt: epochMsSchema,
});

export type DownloadJob = z.infer<typeof downloadJobSchema>;
export type DownloadJobKey = Pick<DownloadJob, 'workspaceId' | 'messageId'>;

export function getDownloadJobReference(key: DownloadJobKey): DocumentReference<DownloadJob> {
  const path = getWorkspacePath(key.workspaceId, DOWNLOAD_JOBS_COLLECTION);
  return getCollection(path, downloadJobSchema).doc(key.messageId);
}

export function addDownloadJob(batch: WriteBatch, message: Message, mediaId: string): void {
  const job: DownloadJob = {
    workspaceId: message.workspaceId,
    conversationId: message.conversationId,
    messageId: message.id,
    mediaId,
    attemptCount: 0,
    nextAttemptAt: 0,
    createdAt: message.storedAt,
  };
  batch.create(getDownloadJobReference(job), job);
}
