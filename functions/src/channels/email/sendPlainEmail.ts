import { randomUUID } from 'node:crypto';

import { findMailAccount } from './mailAccount';
import { composeEmail, type EmailDraft } from './outbound/composeEmail';
import { submitEmail } from './outbound/submitEmail';
import { getChannels } from '../../core/collections';
import { findDocument } from '../../core/documents';

/**
 * Sends a mail that belongs to no conversation. It may hold an invite code, so no copy goes to the
 * shared Sent mailbox. Returns false when the channel is not connected or the server did not take it.
 */
export async function sendPlainEmail(
  workspaceId: string,
  content: Pick<EmailDraft, 'to' | 'subject' | 'text'>,
): Promise<boolean> {
  const [channel, account] = await Promise.all([
    findDocument(getChannels(workspaceId).doc('email')),
    findMailAccount(workspaceId),
  ]);
  if (channel?.data.state !== 'connected' || account === null) {
    return false;
  }
  const email = await composeEmail(account, {
    ...content,
    attempt: { workspaceId, id: randomUUID(), attemptNumber: 1 },
    references: [],
    files: [],
    isAutomatic: true,
  });
  return (await submitEmail(account, email)).outcome === 'accepted';
}
