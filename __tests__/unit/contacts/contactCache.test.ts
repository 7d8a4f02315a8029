import { getContactSection } from '@/domain/rules/contactOrder';
import { getNextConversationId } from '@/domain/rules/routing';
import { readContact, readContactPage, storeContacts } from '@/services/cache/contacts';
import { createEmptyDraft, readDrafts, writeDraft } from '@/services/cache/drafts';
import { migrateDatabase } from '@/services/cache/migrations';

import {
  buildMinimalContact,
  EMAIL_IDENTITY,
  USER_ID,
  USER_ID_IDENTITY,
  WHATSAPP_IDENTITY,
} from '../../support/contacts';
import { openTestDatabase } from '../../support/fakes/testDatabase';

const MARA = buildMinimalContact({
  profileName: 'Sunflower',
  company: 'Studio Keller',
  tags: ['VIP', 'Order 20-517'],
  identities: [WHATSAPP_IDENTITY, EMAIL_IDENTITY],
});

function cacheContacts(database, contacts, updatedAt = 1) {
  return storeContacts(
    database,
    contacts.map((data) => ({ id: data.id, data, updatedAt })),
  );
}

async function createDatabase(contacts) {
  const database = openTestDatabase();
  await migrateDatabase(database);
  await cacheContacts(database, contacts);
  return database;
}

async function listContacts(database, request = {}) {
  return (await readContactPage(database, { searchQuery: '', rowLimit: 50, ...request })).contacts;
}

it.each([
  ['0151 0000', ['mara']],
  ['0049 151 00000001', ['mara']],
  ['+49 (0)151/000 000-01', ['mara']],
  ['\u202a+49\u00a0151\u201100000001\u202c', ['mara']],
  ['mara 0151', ['mara']],
  ['Test, Mara', ['mara']],
  ['M. Test <Mara@Example.TEST>', ['mara']],
  ['keller vip sunflower', ['mara']],
  ['20-517', ['mara']],
  ['muller', ['mueller']],
  ['Mueller', ['mueller']],
  ['MÜLLER jorg', ['mueller']],
  ['weiss', ['mueller']],
  ['%', ['percent']],
  ['_', ['underscore']],
  ["'", ['apostrophe']],
  ['o’neil', ['apostrophe']],
  ['mara müller', []],
  ['1349120', []],
])('finds for the query %j the contacts %j', async (searchQuery, expectedIds) => {
  const database = await createDatabase([
    MARA,
    buildMinimalContact({ id: 'mueller', name: 'Jörg Müller-Weiß' }),
    buildMinimalContact({ id: 'percent', name: '100% Wool' }),
    buildMinimalContact({ id: 'underscore', name: 'shoe_fan' }),
    buildMinimalContact({ id: 'apostrophe', name: "Sam O'Neil" }),
    buildMinimalContact({ id: 'userId', name: USER_ID, identities: [USER_ID_IDENTITY] }),
  ]);

  const contacts = await listContacts(database, { searchQuery });

  expect(contacts.map(({ id }) => id)).toEqual(expectedIds);
});

it.each(['Muller', 'Mueller'])('finds the name %s by the query "Müller"', async (name) => {
  const database = await createDatabase([buildMinimalContact({ name })]);

  expect(await listContacts(database, { searchQuery: 'Müller' })).toMatchObject([{ name }]);
});

it('sorts by name or profile name, with numbers and other scripts last', async () => {
  const expectedRows = [
    ['A', 'anna'],
    ['A', 'Ärne'],
    ['B', '+4915100000002', '🌻 Ben'],
    ['Z', 'Zoe'],
    ['И', 'Иван'],
    ['#', '+4915100000003'],
    ['#', '王芳'],
  ];
  const database = await createDatabase(
    expectedRows.map(([, name, profileName = null], index) =>
      buildMinimalContact({ id: `contact-${9 - index}`, name, profileName }),
    ),
  );

  const contacts = await listContacts(database);

  expect(contacts.map((contact) => [getContactSection(contact), contact.name])).toEqual(
    expectedRows.map((row) => row.slice(0, 2)),
  );
});

it('fills a page without the excluded contact', async () => {
  const database = await createDatabase([...'abcd'].map((id) => buildMinimalContact({ id })));

  const contacts = await listContacts(database, { excludedContactId: 'a', rowLimit: 2 });

  expect(contacts.map(({ id }) => id)).toEqual(['b', 'c']);
});

it('keeps no personal data of a deleted contact, also after a stale page', async () => {
  const database = await createDatabase([MARA]);

  await cacheContacts(database, [{ ...MARA, deletedAt: 2 }], 2);
  await cacheContacts(database, [MARA], 1);

  const rows = await database.getAllAsync('SELECT * FROM contacts', []);
  expect(JSON.stringify(rows)).not.toMatch(/test|sunflower|keller|vip|151/i);
  expect(await listContacts(database)).toEqual([]);
});

it("removes the draft of a deleted contact's first message", async () => {
  const database = await createDatabase([MARA]);
  const conversationId = getNextConversationId(MARA);
  await writeDraft(database, conversationId, { ...createEmptyDraft('reply'), body: 'Hi Mara' });

  await cacheContacts(database, [{ ...MARA, deletedAt: 2 }], 2);

  expect((await readDrafts(database, conversationId)).reply.body).toBe('');
});

it('follows a chain of merges to the surviving contact', async () => {
  const database = await createDatabase([
    MARA,
    buildMinimalContact({ id: 'first', mergedIntoId: 'second', deletedAt: 1 }),
    buildMinimalContact({ id: 'second', mergedIntoId: MARA.id, deletedAt: 2 }),
  ]);

  expect(await readContact(database, 'first')).toEqual(MARA);
});
