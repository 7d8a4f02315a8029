import { getChannels } from '@/functions/src/core/collections';

import { whatsappSimulator } from '../../simulators/whatsapp/whatsappSimulator';
import type { AppDriver } from '../AppDriver';
import { defineScene, OFFLINE_WARNING, type SceneSequence } from '../scene';
import { openDemoShop, openEmptyShop } from '../workspaces';

async function submitWhatsappCredentials(app: AppDriver): Promise<void> {
  const account = await whatsappSimulator.registerAccount();
  for (const field of ['phoneNumberId', 'accountId', 'appSecret', 'accessToken'] as const) {
    await app.fill(`whatsappSetup.fields.${field}.label`, account[field]);
  }
  await app.press('whatsappSetup.connect');
}

export const CHANNEL_SEQUENCES: SceneSequence[] = [
  {
    name: 'channels',
    expectedWarning: OFFLINE_WARNING,
    scenes: [
      defineScene('connected', async (app) => {
        await openDemoShop(app);
        await app.press('common.tabs.Settings', 'settings.channels');
      }),
      defineScene('error', async (app) => {
        await getChannels(app.shop.workspaceId)
          .doc('whatsapp')
          .update({ state: 'error', lastError: 'whatsapp_token_invalid' });
        await app.waitForText('channels.action.updateToken');
      }),
      defineScene('whatsapp-credentials', (app) => app.press('channels.action.updateToken')),
      defineScene('email', (app) => app.press('common.back', 'common.channel.email')),
      defineScene('phone', (app) => app.press('common.back', 'common.channel.phone')),
      defineScene('disconnect-dialog', (app) => app.press('channels.disconnect.action.phone')),
      defineScene('offline', async (app) => {
        await app.press('common.cancel', 'common.back');
        await app.setOffline(true);
      }),
    ],
  },
  {
    name: 'setup',
    scenes: [
      defineScene('channels', async (app) => {
        await openEmptyShop(app);
        await app.press('inbox.openChannelSetup');
      }),
      defineScene('phone', (app) => app.press('channels.connect.phone')),
      defineScene('phone-pending', async (app) => {
        await app.fill('calls.setup.number', app.shop.number);
        await app.press('calls.setup.connect');
        await app.waitForText('calls.setup.status.pending.title');
      }),
      defineScene('email', (app) => app.press('common.back', 'channels.connect.email')),
      defineScene('email-provider', async (app) => {
        await app.fill('channels.emailSetup.address', 'nordlicht@gmail.com');
        await app.page.keyboard.press('Tab');
        await app.scrollToText('channels.emailSetup.connect');
      }),
      defineScene('email-servers', async (app) => {
        await app.press('channels.emailSetup.otherProvider');
        await app.scrollToText('channels.emailSetup.connect');
      }),
    ],
  },
  {
    name: 'setup-whatsapp',
    scenes: [
      defineScene('form', async (app) => {
        await openEmptyShop(app);
        await app.press('inbox.openChannelSetup', 'channels.connect.whatsapp');
      }),
      defineScene('invalid', (app) => app.press('whatsappSetup.connect')),
      defineScene('webhook', async (app) => {
        await submitWhatsappCredentials(app);
        await app.waitForText(/whatsappWebhook/);
      }),
      defineScene('connected', async (app) => {
        await getChannels(app.shop.workspaceId).doc('whatsapp').update({ state: 'connected' });
        await app.waitForText('whatsappSetup.status.connected.message');
      }),
    ],
  },
];
