import { randomUUID } from 'node:crypto';

import { postNotifications } from '@/functions/src/push/postNotifications';

import { listPushTexts } from '../../support/backend/push';

it('delivers 101 notifications, although the gateway accepts 100 per request', async () => {
  const device = { token: randomUUID(), platform: 'ios' };
  const message = {
    type: 'message',
    agentId: 'sofia',
    contactId: 'mara',
    conversationId: 'mara_1',
  };
  const texts = Array.from({ length: 101 }, (_, index) => `Text ${index}`);

  await postNotifications(texts.map((text) => ({ device, message, title: 'Mara Keller', text })));

  expect(await listPushTexts(device.token)).toEqual(texts);
});
