import type { Attachment } from '@/domain/models/attachment';
import { z } from 'zod';

import { requestGraph } from './graphClient';
import type { WhatsappCredentials } from '../credentials';

const DOWNLOAD_TIMEOUT_MS = 60_000;

const mediaLocationSchema = z
  .object({ url: z.url(), file_size: z.coerce.number() })
  .transform((media) => ({ url: media.url, sizeBytes: media.file_size }));

/** The returned URL is valid for five minutes. */
export function fetchMediaLocation(
  credentials: WhatsappCredentials,
  mediaId: string,
): Promise<z.infer<typeof mediaLocationSchema>> {
  return requestGraph(credentials, {
    method: 'GET',
    pathSegments: [mediaId],
    responseSchema: mediaLocationSchema,
  });
}

export async function fetchMediaBytes(
  credentials: WhatsappCredentials,
  url: string,
): Promise<Buffer> {
  const response = await fetch(url, {
    headers: { authorization: `Bearer ${credentials.accessToken}` },
    signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(`Media download answered HTTP ${response.status}`);
  }
  return Buffer.from(await response.arrayBuffer());
}

/** Returns the media id by which a message refers to the file. */
export async function uploadMedia(
  credentials: WhatsappCredentials,
  { fileName, mimeType }: Attachment,
  bytes: Buffer,
): Promise<string> {
  const form = new FormData();
  form.append('messaging_product', 'whatsapp');
  form.append('type', mimeType);
  form.append('file', new File([new Uint8Array(bytes)], fileName, { type: mimeType }));
  const { id } = await requestGraph(credentials, {
    method: 'POST',
    pathSegments: [credentials.phoneNumberId, 'media'],
    body: form,
    responseSchema: z.object({ id: z.string() }),
  });
  return id;
}
