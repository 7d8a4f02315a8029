import { defineScene, OFFLINE_WARNING, type SceneSequence } from '../scene';
import { openEmptyShop } from '../workspaces';

export const SETTINGS_SEQUENCES: SceneSequence[] = [
  {
    name: 'settings',
    expectedWarning: OFFLINE_WARNING,
    scenes: [
      defineScene('admin', async (app) => {
        await openEmptyShop(app);
        await app.press('common.tabs.Settings');
      }),
      defineScene('profile', (app) => app.press('settings.editProfile')),
      defineScene('shop-details', (app) => app.press('common.back', 'settings.shop.title')),
      defineScene('language-sheet', (app) => app.press('common.back', 'settings.language')),
      defineScene('account', async (app) => {
        await app.press('common.close');
        await app.scrollToText('settings.version');
      }),
      defineScene('sign-out-dialog', (app) => app.press('common.signOut.action')),
      defineScene('delete-account', (app) => app.press('common.cancel', 'account.delete.title')),
      defineScene('already-member', async (app) => {
        await app.page.goto('/join/ABCD-2345-WXYZ');
        await app.waitForText('account.join.memberTitle');
      }),
      defineScene('offline', async (app) => {
        await app.press('common.back', 'common.tabs.Settings');
        await app.setOffline(true);
      }),
    ],
  },
];
