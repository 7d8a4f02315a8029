import type { Attachment } from '@/domain/models/attachment';
import pLimit from 'p-limit';

import { applyReport } from './applyReport';
import { routeEmail } from './routeEmail';
import { attachmentStore } from '../../../attachments/firestoreAttachmentStore';
import { getReceiptId } from '../../../routing/receipts';
import { findAttemptKey } from '../messageIds';
import type { ParsedEmail } from '../parsing/parsedEmail';

/** Shared by all mailboxes of the process: each save holds a copy of its file's chunks. */
const limitFileSaves = pLimit(8);

/** The ids derive from the mail, so importing it again stores no second copy. */
function saveFiles(workspaceId: string, email: ParsedEmail): Promise<Attachment[]> {
  const messageId = getReceiptId('email', email.fingerprint);
  return Promise.all(
    email.files.map((file, index) =>
      limitFileSaves(() =>
        attachmentStore.saveFile(workspaceId, { ...file, id: `${messageId}-${index}`, messageId }),
      ),
    ),
  );
}

/** Idempotent. A report changes the status of a reply; any other mail joins a conversation. */
export async function storeEmail(
  workspaceId: string,
  shopAddress: string,
  email: ParsedEmail,
): Promise<void> {
  if (email.report !== null) {
    await applyReport(workspaceId, email, email.report);
    return;
  }
  const { messageId, subject, noticeType } = email;
  const isOwnMail =
    email.fromAddress === shopAddress && findAttemptKey(workspaceId, messageId ?? '') !== null;
  if (isOwnMail) {
    return;
  }
  const isAutoReply = email.eventType === 'auto_reply';
  const messageIds = messageId === null ? email.references : [...email.references, messageId];
  await routeEmail(workspaceId, email, {
    sender: { address: email.contactAddress, profileName: email.contactName, isVerified: true },
    isCustomerRequest: !isAutoReply,
    emailThread: isAutoReply ? undefined : { subject, messageIds },
    fields: {
      subject: subject || null,
      body: email.text,
      quoteStartIndex: email.quoteStartIndex,
      attachments: await saveFiles(workspaceId, email),
      content: noticeType && { type: 'notice', noticeType },
      isAutoReply,
      providerMessageId: messageId,
    },
  });
}
