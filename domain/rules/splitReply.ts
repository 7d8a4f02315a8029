import { countCharacters, getMaxBodyLength } from './sendValidation';
import type { TextChannelType } from '../models/common';
import type { Message } from '../models/message';

type ReplyPart = Pick<Message, 'body' | 'attachments'>;

/**
 * The messages that carry a reply. WhatsApp takes one file per message. The text is the first
 * file's caption where it fits, and otherwise a message of its own ahead of the files.
 */
export function splitReply(
  channel: TextChannelType,
  { body, attachments }: ReplyPart,
): ReplyPart[] {
  if (channel === 'email' || attachments.length === 0) {
    return [{ body, attachments }];
  }
  const isCaption = countCharacters(body) <= getMaxBodyLength(channel, attachments);
  const fileParts = attachments.map((attachment, index) => ({
    body: isCaption && index === 0 ? body : '',
    attachments: [attachment],
  }));
  return isCaption ? fileParts : [{ body, attachments: [] }, ...fileParts];
}
