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
import { parseMessage } from './parseMessage';
import { profileSchema } from './parseSender';
import { parseStatus } from './parseStatus';
import type { WebhookEvent } from './webhookEvents';

const changeSchema = z.object({ field: optionalTextField, value: recordField });

const envelopeSchema = z.object({
  entry: createListField(
    z.object({ id: optionalTextField, changes: createListField(changeSchema) }),
  ),
});

const messagesValueSchema = z.object({
  metadata: createOptionalField(z.object({ phone_number_id: textField })),
  contacts: createListField(profileSchema),
  messages: createListField(recordField),
  statuses: createListField(recordField),
  errors: createListField(z.object({ code: z.number() })),
});

const templateValueSchema = z.object({
  event: optionalTextField,
  message_template_id: textField,
  message_template_name: optionalTextField,
  rejection_info: createOptionalField(
    z
      .object({ reason: textField, recommendation: optionalTextField })
      .transform(({ reason, recommendation }) => joinLines([reason, recommendation])),
  ),
});

function parseMessagesChange(changeValue: object, receivedAt: number): WebhookEvent[] {
  const { metadata, contacts, messages, statuses, errors } = messagesValueSchema.parse(changeValue);
  const phoneNumberId = metadata?.phone_number_id ?? null;
  const context = { phoneNumberId, profiles: contacts, receivedAt };
  const events = [
    ...messages.map((item) => parseMessage(item, context)),
    ...statuses.map((item) => parseStatus(item, context)),
  ];
  const errorCodes = errors.map((error) => error.code).join(', ');
  return events.length > 0
    ? events
    : [{ type: 'unusable', reason: `Change without items, with error codes [${errorCodes}]` }];
}

function parseChange(
  { field, value }: z.infer<typeof changeSchema>,
  accountId: string | null,
  receivedAt: number,
): WebhookEvent[] {
  if (field === 'messages') {
    return parseMessagesChange(value, receivedAt);
  }
  const { data: template } = templateValueSchema.safeParse(value);
  if (template === undefined) {
    return [{ type: 'unusable', reason: `Change of the unhandled field ${field}` }];
  }
  return [
    {
      type: 'template',
      accountId,
      providerTemplateId: template.message_template_id,
      providerTemplateName: template.message_template_name,
      eventName: template.event,
      rejectionReason: template.rejection_info,
    },
  ];
}

/** Turns a webhook's body into one event per item. It never throws, and returns at least one event. */
export function parseWebhook(body: string, receivedAt: number): WebhookEvent[] {
  const entries = envelopeSchema.safeParse(parseJson(body)).data?.entry ?? [];
  const events = entries.flatMap((entry) =>
    entry.changes.flatMap((change) => parseChange(change, entry.id, receivedAt)),
  );
  return events.length > 0 ? events : [{ type: 'unusable', reason: 'Body without entry.changes' }];
}
