import { AppError } from '@/domain/errors';
import type { Channel } from '@/domain/models/channel';
import type { TextChannelType } from '@/domain/models/common';
import type { Contact } from '@/domain/models/contact';
import type { Template } from '@/domain/models/template';

import { findSurvivingDocument } from '../conversations/conversationDocuments';
import { getChannels, getContacts, getTemplates } from '../core/collections';
import { findDocument, type StoredDocument } from '../core/documents';

interface SendDocumentIds {
  contactId: string;
  channelType: TextChannelType;
  templateId: string | undefined;
}

interface SendDocuments {
  contact: StoredDocument<Contact>;
  channel: Channel | null;
  template: Template | null;
}

/** Reads what the send rules need besides the conversation. */
export async function readSendDocuments(
  workspaceId: string,
  { contactId, channelType, templateId }: SendDocumentIds,
): Promise<SendDocuments> {
  const [contact, channel, template] = await Promise.all([
    findSurvivingDocument(getContacts(workspaceId), contactId),
    findDocument(getChannels(workspaceId).doc(channelType)),
    templateId === undefined ? null : findDocument(getTemplates(workspaceId).doc(templateId)),
  ]);
  if (contact === null) {
    throw new AppError('not_found', `Contact ${contactId} does not exist in ${workspaceId}`);
  }
  if (contact.data.deletedAt !== null) {
    throw new AppError('send_refused', `Contact ${contactId} is deleted`, {
      sendError: 'contact_deleted',
    });
  }
  return { contact, channel: channel?.data ?? null, template: template?.data ?? null };
}
