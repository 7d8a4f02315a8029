import { emailSettingsSchema } from '@/domain/models/emailSettings';

import type { MailAccount } from './mailAccount';
import type { InboxStatus } from './polling/fetchMail';
import { getMailboxReference, NO_FAILURES } from './polling/mailboxState';
import { getChannels } from '../../core/collections';
import { findDocument } from '../../core/documents';
import { firestore } from '../../core/firebaseAdmin';
import { addChannelSecret } from '../channelSecrets';
import { createCursor } from './polling/mailboxCursor';

/** Stores the channel as connected, with its secret and its cursor, in one commit. */
export async function saveMailAccount(
  workspaceId: string,
  account: MailAccount,
  inbox: InboxStatus,
): Promise<void> {
  const mailboxReference = getMailboxReference(workspaceId);
  const channelReference = getChannels(workspaceId).doc('email');
  const newCursor = createCursor(account, inbox);
  const [previousMailbox, previousChannel] = await Promise.all([
    findDocument(mailboxReference),
    findDocument(channelReference),
  ]);
  const previousCursor = previousMailbox?.data.cursor ?? newCursor;
  const isSameMailbox =
    previousChannel?.data.address === account.address ||
    previousCursor.uidScope === newCursor.uidScope;

  const batch = firestore.batch();
  batch.set(channelReference, {
    id: 'email',
    type: 'email',
    workspaceId,
    address: account.address,
    state: 'connected',
    lastError: null,
    emailSettings: emailSettingsSchema.parse(account),
  });
  addChannelSecret(batch, workspaceId, 'email', account);
  batch.set(mailboxReference, {
    workspaceId,
    // An edit keeps the cursor, so the mail that arrived while the settings were wrong is imported.
    cursor: isSameMailbox ? previousCursor : newCursor,
    lease: null,
    ...NO_FAILURES,
  });
  await batch.commit();
}
