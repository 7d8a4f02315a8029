import { z } from 'zod';

import { createListField, optionalTextField, textField } from './fields';
import type { ChangeContext } from './parseMessage';
import { parseSender } from './parseSender';
import type { WebhookEvent } from './webhookEvents';
import { parseCallbackData } from '../callbackData';

const statusSchema = z.object({
  id: textField,
  status: z.enum(['sent', 'delivered', 'read', 'played', 'failed']),
  recipient_id: optionalTextField,
  recipient_user_id: optionalTextField,
  biz_opaque_callback_data: optionalTextField,
  errors: createListField(z.object({ code: z.number() })),
});

export function parseStatus(item: unknown, context: ChangeContext): WebhookEvent {
  const { data: report } = statusSchema.safeParse(item);
  if (report === undefined) {
    return { type: 'unusable', reason: 'Status without id or with an unknown value' };
  }
  return {
    type: 'status',
    phoneNumberId: context.phoneNumberId,
    providerMessageId: report.id,
    recipient: parseSender([report.recipient_id, report.recipient_user_id], context.profiles),
    status: report.status === 'played' ? 'read' : report.status,
    errorCode: report.errors[0]?.code ?? null,
    attempt: parseCallbackData(report.biz_opaque_callback_data),
  };
}
