import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, serverTimestamp, setDoc, setLogLevel, type Firestore } from 'firebase/firestore';

import { ROOT_DIRECTORY } from '@/dev/backend/addresses';
import { buildAgent, buildWorkspace } from '@/dev/seed/builders';
import type { Agent } from '@/domain/models/agent';
import type { Workspace } from '@/domain/models/workspace';
import { getAgentPath, getWorkspacePath } from '@/domain/paths';

/** The documents that a request addresses lie in `workspaceId` and belong to `ownerId`. */
interface Target {
  workspaceId: string;
  ownerId: string;
  /** Unique for each request. */
  id: string;
}

type Request = (firestore: Firestore, target: Target) => Promise<unknown>;

/** The documents, by path, that the server stores before a request. */
type Arrangement = (target: Target) => Record<string, object>;

export const MEMBERS = ['agent', 'admin', 'owner'];
export const ALL_OWNERS = ['removed owner', 'owner', 'owner behind a closed gate'];

export function getConversationPath({ workspaceId, id }: Target) {
  return getWorkspacePath(workspaceId, 'conversations', id);
}

export function addUpdatedAt(data: object) {
  return { updatedAt: serverTimestamp(), ...data };
}

export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code !== 'permission-denied') {
      throw error;
    }
    return false;
  }
}

/**
 * One caller of each kind, in an emulator project of its own. The removed agent and the one behind
 * the closed gate are admins and own the target, so only their removal or the gate can refuse them.
 */
async function createRulesFixture() {
  setLogLevel('silent');
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${randomUUID()}`,
    firestore: { rules: readFileSync(path.join(ROOT_DIRECTORY, 'firestore.rules'), 'utf8') },
  });

  function storeDocuments(documents: Record<string, object>) {
    return environment.withSecurityRulesDisabled(async (context) => {
      const firestore = context.firestore();
      for (const [documentPath, data] of Object.entries(documents)) {
        await setDoc(doc(firestore, documentPath), addUpdatedAt(data));
      }
    });
  }

  function connectUser(uid: string) {
    return environment.authenticatedContext(uid).firestore();
  }

  async function createWorkspace(fields: Partial<Workspace> = {}) {
    const workspace = buildWorkspace({ id: randomUUID(), ...fields });
    await storeDocuments({ [getWorkspacePath(workspace.id)]: workspace });
    return workspace.id;
  }

  async function createCaller(workspaceId: string, fields: Partial<Agent> = {}) {
    const agent = buildAgent({ id: randomUUID(), workspaceId, ...fields });
    await storeDocuments({ [getAgentPath(agent.id)]: agent });
    return { firestore: connectUser(agent.id), workspaceId, ownerId: agent.id };
  }

  const workspaceId = await createWorkspace();
  const canceledWorkspaceId = await createWorkspace({ subscriptionStatus: 'canceled' });
  const owner = await createCaller(workspaceId);
  const targetOwner = ({ firestore }) => ({ ...owner, firestore });
  const callers = {
    'signed out': targetOwner({ firestore: environment.unauthenticatedContext().firestore() }),
    'no agent record': targetOwner({ firestore: connectUser(randomUUID()) }),
    'other workspace': targetOwner(await createCaller(await createWorkspace(), { role: 'admin' })),
    'removed owner': await createCaller(workspaceId, { role: 'admin', active: false }),
    agent: targetOwner(await createCaller(workspaceId)),
    admin: targetOwner(await createCaller(workspaceId, { role: 'admin' })),
    owner,
    'owner behind a closed gate': await createCaller(canceledWorkspaceId, { role: 'admin' }),
  };

  async function listAllowed(callerNames: string[], request: Request, arrange?: Arrangement) {
    const attempts = callerNames.map((name) => ({ ...callers[name], name, id: randomUUID() }));
    if (arrange !== undefined) {
      await storeDocuments(Object.assign({}, ...attempts.map(arrange)));
    }
    const results = await Promise.all(
      attempts.map((attempt) => isAllowed(request(attempt.firestore, attempt))),
    );
    return callerNames.filter((_name, index) => results[index]);
  }

  return {
    connectUser,
    createWorkspace,
    createCaller,
    listAllowedCallers: (request: Request, arrange?: Arrangement) =>
      listAllowed(Object.keys(callers), request, arrange),
    isAllowedForOwner: async (request: Request, arrange?: Arrangement) =>
      (await listAllowed(['owner'], request, arrange)).length > 0,
    cleanUp: () => environment.cleanup(),
  };
}

/** Registers the hooks of a test file. The returned fixture is usable inside its tests. */
export function setUpRulesFixture() {
  const fixture: Partial<Awaited<ReturnType<typeof createRulesFixture>>> = {};
  beforeAll(async () => {
    Object.assign(fixture, await createRulesFixture());
  });
  afterAll(() => fixture.cleanUp());
  return fixture;
}
