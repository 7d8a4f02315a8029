import { WriteBatch } from 'firebase-admin/firestore';

import { MAX_ATTACHMENT_BYTES } from '@/domain/models/attachment';
import {
  getAttachmentRecordReference,
  type AttachmentFile,
} from '@/functions/src/attachments/attachmentStore';
import { attachmentStore } from '@/functions/src/attachments/firestoreAttachmentStore';
import {
  deleteUnusedUploads,
  recordUpload,
  UPLOAD_RETENTION_MS,
} from '@/functions/src/attachments/unusedUploads';

import { createTestWorkspace } from '../../support/backend/workspaces';
import { createTestImage } from '../../support/mediaFiles';

const MAX_DOCUMENT_BYTES = 1024 * 1024;
const MAX_COMMIT_BYTES = 10 * 1024 * 1024;
const DOCUMENT_OVERHEAD_BYTES = 1024;

function saveFile(workspaceId: string, fields: Partial<AttachmentFile> = {}) {
  return attachmentStore.saveFile(workspaceId, {
    id: 'file',
    messageId: null,
    fileName: 'invoice.pdf',
    mimeType: 'application/pdf',
    bytes: Buffer.from('Invoice'),
    ...fields,
  });
}

async function storeUpload(ageMs: number, fields: Partial<AttachmentFile> = {}) {
  const { id } = await createTestWorkspace();
  await saveFile(id, fields);
  await recordUpload(id, 'file', Date.now() - ageMs);
  return id;
}

function readFile(workspaceId: string) {
  return attachmentStore.readBytes(workspaceId, 'file', 'original');
}

afterEach(() => jest.restoreAllMocks());

describe('saveFile', () => {
  it("keeps a file of 25 MB within production's document and commit sizes", async () => {
    const workspace = await createTestWorkspace();
    const { mock: writes } = jest.spyOn(WriteBatch.prototype, 'set');

    await saveFile(workspace.id, { bytes: Buffer.alloc(MAX_ATTACHMENT_BYTES) });

    const documentSizes = writes.calls.map(
      ([, data]) => (Object(data).bytes?.length ?? 0) + DOCUMENT_OVERHEAD_BYTES,
    );
    const commitSizes = [...new Set(writes.contexts)].map((batch) =>
      documentSizes
        .filter((_, index) => writes.contexts[index] === batch)
        .reduce((sum, size) => sum + size),
    );
    expect(commitSizes.reduce((sum, size) => sum + size)).toBeGreaterThan(MAX_ATTACHMENT_BYTES);
    expect(Math.max(...documentSizes)).toBeLessThan(MAX_DOCUMENT_BYTES);
    expect(Math.max(...commitSizes)).toBeLessThan(MAX_COMMIT_BYTES);
  });

  it('stores an image of 52 megapixels without a thumbnail', async () => {
    const workspace = await createTestWorkspace();
    const bytes = await createTestImage(8000, 6500, 'png');

    expect(await saveFile(workspace.id, { mimeType: 'image/png', bytes })).toMatchObject({
      state: 'ready',
      thumbnail: null,
    });
  });

  it('stores a corrupt image without a thumbnail', async () => {
    const workspace = await createTestWorkspace();

    expect(await saveFile(workspace.id, { mimeType: 'image/jpeg' })).toMatchObject({
      state: 'ready',
      thumbnail: null,
    });
  });
});

describe('deleteUnusedUploads', () => {
  it('deletes an expired upload that no message used', async () => {
    const workspaceId = await storeUpload(UPLOAD_RETENTION_MS);

    await deleteUnusedUploads(Date.now());

    await expect(readFile(workspaceId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it('deletes the chunks of an upload that never finished', async () => {
    const workspaceId = await storeUpload(UPLOAD_RETENTION_MS);
    await getAttachmentRecordReference(workspaceId, 'file').delete();

    await deleteUnusedUploads(Date.now());

    await expect(readFile(workspaceId)).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each([
    ['a message used', UPLOAD_RETENTION_MS, 'message'],
    ['has not expired', UPLOAD_RETENTION_MS - 600_000, null],
  ])('keeps an upload that %s', async (_description, ageMs, messageId) => {
    const workspaceId = await storeUpload(ageMs, { messageId });

    await deleteUnusedUploads(Date.now());

    expect(String(await readFile(workspaceId))).toBe('Invoice');
  });
});
