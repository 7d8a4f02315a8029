import { z } from 'zod';

import { FIRESTORE_EMULATOR_URL } from '@/dev/backend/addresses';
import { PROJECT_ID } from '@/dev/settings';
import indexFile from '@/firestore.indexes.json';
import { getConversations } from '@/functions/src/core/collections';

// Production refuses a query that lacks its index. The emulator runs it, and reports the index.
// This file runs after the other test layers, so that the report holds their queries.

/** Needed only by a query that a test makes itself. */
const TEST_ONLY_INDEXES = ['mailboxes COLLECTION_GROUP: workspaceId ASCENDING'];

const fieldSchema = z.object({
  fieldPath: z.string(),
  order: z.string().optional(),
  arrayConfig: z.string().optional(),
});

const indexSchema = z.object({
  name: z.string(),
  queryScope: z.string(),
  fields: z.array(fieldSchema),
});

const reportSchema = z.object({ reports: z.array(z.object({ index: indexSchema })).default([]) });

function formatIndex(
  collectionId: string,
  queryScope: string,
  fields: z.infer<typeof fieldSchema>[],
) {
  const fieldList = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`);
  return `${collectionId} ${queryScope}: ${fieldList.join(', ')}`;
}

async function fetchRequiredIndexes() {
  const response = await fetch(
    `${FIRESTORE_EMULATOR_URL}:indexUsage?database=projects/${PROJECT_ID}/databases/(default)`,
  );
  return reportSchema
    .parse(await response.json())
    .reports.map(({ index: { name, queryScope, fields } }) =>
      formatIndex(name.replace(/^.*\/collectionGroups\/(\w+)\/.*$/, '$1'), queryScope, fields),
    );
}

function listDeclaredIndexes() {
  const compositeIndexes = indexFile.indexes.map(({ collectionGroup, queryScope, fields }) =>
    formatIndex(collectionGroup, queryScope, fields),
  );
  const singleFieldIndexes = indexFile.fieldOverrides.flatMap(
    ({ collectionGroup, fieldPath, indexes }) =>
      indexes.map(({ queryScope, order }) =>
        formatIndex(collectionGroup, queryScope, [{ fieldPath, order }]),
      ),
  );
  return [...compositeIndexes, ...singleFieldIndexes];
}

it('finds the index of a query in the report', async () => {
  await getConversations('unused').orderBy('lastMessageAt', 'desc').orderBy('id', 'desc').get();

  expect(await fetchRequiredIndexes()).toContain(
    'conversations COLLECTION: lastMessageAt DESCENDING, id DESCENDING',
  );
});

it('declares every index that a query needed', async () => {
  const declaredIndexes = [...listDeclaredIndexes(), ...TEST_ONLY_INDEXES];
  const requiredIndexes = await fetchRequiredIndexes();

  expect(requiredIndexes.filter((index) => !declaredIndexes.includes(index))).toEqual([]);
});
