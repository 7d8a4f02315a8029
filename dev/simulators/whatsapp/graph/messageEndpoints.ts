import { z } from 'zod';

import { assertObjectId, GraphRefusal, parseParameters, type EndpointContext } from './endpoint';
import { renderTemplate, templateMessageSchema } from './renderTemplate';
import { createProviderMessageId, type AccountState } from '../accounts';
import type { ChatMessage } from '../controlContracts';
import { emitAutomaticStatuses, emitStatus } from '../statuses';

function createTextSchema(maxLength: number): z.ZodType<string> {
  return z
    .string()
    .min(1)
    .refine((text) => Array.from(text).length <= maxLength, `At most ${maxLength} characters`);
}

const mediaSchema = z.strictObject({ id: z.string(), caption: createTextSchema(1024).optional() });

const envelopeSchema = z.looseObject({
  messaging_product: z.literal('whatsapp'),
  to: z
    .string()
    .regex(/^\+\d+$/)
    .optional(),
  recipient: z
    .string()
    .regex(/^[A-Z]{2}\.[A-Za-z0-9.]+$/)
    .optional(),
  type: z.enum(['text', 'template', 'image', 'video', 'audio', 'document']),
  biz_opaque_callback_data: z.string().max(512).optional(),
});

const MEDIA_SCHEMAS = {
  image: mediaSchema,
  video: mediaSchema,
  audio: mediaSchema.extend({ caption: z.never().optional() }),
  document: mediaSchema.extend({ filename: z.string().optional() }),
};

function readContent(
  account: AccountState,
  payload: z.infer<typeof envelopeSchema>,
): Pick<ChatMessage, 'text' | 'mediaId'> {
  const content = payload[payload.type];
  if (payload.type === 'text') {
    const { body } = parseParameters(z.object({ body: createTextSchema(4096) }), content);
    return { text: body, mediaId: null };
  }
  if (payload.type === 'template') {
    const text = renderTemplate(account, parseParameters(templateMessageSchema, content));
    return { text, mediaId: null };
  }
  const media = parseParameters<z.infer<typeof mediaSchema>>(MEDIA_SCHEMAS[payload.type], content);
  if (!account.files.has(media.id)) {
    throw new GraphRefusal(`${media.id} is not a valid media attachment ID`);
  }
  return { text: media.caption ?? '', mediaId: media.id };
}

export async function acceptMessage({ account, request, fault }: EndpointContext): Promise<object> {
  assertObjectId(request, account.phoneNumberId);
  if (account.numberStatus !== 'CONNECTED') {
    throw new GraphRefusal('The phone number is not registered', 133010);
  }
  if (account.canSendMessage === 'BLOCKED') {
    throw new GraphRefusal('The business account has been locked', 131031);
  }
  const payload = parseParameters(envelopeSchema, request.body);
  const customerAddress = payload.to ?? payload.recipient;
  if (customerAddress === undefined) {
    throw new GraphRefusal('The parameter to is required');
  }

  const providerMessageId = createProviderMessageId();
  const message: ChatMessage = {
    providerMessageId,
    direction: 'outbound',
    customerAddress,
    type: payload.type,
    ...readContent(account, payload),
    status: null,
    createdAt: Date.now(),
    payload,
  };
  account.messages.set(providerMessageId, message);
  for (const status of fault?.statusesBeforeResponse ?? []) {
    await emitStatus(account, { providerMessageId, status });
  }
  emitAutomaticStatuses(account, message).catch(console.error);
  return {
    messaging_product: 'whatsapp',
    contacts: [{ input: customerAddress, wa_id: payload.to?.slice(1) }],
    messages: [{ id: providerMessageId }],
  };
}
