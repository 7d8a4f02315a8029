import { createEmptyDraft, readDrafts, writeDraft } from '@/services/cache/drafts';
import { migrateDatabase, MIGRATIONS } from '@/services/cache/migrations';
import { addOutboxItem, readOutboxRows } from '@/services/cache/outbox';

import { openTestDatabase } from '../../support/fakes/testDatabase';
import { buildOutboxMessage } from '../../support/records';

const NEXT_MIGRATION = 'ALTER TABLE outbox ADD COLUMN priority INTEGER;';

it.each(MIGRATIONS.map((_, index) => index + 1))(
  'keeps the outbox and drafts of schema version %d',
  async (version) => {
    const database = openTestDatabase();
    await migrateDatabase(database, MIGRATIONS.slice(0, version));
    await addOutboxItem(database, buildOutboxMessage({ body: 'Unsent' }));
    await writeDraft(database, 'mara_1', { ...createEmptyDraft('reply'), body: 'Unfinished' });

    await migrateDatabase(database, [...MIGRATIONS, NEXT_MIGRATION]);

    expect(await readOutboxRows(database, ['mara_1'])).toMatchObject([
      { item: { body: 'Unsent' } },
    ]);
    expect(await readDrafts(database, 'mara_1')).toMatchObject({ reply: { body: 'Unfinished' } });
  },
);

it('rolls back a migration that fails, so that it can run again', async () => {
  const database = openTestDatabase();
  await expect(
    migrateDatabase(database, [...MIGRATIONS, `${NEXT_MIGRATION} INVALID;`]),
  ).rejects.toThrow('syntax error');

  await migrateDatabase(database, [...MIGRATIONS, NEXT_MIGRATION]);

  expect(await database.getAllAsync('PRAGMA user_version', [])).toEqual([
    { user_version: MIGRATIONS.length + 1 },
  ]);
});

it('refuses a database of a newer app', async () => {
  const database = openTestDatabase();
  await migrateDatabase(database, [...MIGRATIONS, NEXT_MIGRATION]);

  await expect(migrateDatabase(database)).rejects.toThrow('is newer than');
});
