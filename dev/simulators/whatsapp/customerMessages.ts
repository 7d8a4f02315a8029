import { getAttachmentKind } from '@/domain/models/attachment';

import { addFile, createProviderMessageId, type AccountState } from './accounts';
import type { ControlOptions, WebhookDelivery } from './controlContracts';
import { buildMessagesChange, deliverChange, formatTimestamp } from './webhooks';

type CustomerMessage = ControlOptions<'sendAsCustomer'>;

function buildContent(
  { text, file, location, reaction, rawContent }: CustomerMessage,
  mediaId: string | null,
): { type: string } & Record<string, unknown> {
  if (file !== undefined) {
    const type = file.fileName === undefined ? getAttachmentKind(file.mimeType) : 'document';
    const media = { id: mediaId, mime_type: file.mimeType, filename: file.fileName, caption: text };
    return { type, [type]: media };
  }
  if (location !== undefined) {
    return { type: 'location', location };
  }
  if (reaction !== undefined) {
    const { providerMessageId, emoji } = reaction;
    return { type: 'reaction', reaction: { message_id: providerMessageId, emoji } };
  }
  return rawContent ?? { type: 'text', text: { body: text } };
}

export async function sendAsCustomer(
  account: AccountState,
  options: CustomerMessage,
): Promise<WebhookDelivery & { providerMessageId: string }> {
  const { userId, file, quotedProviderMessageId } = options;
  const { providerMessageId = createProviderMessageId(), sentAt = Date.now() } = options;
  const waId = options.from?.replace('+', '');
  const addresses = [waId && `+${waId}`, userId].filter((address) => address !== undefined);
  const [customerAddress] = addresses;
  if (customerAddress === undefined) {
    throw new Error('A customer message needs from or userId');
  }
  for (const address of addresses) {
    const previousSentAt = account.lastCustomerMessageAt.get(address) ?? 0;
    account.lastCustomerMessageAt.set(address, Math.max(previousSentAt, sentAt));
  }

  const mediaId = file
    ? addFile(account, {
        mimeType: file.mimeType,
        fileName: file.fileName,
        bytes: Buffer.from(file.base64, 'base64'),
      })
    : null;
  const payload = {
    id: providerMessageId,
    from: waId,
    from_user_id: userId,
    timestamp: formatTimestamp(sentAt),
    ...(quotedProviderMessageId !== undefined && { context: { id: quotedProviderMessageId } }),
    ...buildContent(options, mediaId),
  };
  account.messages.set(providerMessageId, {
    providerMessageId,
    direction: 'inbound',
    customerAddress,
    type: payload.type,
    text: options.text ?? options.reaction?.emoji ?? options.location?.name ?? '',
    mediaId,
    status: null,
    createdAt: sentAt,
    payload,
  });

  const contacts = [{ profile: { name: options.profileName }, wa_id: waId, user_id: userId }];
  const change = buildMessagesChange(account, { contacts, messages: [payload] });
  return { providerMessageId, ...(await deliverChange(account, change)) };
}
