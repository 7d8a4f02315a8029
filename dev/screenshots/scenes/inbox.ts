import { defineScene, OFFLINE_WARNING, type SceneSequence } from '../scene';
import { openDemoShop } from '../workspaces';

export const INBOX_SEQUENCES: SceneSequence[] = [
  {
    name: 'inbox',
    expectedWarning: OFFLINE_WARNING,
    scenes: [
      defineScene('content', (app) => openDemoShop(app)),
      defineScene('swipe-actions', (app) =>
        app.page
          .getByRole('button', { name: /^Tobias/ })
          .dragTo(app.getText(/^TB$/), { sourcePosition: { x: 300, y: 38 }, steps: 10 }),
      ),
      defineScene('view-sheet', (app) => app.press('inbox.channel')),
      defineScene('filter-empty', (app) =>
        app.press('common.close', 'inbox.assignment.unassigned', 'common.status.closed'),
      ),
      defineScene('search', async (app) => {
        await app.press('inbox.emptyFilter.action');
        await app.fill('inbox.search', 'ma');
      }),
      defineScene('search-empty', (app) => app.fill('inbox.search', 'Zacharias')),
      defineScene('offline', async (app) => {
        await app.press('common.clearSearch');
        await app.setOffline(true);
        await app.waitForText('common.noConnection');
      }),
    ],
  },
];
