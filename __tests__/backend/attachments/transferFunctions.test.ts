import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

import { MAX_ATTACHMENT_BYTES } from '@/domain/models/attachment';
import { getAgents, getWorkspaces } from '@/functions/src/core/collections';

import { fetchIdToken } from '../../support/backend/accounts';
import { readBytes, requestDownload, requestUpload } from '../../support/backend/attachments';
import { createTestWorkspace } from '../../support/backend/workspaces';
import { createTestImage } from '../../support/mediaFiles';

const MAX_HTTP_BODY_BYTES = 32_000_000;
const CONTENT = Buffer.from('Invoice 10517');

async function createSignedInWorkspace() {
  const workspace = await createTestWorkspace();
  return { ...workspace, idToken: await fetchIdToken(workspace.agent) };
}

async function readRefusal(response: Response) {
  return [response.status, (await response.json()).code];
}

describe('round trip', () => {
  it('returns a file of 25 MB byte for byte, in a response that is not streamed', async () => {
    const { idToken } = await createSignedInWorkspace();
    const bytes = randomBytes(MAX_ATTACHMENT_BYTES);

    await requestUpload(idToken, bytes, { id: 'file' });
    const response = await requestDownload(idToken, 'file');

    expect(response.headers.get('Content-Length')).toBe(String(bytes.length));
    expect(bytes.length).toBeLessThan(MAX_HTTP_BODY_BYTES);
    expect((await readBytes(response)).equals(bytes)).toBe(true);
  });

  it('serves a colleague the thumbnail of an image', async () => {
    const { idToken, admin } = await createSignedInWorkspace();
    await requestUpload(idToken, await createTestImage(1440, 1080), {
      id: 'file',
      mimeType: 'IMAGE/JPEG; q=1',
    });

    const response = await requestDownload(await fetchIdToken(admin), 'file', 'thumbnail');

    expect(await sharp(await readBytes(response)).metadata()).toMatchObject({
      width: 720,
      height: 540,
    });
  });

  it('keeps the first file when an id is repeated', async () => {
    const { idToken } = await createSignedInWorkspace();
    await requestUpload(idToken, CONTENT, { id: 'file' });

    const repetition = await requestUpload(idToken, Buffer.from('Other'), { id: 'file' });

    expect(repetition.status).toBe(200);
    expect(await (await requestDownload(idToken, 'file')).text()).toBe('Invoice 10517');
  });

  it('serves HTML as an inert download, with its name in one header', async () => {
    const { idToken } = await createSignedInWorkspace();
    const fileName = '../Größe "39" 🌻\r\nSet-Cookie: a.html';
    await requestUpload(idToken, Buffer.from('<b>Hello</b>'), {
      id: 'file',
      fileName,
      mimeType: 'text/html',
    });

    const { headers } = await requestDownload(idToken, 'file');

    expect(headers.has('Set-Cookie')).toBe(false);
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': expect.stringMatching(
        /^attachment;.*UTF-8''_Gr%C3%B6%C3%9Fe.*a\.html$/,
      ),
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });
});

describe('refusals', () => {
  it.each([
    ['one byte past the limit', MAX_ATTACHMENT_BYTES + 1, 'file', [413, 'file_too_large']],
    ['without content', 0, 'file', [400, 'file_empty']],
    ['whose id is a path', 1, 'a/originalChunks/0', [400, 'invalid_request']],
  ])('refuses an upload %s', async (_description, sizeBytes, id, expectedRefusal) => {
    const { idToken } = await createSignedInWorkspace();

    const response = await requestUpload(idToken, Buffer.alloc(sizeBytes), { id });

    expect(await readRefusal(response)).toEqual(expectedRefusal);
  });

  it("does not serve another workspace's file", async () => {
    const [owner, other] = await Promise.all([
      createSignedInWorkspace(),
      createSignedInWorkspace(),
    ]);
    await requestUpload(owner.idToken, CONTENT, { id: 'file' });

    expect(await readRefusal(await requestDownload(other.idToken, 'file'))).toEqual([
      404,
      'not_found',
    ]);
  });

  it.each(['', 'invalid'])('refuses the ID token "%s"', async (idToken) => {
    expect(await readRefusal(await requestUpload(idToken, CONTENT))).toEqual([
      401,
      'unauthenticated',
    ]);
    expect(await readRefusal(await requestDownload(idToken, 'file'))).toEqual([
      401,
      'unauthenticated',
    ]);
  });

  it.each([
    ['not_a_member', ({ agent }) => getAgents().doc(agent.id).update({ active: false })],
    [
      'subscription_required',
      ({ id }) => getWorkspaces().doc(id).update({ subscriptionStatus: 'canceled' }),
    ],
  ])('refuses both directions with %s', async (code, endAccess) => {
    const { idToken, ...workspace } = await createSignedInWorkspace();
    await requestUpload(idToken, CONTENT, { id: 'file' });

    await endAccess(workspace);

    expect(await readRefusal(await requestUpload(idToken, CONTENT))).toEqual([403, code]);
    expect(await readRefusal(await requestDownload(idToken, 'file'))).toEqual([403, code]);
  });
});
