import { purgeDeletedDownloads } from '@/services/attachments/purgeDeletedDownloads';
import { storeConversations } from '@/services/cache/conversations';
import { storeMessages } from '@/services/cache/entries';

import { buildAttachment } from '../../support/attachments';
import { createTestServices } from '../../support/fakes/testServices';
import { buildTestConversation, buildTestMessage, toSyncedDocument } from '../../support/records';
import { waitUntil } from '../../support/waitUntil';

const OTHER_CONVERSATION_KEYS = ['tom_1-thumbnail', 'tom_1-original'];

let services: ReturnType<typeof createTestServices>;
let controller: AbortController;

/** The attachment has the id of its conversation. */
async function storeDownloadedPhoto(conversationId: string) {
  const attachments = [buildAttachment({ id: conversationId })];
  await services.cache.write(['entries'], (database) =>
    storeMessages(database, [toSyncedDocument(buildTestMessage({ conversationId, attachments }))]),
  );
  services.files.putFile('downloads', `${conversationId}-thumbnail`);
  services.files.putFile('downloads', `${conversationId}-original`);
}

function storeConversation(fields) {
  return services.cache.write(['conversations'], (database) =>
    storeConversations(database, [toSyncedDocument(buildTestConversation(fields))]),
  );
}

function startPurge() {
  void purgeDeletedDownloads({ ...services, signal: controller.signal }, services.files);
}

function waitForDownloadKeys(expectedKeys: string[]) {
  return waitUntil(() => expect(services.files.listKeys('downloads')).toEqual(expectedKeys));
}

beforeEach(async () => {
  services = createTestServices();
  controller = new AbortController();
  await storeDownloadedPhoto('mara_1');
  await storeDownloadedPhoto('tom_1');
});

afterEach(() => controller.abort());

it('deletes only the downloads of a deleted conversation', async () => {
  startPurge();

  await storeConversation({ id: 'mara_1', deletedAt: 2 });

  await waitForDownloadKeys(OTHER_CONVERSATION_KEYS);
});

it('deletes them at the next start if the app exited after the deletion synced', async () => {
  await storeConversation({ id: 'mara_1', deletedAt: 2 });

  startPurge();

  await waitForDownloadKeys(OTHER_CONVERSATION_KEYS);
});

it('keeps the downloads of a merged conversation until its contact is deleted', async () => {
  await storeConversation({ id: 'tom_1', deletedAt: 2, mergedIntoId: 'thomas_1' });
  await storeConversation({ id: 'mara_1', deletedAt: 2 });
  startPurge();
  await waitForDownloadKeys(OTHER_CONVERSATION_KEYS);

  await storeConversation({ id: 'tom_1', deletedAt: 3, mergedIntoId: null });

  await waitForDownloadKeys([]);
});
