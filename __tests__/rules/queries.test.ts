import { collection, collectionGroup, getDocs, orderBy, query, where } from 'firebase/firestore';

import { MEMBERS, setUpRulesFixture } from '../support/rules/rulesFixture';

const rules = setUpRulesFixture();

describe('queries', () => {
  it.each([
    ['agents', collection, MEMBERS],
    ['invites', collection, ['admin']],
    ['calls', collectionGroup, MEMBERS],
    ['messages', collectionGroup, []],
  ])('list %s by workspaceId', async (name, createSource, expectedCallers) => {
    const callers = await rules.listAllowedCallers((firestore, { workspaceId }) => {
      const filter = where('workspaceId', '==', workspaceId);
      return getDocs(query(createSource(firestore, name), filter, orderBy('updatedAt')));
    });

    expect(callers).toEqual(expectedCallers);
  });

  it.each([
    ['workspaces', collection],
    ['agents', collection],
    ['calls', collectionGroup],
    ['notes', collectionGroup],
    ['deviceTokens', collectionGroup],
  ])('never list the %s of all workspaces', async (name, createSource) => {
    const callers = await rules.listAllowedCallers((firestore) =>
      getDocs(createSource(firestore, name)),
    );

    expect(callers).toEqual([]);
  });
});
