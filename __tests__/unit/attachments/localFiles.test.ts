import { loadAttachment } from '@/services/attachments/loadAttachment';
import {
  deleteUnusedOutgoingFiles,
  MAX_DOWNLOAD_CACHE_BYTES,
  MAX_DOWNLOAD_CACHE_FILE_COUNT,
  trimDownloadCache,
} from '@/services/attachments/localFiles';
import { prepareAttachment } from '@/services/attachments/prepareAttachment';
import { createEmptyDraft, writeDraft } from '@/services/cache/drafts';
import { addOutboxItem } from '@/services/cache/outbox';
import { signOut } from '@/services/session/signOut';

import { buildAttachment, buildPickedFile, MEGABYTE } from '../../support/attachments';
import { createTestServices } from '../../support/fakes/testServices';
import { buildOutboxMessage } from '../../support/records';

const OPTIONS = { id: 'file', source: 'documents', channel: 'whatsapp' } as const;

function loadFile(services, id: string) {
  return loadAttachment(services, buildAttachment({ id }), 'original', {
    signal: new AbortController().signal,
  });
}

describe('prepareAttachment', () => {
  it.each([
    ['vase.heic', 'image/heic', 2, 'documents', 'email', 'vase.jpg', 'image/jpeg'],
    ['vase.HEIC', '', 2, 'documents', 'whatsapp', 'vase.jpg', 'image/jpeg'],
    ['vase.jpeg', 'image/jpeg', 30, 'camera', 'email', 'vase.jpg', 'image/jpeg'],
    ['scan.png', 'image/png', 6, 'documents', 'whatsapp', 'scan.jpg', 'image/jpeg'],
    ['scan.png', 'image/png', 6, 'documents', 'email', 'scan.png', 'image/png'],
    ['screen.png', 'image/png', 1, 'library', 'whatsapp', 'screen.png', 'image/png'],
    ['wave.gif', 'image/gif', 6, 'library', 'whatsapp', 'wave.gif', 'image/gif'],
  ] as const)(
    'sends %s (%s, %d MB, from %s) by %s as %s',
    async (fileName, mimeType, megabytes, source, channel, expectedName, expectedType) => {
      const file = buildPickedFile({ fileName, mimeType, sizeBytes: megabytes * MEGABYTE });

      const attachment = await prepareAttachment(createTestServices().files, file, {
        id: 'file',
        source,
        channel,
      });

      expect(attachment).toMatchObject({ fileName: expectedName, mimeType: expectedType });
    },
  );

  it.each([
    [0, 'file_empty'],
    [25 * MEGABYTE + 1, 'file_too_large'],
  ])('refuses a file of %d bytes without storing it', async (sizeBytes, code) => {
    const { files } = createTestServices();

    await expect(
      prepareAttachment(files, buildPickedFile({ sizeBytes }), OPTIONS),
    ).rejects.toMatchObject({ code });
    expect(files.listKeys('outgoing')).toEqual([]);
  });

  it('refuses an image that the device cannot decode', async () => {
    const { files } = createTestServices();
    files.measureImage.mockRejectedValue(new Error('Decoding failed'));

    await expect(
      prepareAttachment(files, buildPickedFile({ mimeType: 'image/png' }), OPTIONS),
    ).rejects.toMatchObject({ code: 'file_unreadable' });
  });
});

describe('the download cache', () => {
  it('downloads a file once', async () => {
    const services = createTestServices();

    await loadFile(services, 'file');
    await loadFile(services, 'file');

    expect(services.files.downloads).toEqual([{ id: 'file', variant: 'original' }]);
  });

  it('evicts the oldest file when a download exceeds its size', async () => {
    const services = createTestServices();
    services.files.putFile('downloads', 'oldest', MAX_DOWNLOAD_CACHE_BYTES / 2);
    services.files.putFile('downloads', 'newer', MAX_DOWNLOAD_CACHE_BYTES / 2);

    await loadFile(services, 'file');

    expect(services.files.listKeys('downloads')).toEqual(['newer', 'file-original']);
  });

  it('evicts the oldest file past its file count', async () => {
    const { files } = createTestServices();
    const keys = Array.from({ length: MAX_DOWNLOAD_CACHE_FILE_COUNT + 1 }, (_, index) =>
      String(index),
    );
    keys.forEach((key) => files.putFile('downloads', key));

    await trimDownloadCache(files);

    expect(files.listKeys('downloads')).toEqual(keys.slice(1));
  });
});

it('keeps only the outgoing files of drafts and queued messages', async () => {
  const services = createTestServices();
  ['drafted', 'queued', 'sent'].forEach((key) => services.files.putFile('outgoing', key));
  await services.cache.write(['drafts', 'outbox'], async (database) => {
    await writeDraft(database, 'mara_1', {
      ...createEmptyDraft('reply'),
      attachments: [buildAttachment({ id: 'drafted' })],
    });
    await addOutboxItem(
      database,
      buildOutboxMessage({ attachments: [buildAttachment({ id: 'queued' })] }),
    );
  });

  await deleteUnusedOutgoingFiles(services);

  expect(services.files.listKeys('outgoing')).toEqual(['drafted', 'queued']);
});

it('deletes all files on sign-out', async () => {
  const services = createTestServices();
  services.files.putFile('outgoing', 'queued');
  services.files.putFile('downloads', 'photo');

  await signOut(services);

  expect(services.files.listKeys('outgoing')).toEqual([]);
  expect(services.files.listKeys('downloads')).toEqual([]);
});
