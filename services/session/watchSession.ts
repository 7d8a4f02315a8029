import { agentSchema, type Agent } from '@/domain/models/agent';
import { workspaceSchema, type Workspace } from '@/domain/models/workspace';
import { getAgentPath, getWorkspacePath } from '@/domain/paths';

import { clearDeviceData, unregisterPush } from './clearDeviceData';
import type { AuthUser } from '../api/authApi';
import type { SyncedDocument } from '../api/documentApi';
import type { Database } from '../cache/database';
import {
  CACHED_AGENT,
  CACHED_USER,
  CACHED_WORKSPACE,
  readCachedDocument,
  writeCachedDocument,
} from '../cache/documents';
import type { Services } from '../Services';
import { consumeListener, runWithRetry, type SyncContext } from '../sync/syncContext';

export interface Member {
  agent: Agent;
  workspace: Workspace;
}

export type Session =
  | { status: 'restoring' }
  | { status: 'signed_out' }
  /** Signed in, and waiting for the first answer about the agent record. */
  | { status: 'loading'; user: AuthUser; error: unknown }
  | { status: 'no_workspace'; user: AuthUser; wasRemoved: boolean }
  | ({ status: 'member'; user: AuthUser } & Member);

async function readCachedMember(database: Database, user: AuthUser): Promise<Member | null> {
  const agent = await readCachedDocument(database, CACHED_AGENT);
  const workspace = await readCachedDocument(database, CACHED_WORKSPACE);
  return agent?.id === user.uid && workspace?.id === agent.workspaceId
    ? { agent, workspace }
    : null;
}

/** An abort controller that also aborts with `parentSignal`. */
function createChildController(parentSignal: AbortSignal): AbortController {
  const controller = new AbortController();
  parentSignal.addEventListener('abort', () => controller.abort());
  if (parentSignal.aborted) {
    controller.abort();
  }
  return controller;
}

function watchDocument(
  context: SyncContext,
  path: string,
  handleDocument: (document: SyncedDocument | null) => Promise<void>,
): Promise<void> {
  return runWithRetry(context, `watch ${path}`, () =>
    consumeListener(
      context.signal,
      (observer) => context.documents.watchDocument(path, observer),
      handleDocument,
    ),
  );
}

/** Follows the user's agent record to its workspace, and caches both. */
async function watchMembership(
  services: Services,
  user: AuthUser,
  signal: AbortSignal,
  onSession: (session: Session) => void,
): Promise<void> {
  const { cache, documents } = services;
  const context = {
    cache,
    documents,
    signal,
    onError: (error: unknown) => void reportCachedMember(error),
  };
  let workspaceWatcher: AbortController | undefined;

  function reportSession(session: Session): void {
    if (!signal.aborted) {
      onSession(session);
    }
  }

  async function reportCachedMember(error: unknown = null): Promise<void> {
    const member = await cache.read((database) => readCachedMember(database, user));
    reportSession(
      member ? { status: 'member', user, ...member } : { status: 'loading', user, error },
    );
  }

  async function handleWorkspace(document: SyncedDocument | null): Promise<void> {
    await writeCachedDocument(cache, CACHED_WORKSPACE, workspaceSchema.parse(document?.data));
    await reportCachedMember();
  }

  async function handleAgent(document: SyncedDocument | null): Promise<void> {
    workspaceWatcher?.abort();
    const agent = document && agentSchema.parse(document.data);
    if (!agent?.active) {
      reportSession({ status: 'no_workspace', user, wasRemoved: agent !== null });
      await clearDeviceData(services);
      return;
    }
    const cachedAgent = await cache.read((database) => readCachedDocument(database, CACHED_AGENT));
    if (cachedAgent?.id !== agent.id || cachedAgent.workspaceId !== agent.workspaceId) {
      reportSession({ status: 'loading', user, error: null });
      await clearDeviceData(services);
    }
    // A sign-out during the steps above has cleared the cache, which must then stay empty.
    if (signal.aborted) {
      return;
    }
    await Promise.all([
      writeCachedDocument(cache, CACHED_AGENT, agent),
      writeCachedDocument(cache, CACHED_USER, user),
    ]);
    await reportCachedMember();
    workspaceWatcher = createChildController(signal);
    const workspacePath = getWorkspacePath(agent.workspaceId);
    void watchDocument(
      { ...context, signal: workspaceWatcher.signal },
      workspacePath,
      handleWorkspace,
    );
  }

  await reportCachedMember();
  await watchDocument(context, getAgentPath(user.uid), handleAgent);
}

/**
 * Reports the session until `signal` aborts: first from the cache, then as the server confirms it.
 * When Auth ends a session by itself, the cache stays, so the same agent keeps unsent messages.
 */
export async function watchSession(
  services: Services,
  signal: AbortSignal,
  onSession: (session: Session) => void,
): Promise<void> {
  const { auth, cache } = services;
  const cachedUser = await cache.read((database) => readCachedDocument(database, CACHED_USER));
  const cachedMember =
    cachedUser && (await cache.read((database) => readCachedMember(database, cachedUser)));
  if (cachedUser && cachedMember && !signal.aborted) {
    onSession({ status: 'member', user: cachedUser, ...cachedMember });
  }

  let membershipWatcher: AbortController | undefined;
  await consumeListener<AuthUser | null>(
    signal,
    ({ onData }) => auth.watchUser(onData),
    async (user) => {
      membershipWatcher?.abort();
      if (user === null) {
        onSession({ status: 'signed_out' });
        // Also when Auth ends the session, as after a password reset for a lost phone.
        unregisterPush(services);
        await writeCachedDocument(cache, CACHED_USER, null);
      } else {
        membershipWatcher = createChildController(signal);
        void watchMembership(services, user, membershipWatcher.signal, onSession);
      }
    },
  );
}
