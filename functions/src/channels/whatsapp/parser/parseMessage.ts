import { secondsToMilliseconds } from 'date-fns/secondsToMilliseconds';
import { z } from 'zod';

import { createOptionalField, joinLines, optionalTextField, textField } from './fields';
import { parseContent } from './parseContent';
import { parseSender, type Profile } from './parseSender';
import type { WebhookEvent } from './webhookEvents';

const messageSchema = z.object({
  id: textField,
  type: optionalTextField,
  from: optionalTextField,
  from_user_id: optionalTextField,
  timestamp: createOptionalField(z.coerce.number().positive().transform(secondsToMilliseconds)),
  context: createOptionalField(
    z.object({
      id: optionalTextField,
      referred_product: createOptionalField(z.object({ product_retailer_id: textField })),
    }),
  ),
  referral: createOptionalField(z.object({ headline: optionalTextField, body: optionalTextField })),
  reaction: createOptionalField(z.object({ message_id: textField, emoji: optionalTextField })),
  edit: createOptionalField(z.object({ original_message_id: textField })),
  revoke: createOptionalField(z.object({ original_message_id: textField })),
  system: createOptionalField(
    z.object({
      wa_id: optionalTextField,
      new_wa_id: optionalTextField,
      user_id: optionalTextField,
      previous_user_id: optionalTextField,
    }),
  ),
});

/** What the items of one change have in common. */
export interface ChangeContext {
  phoneNumberId: string | null;
  profiles: Profile[];
  receivedAt: number;
}

function getReferralText({ referral, context }: z.infer<typeof messageSchema>): string | null {
  const advertisementText = referral === null ? '' : joinLines([referral.headline, referral.body]);
  return advertisementText || (context?.referred_product?.product_retailer_id ?? null);
}

export function parseMessage(
  item: Record<string, unknown>,
  { phoneNumberId, profiles, receivedAt }: ChangeContext,
): WebhookEvent {
  const { data: message } = messageSchema.safeParse(item);
  if (message === undefined) {
    return { type: 'unusable', reason: 'Message without id' };
  }
  const { reaction, system } = message;
  const senderIds = [message.from, message.from_user_id, system?.previous_user_id ?? null];
  const changedSender = system && parseSender([system.wa_id, system.new_wa_id, system.user_id], []);
  const sender = parseSender(senderIds, profiles) ?? changedSender;
  if (sender === null) {
    return { type: 'unusable', reason: 'Message without from or from_user_id' };
  }

  const sentAt = Math.min(message.timestamp ?? receivedAt, receivedAt);
  const event = { phoneNumberId, providerMessageId: message.id, sender, sentAt };
  if (reaction !== null) {
    const { message_id: targetProviderMessageId, emoji } = reaction;
    return { ...event, type: 'reaction', targetProviderMessageId, emoji: emoji ?? '' };
  }
  const changedMessageId = (message.edit ?? message.revoke)?.original_message_id;
  return {
    ...event,
    ...parseContent(item),
    type: 'message',
    isCustomerRequest: message.type !== 'system' && message.type !== 'revoke',
    quotedProviderMessageId: changedMessageId ?? message.context?.id ?? null,
    referralText: getReferralText(message),
    changedSender,
  };
}
