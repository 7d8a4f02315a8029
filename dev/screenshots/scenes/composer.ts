import { getChannels } from '@/functions/src/core/collections';

import { defineScene, OFFLINE_WARNING, type SceneSequence } from '../scene';
import { openDemoShop } from '../workspaces';

export const COMPOSER_SEQUENCES: SceneSequence[] = [
  {
    name: 'composer',
    expectedWarning: OFFLINE_WARNING,
    scenes: [
      defineScene('window-ended', async (app) => {
        await openDemoShop(app);
        await app.fill('inbox.search', 'Paul');
        await app.press(/^Paul Dietrich/);
      }),
      defineScene('template-sheet', (app) => app.press('composer.chooseTemplate')),
      defineScene('template-form', (app) => app.press(/^Order shipped/)),
      defineScene('channel-error', async (app) => {
        await getChannels(app.shop.workspaceId)
          .doc('email')
          .update({ state: 'error', lastError: 'smtp_authentication_failed' });
        await app.switchConversation('Tobias');
        await app.waitForText('composer.channelError');
      }),
      defineScene('channel-sheet', async (app) => {
        await app.switchConversation('Mara');
        await app.press('composer.channelLabel');
      }),
      defineScene('note', async (app) => {
        await app.press('common.close', 'composer.note');
        await app.fill('composer.noteLabel', 'Send the pair from the shop window.');
      }),
      defineScene('suggestions', async (app) => {
        await app.press('composer.saveNote', 'composer.channelLabel');
        await app.fill('composer.replyLabel', '/');
      }),
      defineScene('too-long', (app) =>
        app.fill('composer.replyLabel', 'It ships today. '.repeat(260)),
      ),
      defineScene('draft-recipient', async (app) => {
        await app.fill('composer.replyLabel', 'It ships');
        await app.press('conversation.openContact', 'contacts.reach.label.email');
        await app.waitForText('composer.draftHasOtherRecipient');
      }),
      defineScene('offline', async (app) => {
        await app.setOffline(true);
        await app.fill('composer.replyLabel', 'It ships today.');
        await app.press('composer.send');
        await app.waitForText('inbox.waitingReplies_one');
      }),
    ],
  },
];
