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
      status: 'failed',
      error: 'window_closed',
    }),
  ],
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
      defineScene('email', (app) => app.switchConversation('Hanna')),
      defineScene('reaction', (app) => app.switchConversation('Luca')),
      defineScene('location', (app) => app.switchConversation('Jürgen')),
      defineScene('call-only', (app) => app.switchConversation('Aylin')),
      defineScene('rare-entries', async (app) => {
        await createDemoConversation(app.shop, RARE_ENTRY_CONVERSATION);
        await app.switchConversation('Robin');
      }),
      defineScene('long-name', (app) => app.switchConversation('Maximiliane')),
      defineScene('closed', (app) => app.press('conversation.close')),
    ],
  },
];
