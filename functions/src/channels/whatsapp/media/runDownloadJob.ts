import { MAX_ATTACHMENT_BYTES, type Attachment } from '@/domain/models/attachment';
import { milliseconds } from 'date-fns/milliseconds';
import * as logger from 'firebase-functions/logger';

import { getDownloadJobReference, type DownloadJob, type DownloadJobKey } from './downloadJobs';
import { attachmentStore } from '../../../attachments/firestoreAttachmentStore';
import { getMessages } from '../../../core/collections';
import {
  addUpdate,
  commitGuardedUpdate,
  findDocument,
  retryOnConflict,
  updateDocument,
} from '../../../core/documents';
import { firestore } from '../../../core/firebaseAdmin';
import { requireWhatsappCredentials } from '../credentials';
import { INVALID_PARAMETER_CODE } from '../graph/errorCodes';
import { GraphError } from '../graph/graphClient';
import { fetchMediaBytes, fetchMediaLocation } from '../graph/mediaApi';

const LEASE_MS = milliseconds({ minutes: 3 });
const FIRST_RETRY_DELAY_MS = milliseconds({ seconds: 15 });
const MAX_RETRY_DELAY_MS = milliseconds({ hours: 1 });
/** WhatsApp keeps a customer's file for this long. */
const MEDIA_RETENTION_MS = milliseconds({ days: 7 });

/** Returns null if the job is finished, is not due, or is leased by another run. */
function leaseJob(key: DownloadJobKey): Promise<DownloadJob | null> {
  return retryOnConflict(async () => {
    const job = await findDocument(getDownloadJobReference(key));
    const now = Date.now();
    if (job === null || job.data.nextAttemptAt > now) {
      return null;
    }
    const attemptCount = job.data.attemptCount + 1;
    return commitGuardedUpdate(job, { attemptCount, nextAttemptAt: now + LEASE_MS });
  });
}

async function downloadAttachment(job: DownloadJob, attachment: Attachment): Promise<Attachment> {
  const { workspaceId, messageId, mediaId } = job;
  const credentials = await requireWhatsappCredentials(workspaceId);
  const { url, sizeBytes } = await fetchMediaLocation(credentials, mediaId);
  if (sizeBytes > MAX_ATTACHMENT_BYTES) {
    return { ...attachment, sizeBytes, state: 'too_large' };
  }
  const bytes = await fetchMediaBytes(credentials, url);
  return attachmentStore.saveFile(workspaceId, { ...attachment, messageId, bytes });
}

/** Returns the attachment in its final state, or null if a later attempt may succeed. */
async function attemptDownload(
  job: DownloadJob,
  attachment: Attachment,
): Promise<Attachment | null> {
  try {
    return await downloadAttachment(job, attachment);
  } catch (error) {
    logger.warn(`Download attempt ${job.attemptCount} for message ${job.messageId} failed`, error);
    const isUnknownMedia =
      error instanceof GraphError && error.errorCode === INVALID_PARAMETER_CODE;
    const isExpired = Date.now() > job.createdAt + MEDIA_RETENTION_MS;
    return isUnknownMedia || isExpired ? { ...attachment, state: 'unavailable' } : null;
  }
}

async function scheduleRetry(job: DownloadJob): Promise<void> {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (job.attemptCount - 1), MAX_RETRY_DELAY_MS);
  const nextAttemptAt = Date.now() + delayMs;
  await updateDocument(getDownloadJobReference(job), () => ({ nextAttemptAt }));
}

/** Runs one attempt. It is safe to call twice at once, and after the job has finished. */
export async function runDownloadJob(key: DownloadJobKey): Promise<void> {
  const job = await leaseJob(key);
  if (job === null) {
    return;
  }
  const messageReference = getMessages(job.workspaceId, job.conversationId).doc(job.messageId);
  const attachment = (await findDocument(messageReference))?.data.attachments[0];

  const batch = firestore.batch().delete(getDownloadJobReference(job));
  if (attachment !== undefined) {
    const finalAttachment = await attemptDownload(job, attachment);
    if (finalAttachment === null) {
      return scheduleRetry(job);
    }
    addUpdate(batch, messageReference, { attachments: [finalAttachment] });
  }
  await batch.commit();
}
