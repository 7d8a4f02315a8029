import {
  buildDemoCall,
  buildDemoMessage,
  buildDemoNote,
  DAY,
  HOUR,
  type DemoConversation,
} from './demoScript';

/** Between them, these show every kind of entry and every state of the composer. */
export const OPEN_CONVERSATIONS: DemoConversation[] = [
  {
    contact: { name: 'Mara Keller', company: 'Studio Keller', tags: ['VIP', 'Exchange'] },
    number: '+4915100000001',
    email: 'mara@example.test',
    subject: 'Order #10517: wrong size',
    assigneeId: 'jonas',
    unreadCount: 2,
    entries: [
      buildDemoMessage(
        'email',
        99,
        null,
        'The boots are lovely but too small. Can I exchange them?',
        { fileName: 'receipt.pdf' },
      ),
      buildDemoCall('outbound', 31, 'jonas', {
        durationSec: 134,
        summary: 'Wants one size up, same colour.',
      }),
      buildDemoNote(26, 'sofia', 'Two pairs left in 39. I reserved one.'),
      buildDemoMessage(
        'whatsapp',
        10,
        'jonas',
        'Hi Mara, size 39 is reserved for you. Shall we send it today?',
      ),
      buildDemoMessage('whatsapp', 3, null, 'Perfect, size 39 then. Thanks!'),
    ],
  },
  {
    contact: { name: 'Tobias Brandt', company: 'Brandt & Partner' },
    email: 'tobias.brandt@example.test',
    subject: 'Invoice for order #10482',
    unreadCount: 1,
    entries: [
      buildDemoMessage(
        'email',
        20,
        null,
        'Could you put my company on the invoice?\n\nBrandt & Partner, Hafenweg 4, Hamburg\n\nKind regards\nTobias Brandt',
      ),
    ],
  },
  {
    contact: { name: 'Aylin Yilmaz' },
    number: '+4915100000003',
    unreadCount: 1,
    entries: [buildDemoCall('inbound', 37, null, { outcome: 'missed' })],
  },
  {
    contact: { name: 'Luca Ferrari' },
    number: '+4915100000004',
    assigneeId: 'sofia',
    entries: [
      buildDemoMessage('whatsapp', 70, null, 'Ciao! When does order #10530 leave you?'),
      buildDemoMessage('whatsapp', 54, 'sofia', 'It ships this afternoon.', {
        reaction: { emoji: '👍', createdAt: 0 },
      }),
    ],
  },
  {
    contact: { name: 'Hanna Vogt', tags: ['Refund'] },
    email: 'hanna.vogt@example.test',
    subject: 'Refund for my return',
    assigneeId: 'jonas',
    entries: [
      buildDemoMessage(
        'email',
        2 * DAY,
        'jonas',
        'Hello Hanna, your return has arrived. You can follow the refund at https://nordlicht.example/returns.',
      ),
      buildDemoMessage(
        'email',
        89,
        null,
        'Thanks! When will I see the money?\n\n> Hello Hanna, your return has arrived.',
        { quoteStartIndex: 36 },
      ),
    ],
  },
  {
    contact: { profileName: 'Ben' },
    number: '+4915100000009',
    unreadCount: 2,
    entries: [
      buildDemoMessage('whatsapp', 131, null, 'Hello, my parcel came today.'),
      buildDemoMessage('whatsapp', 130, null, 'The box looked like this.', {
        fileName: 'parcel.jpg',
      }),
    ],
  },
  {
    contact: { name: 'Noah Okafor' },
    number: '+4915100000006',
    assigneeId: 'sofia',
    entries: [
      buildDemoMessage('whatsapp', 22 * HOUR + 20, null, 'Is the olive one back in stock?'),
    ],
  },
  {
    contact: { name: 'Emma Lindqvist' },
    email: 'emma@example.test',
    subject: 'Return label',
    assigneeId: 'jonas',
    entries: [
      buildDemoMessage(
        'email',
        2 * DAY + HOUR,
        null,
        'I lost the return label. Could you send a new one?',
      ),
      buildDemoMessage('email', 2 * DAY, 'jonas', 'Here is your return label.', {
        fileName: 'receipt.pdf',
      }),
    ],
  },
  {
    contact: { name: 'Paul Dietrich' },
    number: '+4915100000008',
    email: 'paul.dietrich@example.test',
    assigneeId: 'jonas',
    entries: [
      buildDemoMessage('whatsapp', 2 * DAY + 1, null, 'Do you ship to Austria?'),
      buildDemoMessage('whatsapp', 2 * DAY, null, '', { fileName: 'voice-message.wav' }),
      buildDemoMessage(
        'whatsapp',
        3 * HOUR,
        'jonas',
        'Hi Paul, we have an answer to your question. May we send it here?',
        {
          id: 'failed-follow-up',
          status: 'failed',
          error: 'provider_unreachable',
          template: { id: 'follow-up', name: 'Follow-up', parameters: { first_name: 'Paul' } },
        },
      ),
    ],
  },
  {
    contact: { name: 'Jürgen Müller' },
    number: '+4915100000010',
    assigneeId: 'kerem',
    entries: [
      buildDemoMessage('whatsapp', 5 * HOUR + 1, null, 'Könnt ihr an diese Packstation liefern?'),
      buildDemoMessage('whatsapp', 5 * HOUR, null, '', {
        content: {
          type: 'location',
          latitude: 53.5511,
          longitude: 9.9937,
          name: 'Packstation 142',
          address: 'Marktweg 12, Hamburg',
        },
      }),
    ],
  },
  { contact: {}, entries: [buildDemoCall('inbound', DAY + 3 * HOUR, null, { outcome: 'missed' })] },
  {
    contact: { name: 'Maximiliane Charlotte von Hohenberg-Schwarzenfels und Lindau' },
    email: 'm.hohenberg@example.test',
    subject: 'Twelve pairs for a wedding party',
    assigneeId: 'kerem',
    entries: [
      buildDemoMessage(
        'email',
        3 * DAY,
        null,
        'We need twelve matching pairs by May. Do you give a discount?',
      ),
      buildDemoNote(3 * DAY - HOUR, 'kerem', 'Asked purchasing. We can go up to 15%.'),
    ],
  },
];
