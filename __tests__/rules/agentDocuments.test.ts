import { deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { buildAgent } from '@/dev/seed/builders';
import { MAX_DISPLAY_NAME_LENGTH } from '@/domain/models/agent';
import { getAgentPath, getWorkspacePath } from '@/domain/paths';

import {
  addUpdatedAt,
  ALL_OWNERS,
  isAllowed,
  MEMBERS,
  setUpRulesFixture,
} from '../support/rules/rulesFixture';

const rules = setUpRulesFixture();

describe('an agent record', () => {
  const createUpdate =
    (changes) =>
    (firestore, { ownerId }) =>
      updateDoc(doc(firestore, getAgentPath(ownerId)), addUpdatedAt(changes));

  it('is read by members, and by its owner in any state', async () => {
    const callers = await rules.listAllowedCallers((firestore, { ownerId }) =>
      getDoc(doc(firestore, getAgentPath(ownerId))),
    );

    expect(new Set(callers)).toEqual(new Set([...MEMBERS, ...ALL_OWNERS]));
  });

  it('has its profile changed only by its owner', async () => {
    const displayName = 'Ü'.repeat(MAX_DISPLAY_NAME_LENGTH);
    const request = createUpdate({ displayName, pushEnabled: false, locale: 'de' });

    expect(await rules.listAllowedCallers(request)).toEqual(['owner']);
  });

  it.each([
    ['role', 'admin'],
    ['active', false],
    ['workspaceId', 'other-workspace'],
    ['authUid', 'other-user'],
    ['email', 'other@example.test'],
    ['displayName', '  '],
    ['displayName', 'x'.repeat(MAX_DISPLAY_NAME_LENGTH + 1)],
    ['pushEnabled', 'yes'],
    ['locale', 'fr'],
    ['updatedAt', new Date(0)],
  ])('refuses its owner a change of %s (case %#)', async (field, value) => {
    expect(await rules.isAllowedForOwner(createUpdate({ [field]: value }))).toBe(false);
  });

  it('is not reactivated by a removed agent', async () => {
    const callers = await rules.listAllowedCallers(createUpdate({ active: true }));

    expect(callers).not.toContain('removed owner');
  });

  it('is deleted by no client', async () => {
    const callers = await rules.listAllowedCallers((firestore, { ownerId }) =>
      deleteDoc(doc(firestore, getAgentPath(ownerId))),
    );

    expect(callers).toEqual([]);
  });

  it('is looked up, but not created, by a new account', async () => {
    const agent = buildAgent({ id: 'new-user', workspaceId: await rules.createWorkspace() });
    const reference = doc(rules.connectUser(agent.id), getAgentPath(agent.id));

    expect(await isAllowed(getDoc(reference))).toBe(true);
    expect(await isAllowed(setDoc(reference, addUpdatedAt(agent)))).toBe(false);
  });
});

describe.each([
  {
    name: 'a device token',
    getPath: ({ ownerId, id }) => `${getAgentPath(ownerId)}/deviceTokens/${id}`,
    data: { token: 'device-token', platform: 'ios' },
    invalidChanges: [{ token: '' }, { platform: 'web' }, { role: 'admin' }],
    expectedReaders: ALL_OWNERS,
    expectedDeleters: ALL_OWNERS,
  },
  {
    name: 'a presence document',
    getPath: ({ workspaceId, ownerId }) => getWorkspacePath(workspaceId, 'presence', ownerId),
    data: { conversationId: 'order' },
    invalidChanges: [{ conversationId: 7 }, { updatedAt: new Date(0) }, { name: 'Sofia' }],
    expectedReaders: MEMBERS,
    expectedDeleters: ['owner'],
  },
])('$name', ({ getPath, data, invalidChanges, expectedReaders, expectedDeleters }) => {
  const arrangeDocument = (target) => ({ [getPath(target)]: data });
  const createWrite =
    (changes = {}) =>
    (firestore, target) =>
      setDoc(doc(firestore, getPath(target)), addUpdatedAt({ ...data, ...changes }));

  it('is created and replaced only by its owner', async () => {
    expect(await rules.listAllowedCallers(createWrite())).toEqual(['owner']);
    expect(await rules.listAllowedCallers(createWrite(), arrangeDocument)).toEqual(['owner']);
  });

  it.each(invalidChanges)('is refused with %j', async (changes) => {
    expect(await rules.isAllowedForOwner(createWrite(changes))).toBe(false);
  });

  it(`is read by: ${expectedReaders.join(', ')}`, async () => {
    const callers = await rules.listAllowedCallers(
      (firestore, target) => getDocs(doc(firestore, getPath(target)).parent),
      arrangeDocument,
    );

    expect(callers).toEqual(expectedReaders);
  });

  it(`is deleted by: ${expectedDeleters.join(', ')}`, async () => {
    const callers = await rules.listAllowedCallers(
      (firestore, target) => deleteDoc(doc(firestore, getPath(target))),
      arrangeDocument,
    );

    expect(callers).toEqual(expectedDeleters);
  });
});
