import { randomUUID } from 'node:crypto';

import { FUNCTIONS_URL } from '@/dev/backend/addresses';

export function requestUpload(idToken: string, bytes: Buffer, fields: Record<string, string> = {}) {
  const query = new URLSearchParams({
    id: randomUUID(),
    fileName: 'invoice.pdf',
    mimeType: 'application/pdf',
    ...fields,
  });
  return fetch(`${FUNCTIONS_URL}/uploadAttachment?${query}`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'application/octet-stream' },
    body: new Uint8Array(bytes),
  });
}

export function requestDownload(idToken: string, id: string, variant = 'original') {
  return fetch(`${FUNCTIONS_URL}/downloadAttachment?${new URLSearchParams({ id, variant })}`, {
    headers: { Authorization: `Bearer ${idToken}` },
  });
}

export async function readBytes(response: Response) {
  return Buffer.from(await response.arrayBuffer());
}
