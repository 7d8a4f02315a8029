import { buildAgent, buildWorkspace } from '@/dev/seed/builders';
import { getAgentPath, getWorkspacePath } from '@/domain/paths';
import { TABLES } from '@/services/cache/cache';
import { CACHED_TEAM, writeCachedDocument } from '@/services/cache/documents';
import { signOut } from '@/services/session/signOut';
import { watchSession, type Session } from '@/services/session/watchSession';

import { createTestServices } from '../../support/fakes/testServices';
import { createTestShop, WORKSPACE_ID } from '../../support/fakes/testShop';
import { waitUntil } from '../../support/waitUntil';

const OTHER_USER = { uid: 'lena', email: 'lena@keramik.example' };
const OTHER_WORKSPACE = buildWorkspace({ id: 'keramik', name: 'Keramik Lena' });

const controllers: AbortController[] = [];

afterEach(() => controllers.splice(0).forEach((controller) => controller.abort()));

function startWatcher(services) {
  const controller = new AbortController();
  const sessions: Session[] = [];
  controllers.push(controller);
  void watchSession(services, controller.signal, (session) => sessions.push(session));
  return {
    sessions,
    stop: () => controller.abort(),
    waitForSession: (expected: object) =>
      waitUntil(() => expect(sessions.at(-1)).toMatchObject(expected)),
  };
}

/** A member whose device holds data of the workspace: the colleague Sofia Marino. */
async function startMemberSession() {
  const shop = createTestShop();
  const watcher = startWatcher(shop.services);
  await watcher.waitForSession({ status: 'member' });
  await writeCachedDocument(shop.services.cache, CACHED_TEAM, [shop.colleague]);
  shop.services.documents.put(getWorkspacePath(OTHER_WORKSPACE.id), OTHER_WORKSPACE);
  return { ...shop, watcher };
}

function listCachedRows({ cache }) {
  return cache.read(async (database) => {
    const tables = TABLES.map((table) => database.getAllAsync(`SELECT * FROM ${table}`, []));
    return (await Promise.all(tables)).flat();
  });
}

async function hasWorkspaceData(services) {
  return JSON.stringify(await listCachedRows(services)).includes('Sofia Marino');
}

it('reports the cached member on an offline cold start, before Auth answers', async () => {
  const { services, watcher, agent, workspace } = await startMemberSession();
  watcher.stop();
  const restartedServices = createTestServices(services.cache);
  restartedServices.connectivity.setOnline(false);
  restartedServices.auth.watchUser = () => () => undefined;

  const { sessions, waitForSession } = startWatcher(restartedServices);

  await waitForSession({ status: 'member' });
  expect(sessions).toMatchObject([{ agent, workspace }]);
});

it('stays loading offline with an empty cache, until the connection returns', async () => {
  const { services } = createTestShop();
  services.connectivity.setOnline(false);
  const { sessions, waitForSession } = startWatcher(services);
  await waitForSession({ status: 'loading' });

  services.connectivity.setOnline(true);

  await waitForSession({ status: 'member' });
  expect(sessions.map(({ status }) => status)).not.toContain('no_workspace');
});

it('reports an account without an agent record', async () => {
  const services = createTestServices();
  services.auth.setUser(OTHER_USER);

  await startWatcher(services).waitForSession({ status: 'no_workspace', wasRemoved: false });
});

it('follows changes of role and subscription, and keeps the cache', async () => {
  const { services, watcher, agent } = await startMemberSession();

  services.documents.patch(getAgentPath(agent.id), { role: 'admin' });
  services.documents.patch(getWorkspacePath(WORKSPACE_ID), { subscriptionStatus: 'canceled' });

  await watcher.waitForSession({
    agent: { role: 'admin' },
    workspace: { subscriptionStatus: 'canceled' },
  });
  expect(await hasWorkspaceData(services)).toBe(true);
});

it("clears a removed agent's cache", async () => {
  const { services, watcher, agent } = await startMemberSession();

  services.documents.patch(getAgentPath(agent.id), { active: false });

  await watcher.waitForSession({ status: 'no_workspace', wasRemoved: true });
  await waitUntil(async () => expect(await listCachedRows(services)).toEqual([]));
});

it('leaves the cache empty after a sign-out during an update of the agent record', async () => {
  const { services, watcher, agent } = await startMemberSession();

  services.documents.patch(getAgentPath(agent.id), { pushEnabled: false });
  await signOut(services);

  await watcher.waitForSession({ status: 'signed_out' });
  expect(JSON.stringify(await listCachedRows(services))).not.toContain(WORKSPACE_ID);
});

it.each([
  ['a sign-out', signOut],
  ['a session that Auth ended', async ({ auth }) => auth.setUser(null)],
])('shows another workspace nothing of the first after %s', async (_description, endSession) => {
  const { services, watcher } = await startMemberSession();
  const { uid: id, email } = OTHER_USER;
  services.documents.put(
    getAgentPath(id),
    buildAgent({ id, email, workspaceId: OTHER_WORKSPACE.id }),
  );
  await endSession(services);
  await watcher.waitForSession({ status: 'signed_out' });
  watcher.sessions.length = 0;

  services.auth.setUser(OTHER_USER);

  await watcher.waitForSession({ status: 'member', workspace: OTHER_WORKSPACE });
  expect(JSON.stringify([watcher.sessions, await listCachedRows(services)])).not.toContain(
    WORKSPACE_ID,
  );
});

it('clears the cache when the same account has joined another workspace', async () => {
  const { services, watcher, agent } = await startMemberSession();

  services.documents.patch(getAgentPath(agent.id), { workspaceId: OTHER_WORKSPACE.id });

  await watcher.waitForSession({ status: 'member', workspace: OTHER_WORKSPACE });
  expect(await hasWorkspaceData(services)).toBe(false);
});

it('keeps the cache for an agent who signs in again after Auth ended the session', async () => {
  const { services, watcher, agent } = await startMemberSession();
  services.auth.setUser(null);
  await watcher.waitForSession({ status: 'signed_out' });

  services.auth.setUser({ uid: agent.id, email: agent.email });

  await watcher.waitForSession({ status: 'member' });
  expect(await hasWorkspaceData(services)).toBe(true);
});
