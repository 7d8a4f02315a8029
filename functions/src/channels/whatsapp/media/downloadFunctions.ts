import { WORKSPACES_PATH } from '@/domain/paths';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';

import { DOWNLOAD_JOBS_COLLECTION, downloadJobSchema } from './downloadJobs';
import { runDownloadJob } from './runDownloadJob';
import { createConverter } from '../../../core/documents';
import { firestore } from '../../../core/firebaseAdmin';
import { processEach } from '../../../core/processEach';

/** A download holds up to 25 MB about four times over: response, buffer, chunks and thumbnail. */
const MAX_CONCURRENT_DOWNLOADS = 4;
const MEMORY = '1GiB';
const BATCH_SIZE = 40;

export async function runDueDownloadJobs(now: number): Promise<void> {
  const dueJobs = await firestore
    .collectionGroup(DOWNLOAD_JOBS_COLLECTION)
    .withConverter(createConverter(downloadJobSchema))
    .where('nextAttemptAt', '<=', now)
    .limit(BATCH_SIZE)
    .get();
  await processEach(dueJobs.docs, MAX_CONCURRENT_DOWNLOADS, runDownloadJob);
}

export const downloadWhatsappMedia = onDocumentCreated(
  {
    document: `${WORKSPACES_PATH}/{workspaceId}/${DOWNLOAD_JOBS_COLLECTION}/{messageId}`,
    memory: MEMORY,
    concurrency: MAX_CONCURRENT_DOWNLOADS,
    timeoutSeconds: 150,
  },
  (event) => runDownloadJob(event.params),
);

export const retryMediaDownloads = onSchedule(
  { schedule: 'every 1 minutes', memory: MEMORY, concurrency: 1, timeoutSeconds: 540 },
  () => runDueDownloadJobs(Date.now()),
);
