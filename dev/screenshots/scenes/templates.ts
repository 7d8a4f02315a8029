import { defineScene, type SceneSequence } from '../scene';
import { openDemoShop } from '../workspaces';

export const TEMPLATE_SEQUENCES: SceneSequence[] = [
  {
    name: 'templates',
    scenes: [
      defineScene('list', async (app) => {
        await openDemoShop(app);
        await app.press('common.tabs.Settings', 'settings.templates');
      }),
      defineScene('search-empty', (app) => app.fill('templates.search', 'Voucher')),
      defineScene('edit', (app) => app.press('common.clearSearch', /^Order shipped/)),
      defineScene('delete-dialog', (app) => app.press('templates.deletion.action')),
      defineScene('new', (app) => app.press('common.cancel', 'common.back', 'templates.create')),
      defineScene('review', async (app) => {
        await app.fill('templates.body', 'Hi {{first_name}}, your voucher is ready.');
        await app.scrollToText('templates.saveActions.submit.label');
      }),
      defineScene('language-sheet', (app) => app.press('templates.review.language')),
      defineScene('category-sheet', (app) =>
        app.press('common.close', 'templates.review.category'),
      ),
    ],
  },
];
