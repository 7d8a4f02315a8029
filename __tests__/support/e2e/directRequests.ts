import type { APIRequestContext } from '@playwright/test';

import { FUNCTIONS_URL, getLoopbackUrl } from '@/dev/backend/addresses';
import { PROJECT_ID } from '@/dev/settings';

import { fetchIdToken } from '../backend/accounts';

const DOCUMENTS_URL = `${getLoopbackUrl('firestore')}/v1/projects/${PROJECT_ID}/databases/(default)/documents`;

/** Requests to the emulators with the ID token of `agent`, without the app. */
export async function createDirectClient(request: APIRequestContext, agent: { email: string }) {
  const headers = { Authorization: `Bearer ${await fetchIdToken(agent)}` };

  return {
    readDocument: (path: string) => request.get(`${DOCUMENTS_URL}/${path}`, { headers }),
    writeDocument: (path: string, fields: object) =>
      request.patch(`${DOCUMENTS_URL}/${path}`, { headers, data: { fields } }),
    callFunction: (name: string, data: object) =>
      request.post(`${FUNCTIONS_URL}/${name}`, { headers, data: { data } }),
  };
}
