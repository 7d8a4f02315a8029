import { readFile } from 'node:fs/promises';

import type { MessageContent } from '@/domain/models/message';
import { classifyErrorCode } from '@/functions/src/channels/whatsapp/graph/errorCodes';
import { joinLines, parseJson } from '@/functions/src/channels/whatsapp/parser/fields';
import type { NoticeType } from '@/functions/src/channels/whatsapp/parser/parseContent';
import { parseWebhook } from '@/functions/src/channels/whatsapp/parser/parseWebhook';
import type {
  WebhookEvent,
  WhatsappSender,
} from '@/functions/src/channels/whatsapp/parser/webhookEvents';

const NOTICE_TEXTS: Partial<Record<NoticeType, string>> = {
  order: 'Order',
  edited: 'Edited a message',
  revoked: 'Deleted a message',
  number_changed: 'Changed their number',
  form_response: 'Form response',
  unsupported: 'Unsupported message',
};

const EVENT_TYPES = {
  message: 'message',
  reaction: 'message',
  status: 'status',
  template: 'other',
  unusable: 'other',
} satisfies Record<WebhookEvent['type'], string>;

function describeContent(content: MessageContent): string {
  switch (content.type) {
    case 'location':
      return joinLines([
        content.name,
        content.address,
        `${content.latitude}, ${content.longitude}`,
      ]);
    case 'contact_card':
      return joinLines(
        content.cards.map(({ name, phones, emails }) => [name, ...phones, ...emails].join(', ')),
      );
    case 'notice':
      return NOTICE_TEXTS[content.noticeType] ?? content.noticeType;
  }
}

function describeEvent(event: WebhookEvent): string {
  switch (event.type) {
    case 'message':
      return (
        joinLines([event.content && describeContent(event.content), event.body]) ||
        (event.media?.fileName ?? '')
      );
    case 'reaction':
      return event.emoji || 'Removed a reaction';
    case 'status':
      return event.errorCode === null
        ? event.status
        : `${event.status}: ${classifyErrorCode(event.errorCode).error} (${event.errorCode})`;
    case 'template':
      return joinLines([event.providerTemplateName, event.eventName, event.rejectionReason]);
    case 'unusable':
      return event.reason;
  }
}

function getCustomer(event: WebhookEvent): WhatsappSender | null {
  if (event.type === 'status') {
    return event.recipient;
  }
  return 'sender' in event ? event.sender : null;
}

/** Parses a webhook body as the product does, and returns one record per item. */
export async function inspectWhatsappFile(filePath: string): Promise<object[]> {
  const body = await readFile(filePath, 'utf8');
  if (parseJson(body) === undefined) {
    throw new Error('The file is not valid JSON');
  }
  return parseWebhook(body, Date.now()).map((event) => ({
    filePath,
    eventType: EVENT_TYPES[event.type],
    contactAddress: getCustomer(event)?.address ?? null,
    providerUserId: getCustomer(event)?.providerUserId ?? null,
    text: describeEvent(event),
    attachmentCount: event.type === 'message' && event.media !== null ? 1 : 0,
  }));
}
