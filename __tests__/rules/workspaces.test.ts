import { addHours } from 'date-fns/addHours';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { buildWorkspace } from '@/dev/seed/builders';
import { getWorkspacePath } from '@/domain/paths';
import { isSubscriptionGateOpen } from '@/domain/rules/subscriptionGate';

import { addUpdatedAt, isAllowed, MEMBERS, setUpRulesFixture } from '../support/rules/rulesFixture';

const rules = setUpRulesFixture();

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
