import {
  addPendingChange,
  readConversation,
  removePendingChange,
  storeConversations,
} from '@/services/cache/conversations';
import { migrateDatabase } from '@/services/cache/migrations';
import { addOutboxItem, readOutboxRows } from '@/services/cache/outbox';

import { createTestCache, openTestDatabase } from '../../support/fakes/testDatabase';
import { buildOutboxMessage, buildTestConversation, toSyncedDocument } from '../../support/records';

const CLOSING = {
  id: 'change',
  conversationId: 'mara_1',
  changes: { status: 'closed', lastUnreadEntryId: null },
} as const;

let database;

function storeConversation(fields, updatedAt: number) {
  return storeConversations(database, [toSyncedDocument(buildTestConversation(fields), updatedAt)]);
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

describe('a merged conversation', () => {
  const MERGED_FIELDS = { deletedAt: 11, mergedIntoId: 'other_1' };

  it('keeps its queued sends', async () => {
    await addOutboxItem(database, buildOutboxMessage());

    await storeConversation(MERGED_FIELDS, 11);

    expect(await readOutboxRows(database, ['mara_1'])).toHaveLength(1);
  });
});
