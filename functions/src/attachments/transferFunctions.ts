import {
  downloadAttachmentEndpoint,
  uploadAttachmentEndpoint,
} from '@/domain/callables/attachments';
import { AppError } from '@/domain/errors';
import { MAX_ATTACHMENT_BYTES } from '@/domain/models/attachment';
import { BINARY_MIME_TYPE, cleanFileName } from '@/domain/rules/fileNames';

import { getAttachmentRecordReference } from './attachmentStore';
import { defineMemberEndpoint } from './defineMemberEndpoint';
import { attachmentStore } from './firestoreAttachmentStore';
import { recordUpload } from './unusedUploads';
import { requireDocument } from '../core/documents';

export const uploadAttachment = defineMemberEndpoint({
  method: 'POST',
  querySchema: uploadAttachmentEndpoint.querySchema,
  // A request holds up to 25 MB about four times over: stream, body, commits and decoded image.
  options: { memory: '1GiB', concurrency: 4, timeoutSeconds: 600 },
  handle: async ({ workspace }, { query, body: bytes }, response) => {
    if (bytes.length > MAX_ATTACHMENT_BYTES) {
      throw new AppError(
        'file_too_large',
        `Upload size ${bytes.length} exceeds MAX_ATTACHMENT_BYTES (${MAX_ATTACHMENT_BYTES})`,
      );
    }
    if (bytes.length === 0) {
      throw new AppError('file_empty', `Upload ${query.id} has no body`);
    }
    await recordUpload(workspace.id, query.id, Date.now());
    const file = { ...query, messageId: null, bytes };
    response.json({ attachment: await attachmentStore.saveFile(workspace.id, file) });
  },
});

export const downloadAttachment = defineMemberEndpoint({
  method: 'GET',
  querySchema: downloadAttachmentEndpoint.querySchema,
  // A request holds up to 25 MB three times over: gRPC messages, chunks and response.
  options: { memory: '1GiB', concurrency: 8, timeoutSeconds: 600 },
  handle: async ({ workspace }, { query: { id, variant } }, response) => {
    const [record, bytes] = await Promise.all([
      requireDocument(getAttachmentRecordReference(workspace.id, id)),
      attachmentStore.readBytes(workspace.id, id, variant),
    ]);
    // The sender chose the file's type, so no client is invited to interpret it. Without
    // Content-Length, the response would count as streamed, for which the limit is 10 MB.
    response
      .attachment(cleanFileName(record.data.attachment.fileName))
      .set({
        'Content-Type': BINARY_MIME_TYPE,
        'Content-Length': String(bytes.length),
        'X-Content-Type-Options': 'nosniff',
        'Cache-Control': 'no-store',
      })
      .end(bytes);
  },
});
