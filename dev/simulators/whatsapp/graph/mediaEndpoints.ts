import { createHash } from 'node:crypto';

import { z } from 'zod';

import {
  assertObjectId,
  createUnknownObjectRefusal,
  GraphRefusal,
  parseParameters,
  type EndpointContext,
} from './endpoint';
import { getLoopbackUrl } from '../../../backend/addresses';
import { addFile, type MediaFile } from '../accounts';

const MEGABYTE = 1024 * 1024;

/** The formats that WhatsApp accepts from a business, each with its size limit. */
const UPLOAD_LIMITS: [mimeTypePattern: RegExp, maxBytes: number][] = [
  [/^image\/(jpeg|png|webp)$/, 5 * MEGABYTE],
  [/^video\/(mp4|3gpp)$/, 16 * MEGABYTE],
  [/^audio\/(aac|amr|mpeg|mp4|ogg|opus)$/, 16 * MEGABYTE],
  [/^text\/plain$/, 100 * MEGABYTE],
  [/^application\/(pdf|msword|vnd\.ms-(excel|powerpoint)|vnd\.openxmlformats-.+)$/, 100 * MEGABYTE],
];

/** React Native's declaration of `FormData` hides that Node's is iterable. */
const formSchema = z.custom<Iterable<[string, unknown]>>((value) => value instanceof FormData);

const uploadSchema = z.object({
  messaging_product: z.literal('whatsapp'),
  file: z.instanceof(File),
});

export async function acceptUpload({ account, request }: EndpointContext): Promise<object> {
  assertObjectId(request, account.phoneNumberId);
  const body = new Uint8Array(parseParameters(z.instanceof(Buffer), request.body));
  const headers = { 'content-type': request.headers['content-type'] ?? '' };
  const form = formSchema.parse(await new Response(body, { headers }).formData());
  const { file } = parseParameters(uploadSchema, Object.fromEntries(form));

  const [, maxBytes] = UPLOAD_LIMITS.find(([pattern]) => pattern.test(file.type)) ?? [];
  if (maxBytes === undefined) {
    throw new GraphRefusal(`Files of type ${file.type} are not supported`);
  }
  if (file.size > maxBytes) {
    throw new GraphRefusal(`The file exceeds ${maxBytes} bytes`, 131053);
  }
  const bytes = Buffer.from(await file.arrayBuffer());
  return { id: addFile(account, { mimeType: file.type, fileName: file.name, bytes }) };
}

export function requireFile({ account, request }: EndpointContext): MediaFile {
  const file = account.files.get(String(request.params.id));
  if (file === undefined) {
    throw createUnknownObjectRefusal();
  }
  return file;
}

export function describeFile(context: EndpointContext): object {
  const { mimeType, bytes } = requireFile(context);
  const id = String(context.request.params.id);
  return {
    messaging_product: 'whatsapp',
    id,
    url: `${getLoopbackUrl('whatsapp')}/attachments/${id}`,
    mime_type: mimeType,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    file_size: bytes.length,
  };
}
