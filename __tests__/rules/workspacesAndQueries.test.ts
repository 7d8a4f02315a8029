import { addHours } from 'date-fns/addHours';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { buildWorkspace } from '@/dev/seed/builders';
import { getWorkspacePath } from '@/domain/paths';
import { isSubscriptionGateOpen } from '@/domain/rules/subscriptionGate';

import {
  addUpdatedAt,
  createRulesFixture,
  isAllowed,
  MEMBERS,
  type RulesFixture,
} from '../support/rules/rulesFixture';

let rules: RulesFixture;

beforeAll(async () => {
  rules = await createRulesFixture();
});
afterAll(() => rules.cleanUp());

describe('the workspace document', () => {
  it('is read by its active agents, also behind a closed gate', async () => {
    const callers = await rules.listAllowedCallers((firestore, { workspaceId }) =>
      getDoc(doc(firestore, getWorkspacePath(workspaceId))),
    );

    expect(callers).toEqual([...MEMBERS, 'owner behind a closed gate']);
  });

  it.each([
    ['subscriptionStatus', 'active'],
    ['subscriptionEndsAt', Number.MAX_SAFE_INTEGER],
  ])('has its %s changed by no client', async (field, value) => {
    const callers = await rules.listAllowedCallers((firestore, { workspaceId }) =>
      updateDoc(doc(firestore, getWorkspacePath(workspaceId)), addUpdatedAt({ [field]: value })),
    );

    expect(callers).toEqual([]);
  });

  it('is created by no client', async () => {
    const callers = await rules.listAllowedCallers((firestore, { id }) =>
      setDoc(doc(firestore, getWorkspacePath(id)), addUpdatedAt(buildWorkspace({ id }))),
    );

    expect(callers).toEqual([]);
  });

  it('is deleted by no client', async () => {
    const callers = await rules.listAllowedCallers((firestore, { workspaceId }) =>
      deleteDoc(doc(firestore, getWorkspacePath(workspaceId))),
    );

    expect(callers).toEqual([]);
  });
});

describe('the subscription gate', () => {
  it.each([
    ['active', -1, true],
    ['active', 1, true],
    ['trial', -1, false],
    ['trial', 1, true],
    ['past_due', -1, false],
    ['past_due', 1, true],
    ['canceled', -1, false],
    ['canceled', 1, false],
  ] as const)('for %s, ending in %d h, is open: %s', async (status, hourCount, isOpen) => {
    const subscriptionEndsAt = addHours(Date.now(), hourCount).getTime();
    const subscription = { subscriptionStatus: status, subscriptionEndsAt };
    const workspaceId = await rules.createWorkspace(subscription);
    const { firestore } = await rules.createCaller(workspaceId);

    const request = getDocs(collection(firestore, getWorkspacePath(workspaceId, 'conversations')));

    expect(await isAllowed(request)).toBe(isOpen);
    expect(isSubscriptionGateOpen(subscription, Date.now())).toBe(isOpen);
  });
});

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
