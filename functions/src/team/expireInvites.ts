import { isInviteExpired } from '@/domain/models/invite';
import { subDays } from 'date-fns/subDays';
import { onSchedule } from 'firebase-functions/scheduler';

import { getInvites } from './inviteDocuments';
import { commitGuardedUpdate, findDocument, retryOnConflict } from '../core/documents';
import { processEach } from '../core/processEach';

/** For this long after its expiry, an invite stays listed and can be sent again. */
const INVITE_RETENTION_DAYS = 30;
const CONCURRENCY = 10;

/** Reads the invite again, because an admin may have resent it since the query. */
async function expireInvite(inviteId: string, now: number): Promise<void> {
  const invite = await findDocument(getInvites().doc(inviteId));
  if (invite === null || !isInviteExpired(invite.data, now)) {
    return;
  }
  if (isInviteExpired(invite.data, subDays(now, INVITE_RETENTION_DAYS).getTime())) {
    await invite.reference.delete({ lastUpdateTime: invite.updateTime });
  } else if (invite.data.codeHash !== null) {
    await commitGuardedUpdate(invite, { codeHash: null });
  }
}

/** Erases the code hash of every expired invite, and deletes those past the retention period. */
export async function runInviteExpiry(now: number): Promise<void> {
  const invites = await getInvites().where('expiresAt', '<', now).get();
  await processEach(invites.docs, CONCURRENCY, ({ id }) =>
    retryOnConflict(() => expireInvite(id, now)),
  );
}

export const expireInvites = onSchedule('every 24 hours', () => runInviteExpiry(Date.now()));
