import { z } from 'zod';

import { attachmentVariantSchema } from '../models/attachment';
import { idSchema } from '../models/common';
import { cleanFileName, normalizeMimeType } from '../rules/fileNames';

export const ATTACHMENT_ERROR_CODES = [
  'file_too_large',
  'file_empty',
  'file_unreadable',
  'camera_denied',
] as const;

// Both are HTTP functions, since a callable would carry the bytes as base64. They take the caller's
// ID token as a bearer token, and answer a refusal with the JSON of `errorDetailsSchema`.

/** POST with the bytes as `application/octet-stream`. Repeating an `id` keeps the first file. */
export const uploadAttachmentEndpoint = {
  name: 'uploadAttachment',
  querySchema: z.object({
    id: idSchema,
    fileName: z.string().transform(cleanFileName),
    mimeType: z.string().transform(normalizeMimeType),
  }),
};

/** GET. Answers with the bytes. */
export const downloadAttachmentEndpoint = {
  name: 'downloadAttachment',
  querySchema: z.object({ id: idSchema, variant: attachmentVariantSchema }),
};
