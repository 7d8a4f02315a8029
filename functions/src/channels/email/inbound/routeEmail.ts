import { createMessageEvent, type InboundMessage } from '../../../routing/messageEvent';
import { routeInboundEvent } from '../../../routing/routeInboundEvent';
import type { ParsedEmail } from '../parsing/parsedEmail';

type EmailEntry = Pick<InboundMessage, 'isCustomerRequest' | 'fields' | 'emailThread'> & {
  sender: Pick<InboundMessage['sender'], 'address' | 'profileName' | 'isVerified'>;
};

/** Stores `entry` as the one timeline entry of `email`. */
export async function routeEmail(
  workspaceId: string,
  email: ParsedEmail,
  entry: EmailEntry,
): Promise<void> {
  const event = createMessageEvent({
    ...entry,
    providerId: email.fingerprint,
    sender: { ...entry.sender, channel: 'email', providerUserId: null, providerAddress: null },
    // The Date header is the sender's claim, and often wrong.
    sentAt: email.receivedAt,
  });
  await routeInboundEvent(workspaceId, event);
}
