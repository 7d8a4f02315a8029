import { createEmptyDraft, readDrafts, writeDraft } from '@/services/cache/drafts';
import { migrateDatabase } from '@/services/cache/migrations';
import { addOutboxItem, readOutboxRows } from '@/services/cache/outbox';
import { hasUnsentContent, moveUnsentContent } from '@/services/cache/unsentContent';

import { openTestDatabase } from '../../support/fakes/testDatabase';
import { buildOutboxMessage } from '../../support/records';

let database;

beforeEach(async () => {
  database = openTestDatabase();
  await migrateDatabase(database);
});

it('keeps a draft that has only a subject', async () => {
  await writeDraft(database, 'mara_1', { ...createEmptyDraft('reply'), subject: 'Your voucher' });

  expect(await hasUnsentContent(database, ['mara_1'])).toBe(true);
});

it('keeps both texts when it moves a draft onto another', async () => {
  await writeDraft(database, 'mara_1', { ...createEmptyDraft('reply'), body: 'Second' });
  await writeDraft(database, 'other_1', { ...createEmptyDraft('reply'), body: 'First' });

  await moveUnsentContent(database, ['mara_1'], 'other_1');

  expect(await readDrafts(database, 'other_1')).toMatchObject({
    reply: { body: 'First\n\nSecond' },
  });
});

it('moves queued replies', async () => {
  await addOutboxItem(database, buildOutboxMessage());

  await moveUnsentContent(database, ['mara_1'], 'other_1');

  expect(await readOutboxRows(database, ['other_1'])).toHaveLength(1);
});
