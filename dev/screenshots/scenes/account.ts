import { DEV_PASSWORD } from '../../seed/createWorkspace';
import { getDemoLogin } from '../../seed/demo/demoScript';
import { defineScene, HTTP_REFUSAL_WARNING, type SceneSequence } from '../scene';
import { createEmptyShop } from '../workspaces';

export const ACCOUNT_SEQUENCES: SceneSequence[] = [
  {
    name: 'sign-in',
    expectedWarning: HTTP_REFUSAL_WARNING,
    scenes: [
      defineScene('form', (app) => app.waitForText('signIn.tagline')),
      defineScene('invalid', (app) => app.press('signIn.submit')),
      defineScene('refused', (app) => app.signIn('jonas')),
      defineScene('reset', (app) => app.press('signIn.forgotPassword')),
      defineScene('reset-sent', async (app) => {
        await app.press('signIn.reset.submit');
        await app.waitForText('signIn.reset.sentTitle');
      }),
      defineScene('invitation', async (app) => {
        await app.page.goto('/join/ABCD-2345-WXYZ');
        await app.waitForText('account.invitation.title');
      }),
    ],
  },
  {
    name: 'sign-up',
    expectedWarning: HTTP_REFUSAL_WARNING,
    scenes: [
      defineScene('form', (app) => app.press('signIn.createAccount')),
      defineScene('welcome', async (app) => {
        await app.fill('signIn.email', getDemoLogin(app.shop, 'jonas'));
        await app.fill('signIn.password', DEV_PASSWORD);
        await app.press('account.create.submit');
        await app.waitForText('account.welcome.title');
      }),
      defineScene('join', (app) => app.press('account.welcome.join')),
      defineScene('join-invalid', (app) => app.press('account.join.submit')),
      defineScene('workspace', (app) => app.press('common.back', 'account.welcome.create')),
      defineScene('country', (app) => app.press('account.workspace.country')),
      defineScene('country-empty', (app) => app.fill('account.country.search', 'Atlantis')),
    ],
  },
  {
    name: 'subscription',
    scenes: [
      defineScene('required', async (app) => {
        await createEmptyShop(app, {
          subscriptionStatus: 'canceled',
          subscriptionEndsAt: Date.now(),
        });
        await app.signIn('jonas');
        await app.waitForText('account.subscription.title');
      }),
      defineScene('rechecked', (app) => app.press('account.subscription.recheck')),
    ],
  },
];
