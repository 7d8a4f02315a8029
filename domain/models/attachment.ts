import { z } from 'zod';

import { idSchema } from './common';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;

/** The image formats that the timeline shows. Any other appears as a file. */
export const THUMBNAIL_MIME_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];

export const attachmentSchema = z.object({
  id: idSchema,
  kind: z.enum(['image', 'video', 'audio', 'document']),
  fileName: z.string(),
  mimeType: z.string(),
  /** Null until a download reports the size. */
  sizeBytes: z.number().nullable(),
  /** Only a `ready` attachment has bytes in the attachment store. */
  state: z.enum(['downloading', 'ready', 'too_large', 'unavailable']),
  /** Pixel size of the thumbnail; null when there is none. */
  thumbnail: z.object({ width: z.number(), height: z.number() }).nullable(),
});

export const attachmentVariantSchema = z.enum(['original', 'thumbnail']);

export type Attachment = z.infer<typeof attachmentSchema>;
export type AttachmentVariant = z.infer<typeof attachmentVariantSchema>;

export function getAspectRatio({ thumbnail }: Attachment): number {
  return thumbnail === null ? 1 : thumbnail.width / thumbnail.height;
}

export function getAttachmentKind(mimeType: string): Attachment['kind'] {
  const [mediaType] = mimeType.toLowerCase().split('/');
  const isMedia = mediaType === 'image' || mediaType === 'video' || mediaType === 'audio';
  return isMedia ? mediaType : 'document';
}
