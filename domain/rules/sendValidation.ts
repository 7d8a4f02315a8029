import { findLimitViolation, getWhatsappMediaType, MAX_ATTACHMENT_COUNT } from './attachmentLimits';
import { isSendableWhatsappTemplate, listMissingPlaceholders } from './placeholders';
import { hasRecipient } from './recipients';
import { isWhatsappWindowOpen } from './whatsappWindow';
import type { Attachment } from '../models/attachment';
import type { Channel } from '../models/channel';
import type { TextChannelType } from '../models/common';
import type { Contact } from '../models/contact';
import type { Conversation, Recipient } from '../models/conversation';
import type { MessageTemplate, SendError } from '../models/message';
import type { Template } from '../models/template';

export const MAX_BODY_LENGTH: Record<TextChannelType, number> = { whatsapp: 4096, email: 100_000 };
export const MAX_SUBJECT_LENGTH = 998;
const MAX_WHATSAPP_CAPTION_LENGTH = 1024;

export interface OutboundContent {
  recipient: Recipient;
  body: string;
  subject: string | null;
  attachments: Pick<Attachment, 'mimeType' | 'sizeBytes'>[];
  template: MessageTemplate | null;
}

export interface SendContext {
  contact: Pick<Contact, 'identities' | 'deletedAt'>;
  /** For a conversation that does not exist yet, the contact's previous one. */
  conversation: Pick<Conversation, 'lastInboundWhatsappAt'> | null;
  channel: Pick<Channel, 'state'> | null;
  /** The stored template that `OutboundContent.template` names. */
  template: Template | null;
  now: number;
}

/** Counts code points, so that an emoji outside the BMP is one character. */
export function countCharacters(text: string): number {
  return Array.from(text).length;
}

/** The text that one message can carry. A WhatsApp file takes a shorter caption, and audio none. */
export function getMaxBodyLength(
  channel: TextChannelType,
  attachments: OutboundContent['attachments'],
): number {
  const [file] = attachments;
  if (channel === 'email' || file === undefined) {
    return MAX_BODY_LENGTH[channel];
  }
  return getWhatsappMediaType(file.mimeType) === 'audio' ? 0 : MAX_WHATSAPP_CAPTION_LENGTH;
}

/** Checks the rules that depend only on the message itself. */
export function findContentError(content: OutboundContent): SendError | null {
  const { channel } = content.recipient;
  if (content.body.trim() === '' && content.attachments.length === 0) {
    return 'body_empty';
  }
  if (countCharacters(content.body) > getMaxBodyLength(channel, content.attachments)) {
    return 'body_too_long';
  }
  if (channel === 'email' && (content.subject ?? '').trim() === '') {
    return 'subject_required';
  }
  const violation = findLimitViolation(channel, content.attachments);
  if (
    violation?.type === 'file_type' ||
    content.attachments.length > MAX_ATTACHMENT_COUNT[channel]
  ) {
    return 'attachment_rejected';
  }
  return violation === null ? null : 'attachment_too_large';
}

function findWhatsappError(content: OutboundContent, context: SendContext): SendError | null {
  if (content.template === null) {
    const { address } = content.recipient;
    return isWhatsappWindowOpen(context.conversation, address, context.now)
      ? null
      : 'window_closed';
  }
  if (context.template === null || !isSendableWhatsappTemplate(context.template)) {
    return 'template_unavailable';
  }
  const missingNames = listMissingPlaceholders(context.template.body, content.template.parameters);
  return missingNames.length > 0 ? 'template_parameters_invalid' : null;
}

/** Checks the rules whose result can change while a message waits in the outbox. */
export function findContextError(content: OutboundContent, context: SendContext): SendError | null {
  if (context.contact.deletedAt !== null) {
    return 'contact_deleted';
  }
  if (!hasRecipient(context.contact, content.recipient)) {
    return 'recipient_unknown';
  }
  if (context.channel?.state !== 'connected') {
    return 'channel_unavailable';
  }
  return content.recipient.channel === 'whatsapp' ? findWhatsappError(content, context) : null;
}
