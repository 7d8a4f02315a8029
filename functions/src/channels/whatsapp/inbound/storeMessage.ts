import { getAttachmentKind, type Attachment } from '@/domain/models/attachment';
import type { Message } from '@/domain/models/message';
import { createSnippet } from '@/domain/rules/conversationSummary';

import { findProviderMessage } from './findProviderMessage';
import { linkChangedSender } from './linkChangedSender';
import { createMessageEvent } from '../../../routing/messageEvent';
import { getReceiptId } from '../../../routing/receipts';
import { routeInboundEvent } from '../../../routing/routeInboundEvent';
import { addDownloadJob } from '../media/downloadJobs';
import type { MessageEvent } from '../parser/webhookEvents';

async function resolveQuote(
  workspaceId: string,
  { quotedProviderMessageId, referralText }: MessageEvent,
): Promise<Message['quotedMessage']> {
  if (referralText !== null) {
    return { id: null, snippet: createSnippet(referralText) };
  }
  if (quotedProviderMessageId === null) {
    return null;
  }
  const quoted = (await findProviderMessage(workspaceId, quotedProviderMessageId))?.message.data;
  if (quoted === undefined) {
    return { id: null, snippet: null };
  }
  const snippet = createSnippet(quoted.body || (quoted.attachments[0]?.fileName ?? ''));
  return { id: quoted.id, snippet: snippet || null };
}

function listAttachments({ media, providerMessageId }: MessageEvent): Attachment[] {
  if (media === null) {
    return [];
  }
  return [
    {
      id: getReceiptId('whatsapp', providerMessageId),
      kind: getAttachmentKind(media.mimeType),
      fileName: media.fileName,
      mimeType: media.mimeType,
      sizeBytes: null,
      state: 'downloading',
      thumbnail: null,
    },
  ];
}

export async function storeMessage(workspaceId: string, event: MessageEvent): Promise<void> {
  const { providerMessageId, sender, sentAt, isCustomerRequest, body, content, media } = event;
  const quotedMessage = await resolveQuote(workspaceId, event);
  const attachments = listAttachments(event);
  const { contactId } = await routeInboundEvent(
    workspaceId,
    createMessageEvent({
      providerId: providerMessageId,
      sender,
      sentAt,
      isCustomerRequest,
      fields: { body, content, quotedMessage, providerMessageId, attachments },
      addWrites:
        media === null
          ? undefined
          : (batch, message) => addDownloadJob(batch, message, media.mediaId),
    }),
  );
  if (event.changedSender !== null) {
    await linkChangedSender(workspaceId, contactId, event.changedSender);
  }
}
