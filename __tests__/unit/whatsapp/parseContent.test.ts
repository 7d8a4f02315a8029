import { parseContent } from '@/functions/src/channels/whatsapp/parser/parseContent';

function parseTypedContent(type: string, content: unknown) {
  return parseContent({ type, [type]: content });
}

it.each([
  ['text', { body: ' Hello ' }, 'Hello'],
  ['button', { text: 'Yes, please', payload: 'yes' }, 'Yes, please'],
  ['interactive', { button_reply: { id: '1', title: 'Exchange' } }, 'Exchange'],
  ['interactive', { list_reply: { title: 'Size 39', description: 'Olive' } }, 'Size 39\nOlive'],
])('reads %s %j as text', (type, content, body) => {
  expect(parseTypedContent(type, content)).toEqual({ body, content: null, media: null });
});

it.each([
  ['image', { mime_type: 'image/jpeg' }, 'image/jpeg', 'image.jpg'],
  ['sticker', { mime_type: 'image/webp' }, 'image/webp', 'sticker.webp'],
  ['audio', { mime_type: 'audio/ogg; codecs=opus', voice: true }, 'audio/ogg', 'audio.ogg'],
  [
    'document',
    { mime_type: 'application/pdf', filename: 'Größe.pdf' },
    'application/pdf',
    'Größe.pdf',
  ],
  ['document', {}, 'application/octet-stream', 'document.bin'],
])('names the file of %s %j', (type, fields, mimeType, fileName) => {
  expect(parseTypedContent(type, { id: '7', ...fields }).media).toEqual({
    mediaId: '7',
    mimeType,
    fileName,
  });
});

it('reads a location whose coordinates are strings or zero', () => {
  const { content } = parseTypedContent('location', {
    latitude: '51.48',
    longitude: 0,
    name: 'Shop',
  });

  expect(content).toEqual({
    type: 'location',
    latitude: 51.48,
    longitude: 0,
    name: 'Shop',
    address: null,
  });
});

it('names a contact card without a name after its number', () => {
  const { content } = parseTypedContent('contacts', [
    { name: { formatted_name: 'Mara Test' }, emails: [{ email: 'mara@example.test' }] },
    { phones: [{ phone: '+49 151 00000002' }, {}] },
  ]);

  expect(content).toEqual({
    type: 'contact_card',
    cards: [
      { name: 'Mara Test', phones: [], emails: ['mara@example.test'] },
      { name: '+49 151 00000002', phones: ['+49 151 00000002'], emails: [] },
    ],
  });
});

const ORDER_ITEM = {
  product_retailer_id: 'BOOT-39',
  quantity: 2,
  item_price: 89.5,
  currency: 'EUR',
};

it.each([
  [
    'order',
    { text: 'A gift', product_items: [ORDER_ITEM] },
    'order',
    '2 × BOOT-39 (89.5 EUR)\nA gift',
  ],
  ['edit', { message: { type: 'text', text: { body: 'Size 40' } } }, 'edited', 'Size 40'],
  ['edit', { message: { type: 'image', image: { id: '7', caption: 'Left' } } }, 'edited', 'Left'],
  ['revoke', { original_message_id: 'wamid.1' }, 'revoked', ''],
  ['system', { type: 'user_changed_number', body: 'New number' }, 'number_changed', 'New number'],
  [
    'interactive',
    { nfm_reply: { response_json: '{"size":"39","flow_token":"x"}' } },
    'form_response',
    'size: 39',
  ],
  ['interactive', undefined, 'unsupported', ''],
  ['unsupported', { type: 'poll' }, 'unsupported', ''],
  ['poll', { title: 'Which colour?' }, 'unsupported', 'Which colour?'],
  ['text', { body: '  ' }, 'unsupported', ''],
  ['image', { caption: 'No id' }, 'unsupported', 'No id'],
  ['contacts', [], 'unsupported', ''],
])('reads %s %j as the notice %s', (type, content, noticeType, body) => {
  expect(parseTypedContent(type, content)).toEqual({
    body,
    content: { type: 'notice', noticeType },
    media: null,
  });
});

it('replaces half of a surrogate pair, which UTF-8 cannot encode', () => {
  expect(parseTypedContent('text', { body: 'Hi \ud83d' }).body).toBe('Hi \ufffd');
});
