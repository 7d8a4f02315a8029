import type { MessageContent } from '@/domain/models/message';
import { z } from 'zod';

import {
  createListField,
  createOptionalField,
  joinLines,
  optionalTextField,
  parseJson,
  recordField,
  textField,
} from './fields';
import { createMediaSchema } from './parseMedia';
import type { ParsedContent } from './webhookEvents';

export type NoticeType = Extract<MessageContent, { type: 'notice' }>['noticeType'];

const MEDIA_TYPES = ['image', 'video', 'audio', 'voice', 'document', 'sticker'];

function createText(body: string): ParsedContent {
  return { body, content: null, media: null };
}

function createContent(content: MessageContent): ParsedContent {
  return { body: '', content, media: null };
}

export function createNotice(noticeType: NoticeType, lines: (string | null)[]): ParsedContent {
  const body = optionalTextField.parse(joinLines(lines)) ?? '';
  return { body, content: { type: 'notice', noticeType }, media: null };
}

const coordinateField = textField.transform(Number).pipe(z.number());

const locationSchema = z
  .object({
    latitude: coordinateField,
    longitude: coordinateField,
    name: optionalTextField,
    address: optionalTextField,
  })
  .transform((location) => createContent({ type: 'location', ...location }));

const contactCardSchema = z
  .object({
    name: createOptionalField(
      z.object({ formatted_name: optionalTextField, first_name: optionalTextField }),
    ),
    phones: createListField(z.object({ phone: textField }).transform(({ phone }) => phone)),
    emails: createListField(z.object({ email: textField }).transform(({ email }) => email)),
  })
  .transform(({ name, phones, emails }) => ({
    name: name?.formatted_name ?? name?.first_name ?? phones[0] ?? emails[0] ?? '',
    phones,
    emails,
  }))
  .refine((card) => card.name !== '');

const contactCardsSchema = createListField(contactCardSchema)
  .refine((cards) => cards.length > 0)
  .transform((cards) => createContent({ type: 'contact_card', cards }));

const choiceSchema = z
  .object({ title: textField, description: optionalTextField })
  .transform(({ title, description }) => createText(joinLines([title, description])));

const formResponseSchema = z.object({ response_json: z.string() }).transform((form) => {
  const answers = Object.entries(recordField.parse(parseJson(form.response_json)))
    .filter(([name]) => name !== 'flow_token')
    .map(([name, value]) => `${name}: ${optionalTextField.parse(value) ?? JSON.stringify(value)}`);
  return createNotice('form_response', answers);
});

const interactiveSchema = z.union([
  z.object({ button_reply: choiceSchema }).transform((reply) => reply.button_reply),
  z.object({ list_reply: choiceSchema }).transform((reply) => reply.list_reply),
  z.object({ nfm_reply: formResponseSchema }).transform((reply) => reply.nfm_reply),
]);

const orderLineSchema = z
  .object({
    product_retailer_id: textField,
    quantity: textField,
    item_price: optionalTextField,
    currency: optionalTextField,
  })
  .transform(({ product_retailer_id, quantity, item_price, currency }) => {
    const price = item_price === null || currency === null ? '' : ` (${item_price} ${currency})`;
    return `${quantity} × ${product_retailer_id}${price}`;
  });

const orderSchema = z
  .object({ text: optionalTextField, product_items: createListField(orderLineSchema) })
  .transform((order) => createNotice('order', [...order.product_items, order.text]));

/** Only text can be edited, so the file of an edited message is not downloaded again. */
const editSchema = z
  .object({ message: recordField })
  .refine(({ message }) => message.type !== 'edit')
  .transform(({ message }) => createNotice('edited', [parseContent(message).body]));

const systemSchema = z
  .object({ type: optionalTextField, body: optionalTextField })
  .transform(({ type, body }) => {
    const isNumberChange = /_changed_(number|user_id)$/.test(type ?? '');
    return createNotice(isNumberChange ? 'number_changed' : 'unsupported', [body]);
  });

const CONTENT_SCHEMAS = new Map<string, z.ZodType<ParsedContent>>([
  ['text', z.object({ body: textField }).transform(({ body }) => createText(body))],
  ['button', z.object({ text: textField }).transform(({ text }) => createText(text))],
  ['location', locationSchema],
  ['contacts', contactCardsSchema],
  ['interactive', interactiveSchema],
  ['order', orderSchema],
  ['edit', editSchema],
  ['revoke', z.unknown().transform(() => createNotice('revoked', []))],
  ['system', systemSchema],
  ...MEDIA_TYPES.map((type) => [type, createMediaSchema(type)] as const),
]);

/** Keeps whatever text the content of an unknown or malformed type carries. */
function parseUnsupportedContent(content: unknown): ParsedContent {
  const { title, body, text, caption } = recordField.parse(content);
  const lines = [title, body, text, caption].map((value) => optionalTextField.parse(value));
  return createNotice('unsupported', lines);
}

/** Reads the content under the key that `message.type` names. The result is never empty. */
export function parseContent(message: Record<string, unknown>): ParsedContent {
  const type = optionalTextField.parse(message.type) ?? 'unsupported';
  const content = message[type];
  return CONTENT_SCHEMAS.get(type)?.safeParse(content).data ?? parseUnsupportedContent(content);
}
