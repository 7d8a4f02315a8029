import { buildContactIdentity } from '@/domain/models/contact';

import { createDemoConversation } from '../../seed/demo/createDemoConversation';
import { buildDemoMessage, DAY, type DemoConversation } from '../../seed/demo/demoScript';
import { defineScene, type SceneSequence } from '../scene';
import { openDemoShop } from '../workspaces';

const RARE_ENTRY_CONVERSATION: DemoConversation = {
  contact: { name: 'Robin Sommer' },
  number: '+4915100000099',
  email: 'robin@example.test',
  entries: [
    buildDemoMessage('whatsapp', 2 * DAY + 2, null, '', {
      content: {
        type: 'contact_card',
        cards: [{ name: 'Kim Sommer', phones: ['+49 1510 0000098'], emails: [] }],
      },
    }),
    buildDemoMessage('whatsapp', 2 * DAY + 1, null, '', {
      content: { type: 'notice', noticeType: 'unsupported' },
    }),
    buildDemoMessage('whatsapp', 2 * DAY, null, '', {
      attachments: [
        {
          id: 'video',
          kind: 'video',
          fileName: 'unboxing.mp4',
          mimeType: 'video/mp4',
          sizeBytes: 40_000_000,
          state: 'too_large',
          thumbnail: null,
        },
      ],
    }),
    buildDemoMessage('whatsapp', 5, 'jonas', 'Could you send a photo?', {
      id: 'failed-reply',
      status: 'failed',
      error: 'window_closed',
    }),
  ],
};

const LONG_EMAIL_CONVERSATION: DemoConversation = {
  contact: {
    name: 'Greta Lorenz',
    identities: [
      buildContactIdentity({ channel: 'email', address: 'greta@example.test', verified: true }),
      buildContactIdentity({ channel: 'phone', address: '+4915100000097', verified: true }),
      buildContactIdentity({ channel: 'phone', address: '+49300000097', verified: true }),
    ],
  },
  email: 'greta@example.test',
  subject: 'Order list',
  entries: [buildDemoMessage('email', 8, null, 'One pair of olive boots in size 39. '.repeat(200))],
};

export const CONVERSATION_SEQUENCES: SceneSequence[] = [
  {
    name: 'conversation',
    scenes: [
      defineScene('content', async (app) => {
        await openDemoShop(app);
        await app.press(/^Mara Keller/);
        await app.waitForText(/^receipt/);
      }),
      defineScene('status-sheet', (app) => app.press('conversation.statusLabel')),
      defineScene('assignee-sheet', (app) =>
        app.press('common.close', 'conversation.assigneeLabel'),
      ),
      defineScene('assigned', (app) => app.press(/Sofia Marino/)),
      defineScene('email', async (app) => {
        await app.getText('conversation.assignedTo').waitFor({ state: 'hidden' });
        await app.switchConversation('Hanna');
      }),
      defineScene('reaction', (app) => app.switchConversation('Luca')),
      defineScene('location', (app) => app.switchConversation('Jürgen')),
      defineScene('call-only', (app) => app.switchConversation('Aylin')),
      defineScene('rare-entries', async (app) => {
        await createDemoConversation(app.shop, RARE_ENTRY_CONVERSATION);
        await app.switchConversation('Robin');
      }),
      defineScene('long-email', async (app) => {
        await createDemoConversation(app.shop, LONG_EMAIL_CONVERSATION);
        await app.switchConversation('Greta');
      }),
      defineScene('full-text-sheet', (app) => app.press('conversation.showAll')),
      defineScene('number-sheet', (app) => app.press('common.close', 'calls.startCall')),
      defineScene('long-name', async (app) => {
        await app.press('common.close');
        await app.switchConversation('Maximiliane');
      }),
      defineScene('closed', (app) => app.press('conversation.close')),
    ],
  },
];
