import { normalizeMimeType } from '@/domain/rules/fileNames';
import { z } from 'zod';

import { optionalTextField, textField } from './fields';
import type { ParsedContent } from './webhookEvents';

/** MIME types whose subtype is not their file name extension. */
const EXTENSIONS = new Map([
  ['image/jpeg', 'jpg'],
  ['audio/mpeg', 'mp3'],
  ['audio/mp4', 'm4a'],
  ['video/3gpp', '3gp'],
  ['text/plain', 'txt'],
]);

/** Only documents arrive with a name. Other apps choose how to open a file by its extension. */
function createFileName(messageType: string, mimeType: string): string {
  const extension = EXTENSIONS.get(mimeType) ?? /\/(\w{1,5})$/.exec(mimeType)?.[1] ?? 'bin';
  return `${messageType}.${extension}`;
}

export function createMediaSchema(messageType: string): z.ZodType<ParsedContent> {
  return z
    .object({
      id: textField,
      mime_type: optionalTextField,
      filename: optionalTextField,
      caption: optionalTextField,
    })
    .transform(({ id, mime_type, filename, caption }) => {
      const mimeType = normalizeMimeType(mime_type ?? '');
      const fileName = filename ?? createFileName(messageType, mimeType);
      return { body: caption ?? '', content: null, media: { mediaId: id, mimeType, fileName } };
    });
}
