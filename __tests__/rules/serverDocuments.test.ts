import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { addUpdatedAt, MEMBERS, setUpRulesFixture } from '../support/rules/rulesFixture';

const rules = setUpRulesFixture();

describe.each([
  ['workspaces/{id}/channels', MEMBERS, MEMBERS],
  ['workspaces/{id}/templates', MEMBERS, MEMBERS],
  ['workspaces/{id}/contacts', MEMBERS, MEMBERS],
  ['workspaces/{id}/identities', MEMBERS, MEMBERS],
  ['workspaces/{id}/conversations', MEMBERS, MEMBERS],
  ['workspaces/{id}/conversations/order/messages', MEMBERS, MEMBERS],
  ['workspaces/{id}/conversations/order/calls', MEMBERS, MEMBERS],
  ['invites', ['admin'], []],
  ['workspaces/{id}/channelSecrets', [], []],
  ['workspaces/{id}/receipts', [], []],
  ['workspaces/{id}/sendRates', [], []],
  ['workspaces/{id}/attachments', [], []],
  ['workspaces/{id}/attachments/photo/originalChunks', [], []],
  ['workspaces/{id}/attachments/photo/thumbnailChunks', [], []],
  ['workspaces/{id}/unlistedCollection', [], []],
  ['phoneNumbers', [], []],
])('%s', (pathPattern, expectedGetters, expectedListers) => {
  const getCollectionPath = ({ workspaceId }) => pathPattern.replace('{id}', workspaceId);
  const getPath = (target) => `${getCollectionPath(target)}/${target.id}`;
  const buildData = ({ workspaceId, ownerId }) => addUpdatedAt({ workspaceId, agentId: ownerId });
  const arrangeDocument = (target) => ({ [getPath(target)]: buildData(target) });

  it(`is read by: ${expectedGetters.join(', ') || 'nobody'}`, async () => {
    const getters = await rules.listAllowedCallers(
      (firestore, target) => getDoc(doc(firestore, getPath(target))),
      arrangeDocument,
    );
    const listers = await rules.listAllowedCallers((firestore, target) =>
      getDocs(collection(firestore, getCollectionPath(target))),
    );

    expect({ getters, listers }).toEqual({ getters: expectedGetters, listers: expectedListers });
  });

  it('is created, changed and deleted by no client', async () => {
    const creators = await rules.listAllowedCallers((firestore, target) =>
      setDoc(doc(firestore, getPath(target)), buildData(target)),
    );
    const updaters = await rules.listAllowedCallers(
      (firestore, target) =>
        updateDoc(doc(firestore, getPath(target)), addUpdatedAt({ state: 'connected' })),
      arrangeDocument,
    );
    const deleters = await rules.listAllowedCallers(
      (firestore, target) => deleteDoc(doc(firestore, getPath(target))),
      arrangeDocument,
    );

    expect({ creators, updaters, deleters }).toEqual({ creators: [], updaters: [], deleters: [] });
  });
});
