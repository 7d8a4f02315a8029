import { storeContacts } from '@/services/cache/contacts';
import { storeConversations } from '@/services/cache/conversations';
import { countUnreadConversations, readInboxCounts, readInboxPage } from '@/services/cache/inbox';
import { migrateDatabase } from '@/services/cache/migrations';
import { DEFAULT_INBOX_FILTER } from '@/stores/inboxStore';

import { openTestDatabase } from '../../support/fakes/testDatabase';
import { buildTestContact, buildTestConversation, toSyncedDocument } from '../../support/records';

const database = openTestDatabase();

async function storeRow(id: string, contactFields, conversationFields) {
  await storeContacts(database, [toSyncedDocument(buildTestContact({ id, ...contactFields }))]);
  await storeConversations(database, [
    toSyncedDocument(buildTestConversation({ id, contactId: id, ...conversationFields })),
  ]);
}

async function listIds(filter, rowLimit = 30) {
  const { rows } = await readInboxPage(
    database,
    { ...DEFAULT_INBOX_FILTER, ...filter },
    'jonas',
    rowLimit,
  );
  return rows.map((row) => row.conversation.id);
}

beforeAll(async () => {
  await migrateDatabase(database);
  await storeRow(
    'mine',
    {},
    {
      assigneeId: 'jonas',
      lastMessageAt: 40,
      firstUnansweredAt: 40,
      unreadCount: 2,
      channels: ['email', 'whatsapp'],
    },
  );
  await storeRow(
    'answered',
    { name: '100% Leather', identities: [] },
    { assigneeId: 'sofia', lastMessageAt: 30, unreadCount: 1, channels: ['email'] },
  );
  await storeRow(
    'unassigned',
    { name: "Sean O'Brien", identities: [] },
    { lastMessageAt: 20, firstUnansweredAt: 5, unreadCount: 1, channels: ['phone'] },
  );
  await storeRow(
    'closed',
    { name: 'Jürgen Müller', identities: [] },
    { status: 'closed', assigneeId: 'sofia' },
  );
  await storeRow('deleted', { deletedAt: 1 }, { deletedAt: 1, unreadCount: 1 });
});

it.each([
  [{}, ['mine', 'answered', 'unassigned']],
  [{ assignment: 'mine' }, ['mine']],
  [{ assignment: 'unassigned' }, ['unassigned']],
  [{ status: 'closed' }, ['closed']],
  [{ channel: 'email' }, ['mine', 'answered']],
  [{ order: 'longest_waiting' }, ['unassigned', 'mine', 'answered']],
])('lists the filter %j', async (filter, expectedIds) => {
  expect(await listIds(filter)).toEqual(expectedIds);
});

it.each([
  ['0151 0000', ['mine']],
  ['MARA@example', ['mine']],
  ['keller mara', ['mine']],
  ['muller', ['closed']],
  ['Mueller', ['closed']],
  ['%', ['answered']],
  ["'", ['unassigned']],
  ['_', []],
  ['*', []],
  ['?', []],
  ['[a-z]', []],
])('finds %j across all statuses and assignees', async (searchQuery, expectedIds) => {
  expect(await listIds({ assignment: 'mine', searchQuery })).toEqual(expectedIds);
});

it('reads no more rows than the limit', async () => {
  expect(await listIds({}, 2)).toEqual(['mine', 'answered']);
});

it('counts each assignment within the status and channel filter', async () => {
  const counts = await readInboxCounts(
    database,
    { ...DEFAULT_INBOX_FILTER, channel: 'email' },
    'jonas',
  );

  expect(counts).toEqual({ mine: 1, unassigned: 0, all: 2 });
});

it("leaves a colleague's conversations out of the unread badge", async () => {
  expect(await countUnreadConversations(database, 'jonas')).toBe(2);
});
