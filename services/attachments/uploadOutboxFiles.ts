import pLimit from 'p-limit';

import type { SendError } from '@/domain/models/message';
import { getTotalBytes } from '@/domain/rules/attachmentLimits';

import { getOutgoingLocation } from './localFiles';
import { createUploadRequest } from '../api/attachmentRequests';
import { markOutboxItemRefused, type OutboxMessage } from '../cache/outbox';
import { markMessageUploaded, readMessagesToUpload } from '../cache/uploads';
import type { Services } from '../Services';
import { runOnCacheChange } from '../sync/runOnCacheChange';
import { runWithRetry, type SyncContext } from '../sync/syncContext';

const MAX_CONCURRENT_UPLOADS = 2;

/** After any other failure, the upload is repeated. */
const REFUSALS_BY_HTTP_STATUS: Record<number, SendError> = {
  400: 'attachment_rejected',
  413: 'attachment_too_large',
};

interface UploadContext extends SyncContext, Pick<Services, 'auth' | 'functions' | 'files'> {
  /** `ratio` runs from 0 to 1, and is null once the attempt has ended. */
  onProgress: (messageId: string, ratio: number | null) => void;
}

/** Returns the reason if the server refuses a file. */
async function uploadFiles(
  context: UploadContext,
  { id, attachments }: OutboxMessage,
): Promise<SendError | null> {
  const { files, signal } = context;
  for (const [index, attachment] of attachments.entries()) {
    const uri = await files.findFile(getOutgoingLocation(attachment));
    // A file that was taken over from a failed message exists only on the server.
    if (uri === null) {
      continue;
    }
    const finishedBytes = getTotalBytes(attachments.slice(0, index));
    const onProgress = (sentBytes: number): void =>
      context.onProgress(id, (finishedBytes + sentBytes) / getTotalBytes(attachments));
    const request = await createUploadRequest(context, attachment);
    const { status } = await files.uploadFile({ ...request, signal, onProgress }, uri);
    const refusal = REFUSALS_BY_HTTP_STATUS[status];
    if (refusal !== undefined) {
      return refusal;
    }
    if (status !== 200) {
      throw new Error(`The upload of attachment ${attachment.id} answered HTTP ${status}`);
    }
  }
  return null;
}

async function uploadMessage(context: UploadContext, message: OutboxMessage): Promise<void> {
  try {
    const refusal = await uploadFiles(context, message);
    await context.cache.write(['outbox'], (database) =>
      refusal === null
        ? markMessageUploaded(database, message.id)
        : markOutboxItemRefused(database, message.id, refusal),
    );
  } finally {
    context.onProgress(message.id, null);
  }
}

/**
 * Uploads the files of queued messages until the context aborts. `flushOutbox` attempts a message
 * only afterwards, so the agent can still cancel it, which also aborts its upload.
 */
export function uploadOutboxFiles(context: UploadContext): Promise<void> {
  const controllersByMessageId = new Map<string, AbortController>();
  const limitConcurrency = pLimit(MAX_CONCURRENT_UPLOADS);
  context.signal.addEventListener('abort', () =>
    controllersByMessageId.forEach((controller) => controller.abort()),
  );

  function startUpload(message: OutboxMessage): void {
    const controller = new AbortController();
    const messageContext = { ...context, signal: controller.signal };
    controllersByMessageId.set(message.id, controller);
    void runWithRetry(messageContext, `upload files of ${message.id}`, () =>
      limitConcurrency(uploadMessage, messageContext, message),
    );
  }

  return runOnCacheChange(context, 'outbox', async () => {
    const messages = await context.cache.read(readMessagesToUpload);
    for (const [messageId, controller] of controllersByMessageId) {
      if (!messages.some(({ id }) => id === messageId)) {
        controller.abort();
        controllersByMessageId.delete(messageId);
      }
    }
    if (!context.signal.aborted) {
      messages.filter(({ id }) => !controllersByMessageId.has(id)).forEach(startUpload);
    }
  });
}
