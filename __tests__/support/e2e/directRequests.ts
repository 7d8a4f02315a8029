import type { APIRequestContext } from '@playwright/test';

import { FUNCTIONS_URL, getLoopbackUrl } from '@/dev/backend/addresses';
import { DEV_PASSWORD } from '@/dev/seed/createWorkspace';
import { PROJECT_ID } from '@/dev/settings';

const SIGN_IN_URL = `${getLoopbackUrl('auth')}/identitytoolkit.googleapis.com/v1/accounts:signInWithPassword?key=emulator`;
const DOCUMENTS_URL = `${getLoopbackUrl('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

/** Requests to the emulators with the ID token of `agent`, without the app. */
export async function createDirectClient(request: APIRequestContext, agent: { email: string }) {
  const response = await request.post(SIGN_IN_URL, {
    data: { email: agent.email, password: DEV_PASSWORD, returnSecureToken: true },
  });
  const headers = { Authorization: `Bearer ${(await response.json()).idToken}` };

  return {
    readDocument: (path: string) => request.get(`${DOCUMENTS_URL}/${path}`, { headers }),
    writeDocument: (path: string, fields: object) =>
      request.patch(`${DOCUMENTS_URL}/${path}`, { headers, data: { fields } }),
    callFunction: (name: string, data: object) =>
      request.post(`${FUNCTIONS_URL}/${name}`, { headers, data: { data } }),
  };
}
