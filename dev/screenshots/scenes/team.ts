import { defineScene, OFFLINE_WARNING, type SceneSequence } from '../scene';
import { openDemoShop } from '../workspaces';

export const TEAM_SEQUENCES: SceneSequence[] = [
  {
    name: 'team',
    expectedWarning: OFFLINE_WARNING,
    scenes: [
      defineScene('members', async (app) => {
        await openDemoShop(app);
        await app.press('common.tabs.Settings', 'team.title');
      }),
      defineScene('member-sheet', (app) => app.press(/Sofia Marino/)),
      defineScene('remove-dialog', (app) => app.press('team.remove.action')),
      defineScene('invite', (app) => app.press('common.cancel', 'team.invite.action')),
      defineScene('invite-sent', async (app) => {
        await app.fill('signIn.email', 'lena@example.test');
        await app.press('team.invite.submit');
        await app.waitForText('team.invite.shownOnce');
      }),
      defineScene('invite-sheet', (app) => app.press('common.back', /lena@example/)),
      defineScene('offline', async (app) => {
        await app.press('common.close');
        await app.setOffline(true);
      }),
    ],
  },
];
