import { z } from 'zod';

import { emptySchema, type CallableContract } from './contract';
import { cleanTypedText } from '../rules/addresses';

const MAX_SECRET_LENGTH = 2048;

export const WHATSAPP_CHANNEL_ERROR_CODES = [
  'whatsapp_id_malformed',
  'whatsapp_secret_malformed',
  'whatsapp_token_refused',
  'whatsapp_token_lacks_permission',
  'whatsapp_app_secret_refused',
  'whatsapp_account_not_found',
  'whatsapp_number_not_found',
  'whatsapp_number_inactive',
  'whatsapp_sending_blocked',
  'whatsapp_subscription_refused',
  'whatsapp_unreachable',
] as const;

/** Copying from Meta's dashboard or from an e-mail adds spaces, line breaks and invisible marks. */
function cleanPastedValue(input: string): string {
  return cleanTypedText(input)
    .replace(/^Bearer\s/i, '')
    .replace(/\s/g, '');
}

const graphIdField = z
  .string()
  .overwrite(cleanPastedValue)
  .min(1, 'required')
  .regex(/^[1-9]\d{0,24}$/, 'whatsapp_id_malformed');

const secretField = z
  .string()
  .overwrite(cleanPastedValue)
  .max(MAX_SECRET_LENGTH, 'too_long')
  .regex(/^[!-~]*$/, 'whatsapp_secret_malformed');

/** An empty secret keeps the stored one. */
export const whatsappConnectionSchema = z.object({
  accountId: graphIdField,
  phoneNumberId: graphIdField,
  accessToken: secretField,
  appSecret: secretField,
});

/** For a workspace without stored secrets. */
export const completeWhatsappConnectionSchema = whatsappConnectionSchema.extend({
  accessToken: secretField.min(1, 'required'),
  appSecret: secretField.min(1, 'required'),
});

export type WhatsappConnection = z.infer<typeof whatsappConnectionSchema>;

/** Tests the connection and stores it. A failed test changes nothing, and its code names the cause. */
export const connectWhatsappChannelContract = {
  name: 'connectWhatsappChannel',
  requestSchema: whatsappConnectionSchema,
  responseSchema: emptySchema,
} satisfies CallableContract;

/** The two values that an admin enters in Meta's app dashboard. */
export const getWhatsappWebhookContract = {
  name: 'getWhatsappWebhook',
  requestSchema: emptySchema,
  responseSchema: z.object({ callbackUrl: z.string(), verifyToken: z.string() }),
} satisfies CallableContract;

export type WhatsappWebhook = z.infer<typeof getWhatsappWebhookContract.responseSchema>;
