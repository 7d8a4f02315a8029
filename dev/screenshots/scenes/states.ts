import { channelTypeSchema } from '@/domain/models/common';
import { getChannels } from '@/functions/src/core/collections';
import type { Route } from '@playwright/test';

import { buildChannel } from '../../seed/builders';
import { DENY_PERMISSIONS_PARAMETER } from '../../settings';
import type { AppDriver } from '../AppDriver';
import {
  defineLoadingScene,
  defineScene,
  OFFLINE_WARNING,
  type Scene,
  type SceneSequence,
} from '../scene';
import { createEmptyShop, openDemoShop, openEmptyShop } from '../workspaces';

const LISTEN_URL = /Firestore\/Listen\/channel/;

function getRequestBody(route: Route): string {
  return route.request().postData() ?? '';
}

/** Leaves every Firestore request whose body matches `bodyPattern` unanswered. */
async function stallRequests(app: AppDriver, bodyPattern: RegExp): Promise<void> {
  await app.page.route(LISTEN_URL, async (route) => {
    if (!bodyPattern.test(getRequestBody(route))) {
      await route.continue();
    }
  });
}

/** Points every query at a collection that the security rules deny. */
async function denyQueries(app: AppDriver): Promise<void> {
  await app.page.route(LISTEN_URL, (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replaceAll(encodeURIComponent('"collectionId":"'), '$&denied'),
    }),
  );
}

/** Visits every screen that shows a synchronized list. */
function defineListScenes(openInbox: Scene['runSteps']): Scene[] {
  return [
    defineScene('inbox', openInbox),
    defineScene('contacts', (app) => app.press('common.tabs.Contacts')),
    defineScene('calls', (app) => app.press('common.tabs.Calls')),
    defineScene('channels', (app) => app.press('common.tabs.Settings', 'settings.channels')),
    defineScene('team', (app) => app.press('common.back', 'team.title')),
    defineScene('templates', (app) => app.press('common.back', 'settings.templates')),
  ];
}

async function openStalledInbox(app: AppDriver): Promise<void> {
  await stallRequests(app, /structuredQuery/);
  await openEmptyShop(app);
}

export const STATE_SEQUENCES: SceneSequence[] = [
  { name: 'empty', scenes: defineListScenes(openEmptyShop) },
  {
    name: 'loading',
    scenes: defineListScenes(openStalledInbox).map((scene) => ({ ...scene, isLoading: true })),
  },
  {
    name: 'offline',
    expectedWarning: OFFLINE_WARNING,
    scenes: defineListScenes(async (app) => {
      await openStalledInbox(app);
      await app.setOffline(true);
    }),
  },
  {
    name: 'error',
    expectedWarning: /permission|No matching allow|false for 'list'/i,
    scenes: defineListScenes(async (app) => {
      await denyQueries(app);
      await openEmptyShop(app);
    }),
  },
  {
    name: 'timeline',
    expectedWarning: OFFLINE_WARNING,
    scenes: [
      defineLoadingScene('loading', async (app) => {
        await stallRequests(app, /%22messages%22/);
        await openDemoShop(app);
        await app.press(/^Mara Keller/);
      }),
      defineScene('offline', (app) => app.setOffline(true)),
    ],
  },
  {
    name: 'connected',
    scenes: [
      defineScene('empty-inbox', async (app) => {
        await openEmptyShop(app);
        const { workspaceId } = app.shop;
        for (const type of channelTypeSchema.options) {
          await getChannels(workspaceId).doc(type).set(buildChannel({ type, workspaceId }));
        }
        await app.waitForText('inbox.empty.connectedMessage');
        await app.getText('inbox.empty.title').waitFor({ state: 'hidden' });
      }),
    ],
  },
  {
    name: 'denied',
    scenes: [
      defineScene('notifications', async (app) => {
        await app.page.goto(`/?${DENY_PERMISSIONS_PARAMETER}`);
        await openDemoShop(app);
        await app.press('common.tabs.Settings');
        await app.scrollToText('push.permissionDenied');
      }),
      defineScene('camera', async (app) => {
        await app.press('common.tabs.Inbox', /^Mara Keller/);
        await app.press('attachments.attach', 'attachments.source.camera');
        await app.waitForText('errors.camera_denied');
      }),
    ],
  },
  {
    name: 'crash',
    expectedWarning: /wasm|ArrayBuffer instantiation|ERR_FAILED/i,
    scenes: [
      defineScene('screen', async (app) => {
        await app.page.context().route('**/*.wasm', (route) => route.abort());
        await app.page.reload();
        await app.waitForText('common.crash.title');
      }),
    ],
  },
  {
    name: 'session',
    expectedWarning: OFFLINE_WARNING,
    scenes: [
      defineLoadingScene('loading', async (app) => {
        await stallRequests(app, /addTarget/);
        await createEmptyShop(app);
        await app.signIn('jonas');
        await app.getText('signIn.tagline').waitFor({ state: 'hidden' });
      }),
      defineScene('offline', (app) => app.setOffline(true)),
    ],
  },
];
