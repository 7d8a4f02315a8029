import { randomUUID } from 'node:crypto';

import { FUNCTIONS_URL } from '@/dev/backend/addresses';
import { LOCAL_ENVIRONMENT } from '@/dev/backend/environment';
import { DEV_PASSWORD } from '@/dev/seed/createWorkspace';

const SIGN_IN_URL = `http://${LOCAL_ENVIRONMENT.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;

export async function fetchIdToken({ email }: { email: string }): Promise<string> {
  const response = await fetch(SIGN_IN_URL, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ email, password: DEV_PASSWORD, returnSecureToken: true }),
  });
  return (await response.json()).idToken;
}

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
