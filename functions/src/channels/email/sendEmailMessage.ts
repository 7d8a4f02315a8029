import type { Message } from '@/domain/models/message';

import { findMailAccount } from './mailAccount';
import { composeEmail } from './outbound/composeEmail';
import { saveSentCopy } from './outbound/saveSentCopy';
import { submitEmail } from './outbound/submitEmail';
import type { EmailFile } from './parsing/parsedEmail';
import { attachmentStore } from '../../attachments/firestoreAttachmentStore';
import type { ChannelSender } from '../../messages/channelSender';

function readFiles({ workspaceId, attachments }: Message): Promise<EmailFile[]> {
  return Promise.all(
    attachments.map(async ({ id, fileName, mimeType }) => ({
      fileName,
      mimeType,
      bytes: await attachmentStore.readBytes(workspaceId, id, 'original'),
    })),
  );
}

export const sendEmailMessage: ChannelSender = async ({ message, identity }) => {
  const [account, files] = await Promise.all([
    findMailAccount(message.workspaceId),
    readFiles(message),
  ]);
  if (account === null) {
    return { outcome: 'failed', error: 'channel_unavailable' };
  }
  const email = await composeEmail(account, {
    attempt: message,
    to: identity.address,
    subject: message.subject ?? '',
    text: message.body,
    references: message.emailReferences,
    files,
    isAutomatic: false,
  });
  const result = await submitEmail(account, email);
  if (result.outcome === 'accepted') {
    await saveSentCopy(account, email);
  }
  return result;
};
