import {
  addPendingChange,
  readConversation,
  removePendingChange,
  storeConversations,
} from '@/services/cache/conversations';
import { storeMessages } from '@/services/cache/entries';
import { migrateDatabase } from '@/services/cache/migrations';
import { addOutboxItem, readOutboxRows } from '@/services/cache/outbox';
import { readTimeline } from '@/services/cache/timeline';

import { createTestCache, openTestDatabase } from '../../support/fakes/testDatabase';
import {
  buildOutboxMessage,
  buildTestConversation,
  buildTestMessage,
  toSyncedDocument,
} from '../../support/records';

const CLOSING = {
  id: 'change',
  conversationId: 'mara_1',
  changes: { status: 'closed', lastUnreadEntryId: null },
} as const;

let database;

function storeConversation(fields, updatedAt: number) {
  return storeConversations(database, [toSyncedDocument(buildTestConversation(fields), updatedAt)]);
}

function storeMessage() {
  return storeMessages(database, [toSyncedDocument(buildTestMessage(), 12)]);
}

async function readEntries() {
  return (await readTimeline(database, ['mara_1'], 10)).entries;
}

beforeEach(async () => {
  database = openTestDatabase();
  await migrateDatabase(database);
  await storeConversation({}, 10);
});

it('ignores a version that is older than the stored one', async () => {
  await storeConversation({ status: 'closed' }, 9);

  expect(await readConversation(database, 'mara_1')).toMatchObject({ status: 'open' });
});

describe('a pending change', () => {
  beforeEach(() => addPendingChange(database, CLOSING));

  it('stays on top of an unrelated update from the server', async () => {
    await storeConversation({ assigneeId: 'sofia' }, 11);

    expect(await readConversation(database, 'mara_1')).toMatchObject({
      status: 'closed',
      assigneeId: 'sofia',
    });
  });

  it('does not hide an entry that arrived after it', async () => {
    await storeConversation({ lastUnreadEntryId: 'newer' }, 11);

    expect(await readConversation(database, 'mara_1')).toMatchObject({ status: 'open' });
  });

  it('rolls back when it is removed', async () => {
    await removePendingChange(database, CLOSING);

    expect(await readConversation(database, 'mara_1')).toMatchObject({ status: 'open' });
  });

  it('rolls back on a restart', async () => {
    const conversation = await createTestCache(database).read(() =>
      readConversation(database, 'mara_1'),
    );

    expect(conversation).toMatchObject({ status: 'open' });
  });
});

it('cancels the queued sends of a deleted conversation', async () => {
  await addOutboxItem(database, buildOutboxMessage());

  await storeConversation({ deletedAt: 11 }, 11);

  expect(await readOutboxRows(database, ['mara_1'])).toEqual([]);
});

it('does not store an entry that arrives after its conversation was deleted', async () => {
  await storeConversation({ deletedAt: 11 }, 11);

  await storeMessage();

  expect(await readEntries()).toEqual([]);
});

describe('a merged conversation', () => {
  const MERGED_FIELDS = { deletedAt: 11, mergedIntoId: 'other_1' };

  it('still stores its entries', async () => {
    await storeConversation(MERGED_FIELDS, 11);

    await storeMessage();

    expect(await readEntries()).toHaveLength(1);
  });

  it('keeps its queued sends', async () => {
    await addOutboxItem(database, buildOutboxMessage());

    await storeConversation(MERGED_FIELDS, 11);

    expect(await readOutboxRows(database, ['mara_1'])).toHaveLength(1);
  });
});
