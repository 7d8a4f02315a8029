import { emptySchema, type CallableContract } from '@/domain/callables/contract';
import { z } from 'zod';

// The control API: `POST /control/{name}` with JSON in both directions. Times are epoch milliseconds.

const statusSchema = z.enum(['sent', 'delivered', 'read', 'played', 'failed']);

const accountSettingsSchema = z.object({
  phoneNumber: z.string(),
  /** Reported for every accepted message, one after the other. */
  autoStatuses: z.array(statusSchema),
  autoApproveTemplates: z.boolean(),
  /** The pause before each automatic status or approval. */
  autoDelayMs: z.number(),
  isTokenValid: z.boolean(),
  permissions: z.array(z.string()),
  numberStatus: z.string(),
  canSendMessage: z.enum(['AVAILABLE', 'LIMITED', 'BLOCKED']),
});

const accountSchema = accountSettingsSchema.extend({
  accountId: z.string(),
  phoneNumberId: z.string(),
  accessToken: z.string(),
  appSecret: z.string(),
});

const fileSchema = z.object({
  mimeType: z.string(),
  /** A customer's file with a name arrives as a document. */
  fileName: z.string().optional(),
  base64: z.string(),
});

const chatMessageSchema = z.object({
  providerMessageId: z.string(),
  /** `outbound` is from the shop to the customer. */
  direction: z.enum(['inbound', 'outbound']),
  /** The customer's number with "+", or their user id. */
  customerAddress: z.string(),
  type: z.string(),
  /** The text, caption or filled template. */
  text: z.string(),
  mediaId: z.string().nullable(),
  status: statusSchema.nullable(),
  createdAt: z.number(),
  /** The shop's request body, or the item of the customer's webhook. */
  payload: z.record(z.string(), z.unknown()),
});

const faultSchema = z.object({
  endpoint: z.enum(['messages', 'media', 'templates', 'account']).default('messages'),
  /** How many requests the fault affects. */
  count: z.number().default(1),
  /** Refuses the request with this Graph error code. */
  errorCode: z.number().optional(),
  /** The remaining options act after the request has taken effect. */
  delayMs: z.number().default(0),
  dropResponse: z.boolean().default(false),
  statusesBeforeResponse: z.array(statusSchema).default([]),
});

export const templateComponentSchema = z.looseObject({
  type: z.string(),
  text: z.string().optional(),
});

const templateSchema = z.object({
  id: z.string(),
  name: z.string(),
  language: z.string().default('en'),
  category: z.string().default('UTILITY'),
  status: z.string().default('APPROVED'),
  rejected_reason: z.string().default('NONE'),
  parameter_format: z.enum(['NAMED', 'POSITIONAL']).default('NAMED'),
  components: z.array(templateComponentSchema),
});

/** `webhookStatus` is the product's HTTP status, or null when no callback URL is set. */
const deliverySchema = z.object({ webhookStatus: z.number().nullable() });

function defineContract<Shape extends z.ZodRawShape, ResponseSchema extends z.ZodType>(
  name: string,
  optionsShape: Shape,
  responseSchema: ResponseSchema,
): CallableContract<z.ZodObject<Shape>, ResponseSchema> {
  return { name, requestSchema: z.object(optionsShape), responseSchema };
}

const settingsShape = accountSettingsSchema.partial().shape;
const webhookShape = { callbackUrl: z.url(), verifyToken: z.string() };

export const registerAccountContract = defineContract(
  'registerAccount',
  { ...settingsShape, callbackUrl: z.url().optional() },
  accountSchema,
);

/** Operations on one account, at `POST /control/{name}/{accountId}`. */
export const accountContracts = {
  updateAccount: defineContract('updateAccount', settingsShape, accountSchema),
  verifyWebhook: defineContract(
    'verifyWebhook',
    webhookShape,
    z.object({ isVerified: z.boolean() }),
  ),
  sendAsCustomer: defineContract(
    'sendAsCustomer',
    {
      /** The number, with or without "+". Null for a customer who shows only `userId`. */
      from: z.string().nullable(),
      userId: z.string().optional(),
      profileName: z.string().optional(),
      sentAt: z.number().optional(),
      /** Repeat an id to deliver the same message again. */
      providerMessageId: z.string().optional(),
      /** The text, or the caption of `file`. */
      text: z.string().optional(),
      file: fileSchema.optional(),
      location: z
        .object({
          latitude: z.number(),
          longitude: z.number(),
          name: z.string().optional(),
          address: z.string().optional(),
        })
        .optional(),
      /** An empty `emoji` removes the reaction. */
      reaction: z.object({ providerMessageId: z.string(), emoji: z.string() }).optional(),
      quotedProviderMessageId: z.string().optional(),
      /** Any other content in WhatsApp's own form, such as `{ type: 'order', order: {…} }`. */
      rawContent: z.looseObject({ type: z.string() }).optional(),
    },
    deliverySchema.extend({ providerMessageId: z.string() }),
  ),
  listMessages: defineContract('listMessages', {}, z.array(chatMessageSchema)),
  getFile: defineContract('getFile', { mediaId: z.string() }, fileSchema),
  emitStatus: defineContract(
    'emitStatus',
    { providerMessageId: z.string(), status: statusSchema, errorCode: z.number().optional() },
    deliverySchema,
  ),
  injectFault: defineContract('injectFault', faultSchema.shape, emptySchema),
  addTemplate: defineContract(
    'addTemplate',
    templateSchema.omit({ id: true }).shape,
    templateSchema,
  ),
  listTemplates: defineContract('listTemplates', {}, z.array(templateSchema)),
  reviewTemplate: defineContract(
    'reviewTemplate',
    {
      name: z.string(),
      event: z.enum(['APPROVED', 'REJECTED', 'PAUSED', 'DISABLED', 'DELETED']),
      reason: z.string().default('NONE'),
      explanation: z.string().optional(),
      /** False loses the webhook, so that only a poll shows the result. */
      sendsWebhook: z.boolean().default(true),
    },
    deliverySchema,
  ),
};

export type ControlOptions<Name extends keyof typeof accountContracts> = z.output<
  (typeof accountContracts)[Name]['requestSchema']
>;
export type WhatsappAccount = z.infer<typeof accountSchema>;
export type WhatsappAccountSettings = z.infer<typeof accountSettingsSchema>;
export type ChatMessage = z.infer<typeof chatMessageSchema>;
export type Fault = z.infer<typeof faultSchema>;
export type ProviderTemplate = z.infer<typeof templateSchema>;
export type WebhookDelivery = z.infer<typeof deliverySchema>;
