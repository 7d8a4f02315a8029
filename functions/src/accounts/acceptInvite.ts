import { acceptInviteContract } from '@/domain/callables/accounts';
import { AppError } from '@/domain/errors';
import { isInviteExpired, type Invite } from '@/domain/models/invite';

import { addMembership, requireEmail } from './addMembership';
import { requireUser, type User } from '../core/authorization';
import { getAgents } from '../core/collections';
import { defineCallable } from '../core/defineCallable';
import {
  addGuardedUpdate,
  findDocument,
  retryOnConflict,
  toStoredDocument,
  type StoredDocument,
} from '../core/documents';
import { firestore } from '../core/firebaseAdmin';
import { hashKey } from '../core/hashKey';
import { getInvites } from '../team/inviteDocuments';

async function requireUserInvite(user: User, code: string): Promise<StoredDocument<Invite>> {
  const [snapshot] = (await getInvites().where('codeHash', '==', hashKey(code)).get()).docs;
  const invite = snapshot && toStoredDocument(snapshot);
  if (!invite) {
    throw new AppError('invite_unknown', 'No invite has this code');
  }
  if (invite.data.email !== requireEmail(user)) {
    throw new AppError('invite_email_mismatch', `The invite is not addressed to user ${user.uid}`);
  }
  return invite;
}

export const acceptInvite = defineCallable({
  contract: acceptInviteContract,
  authorize: requireUser,
  handle: (user, { code, displayName, locale }) =>
    retryOnConflict(async () => {
      const invite = await requireUserInvite(user, code);
      const { id, workspaceId, role, acceptedAt } = invite.data;
      if (acceptedAt !== null) {
        const agent = (await findDocument(getAgents().doc(user.uid)))?.data;
        if (agent?.active && agent.workspaceId === workspaceId) {
          return {};
        }
        throw new AppError('invite_used', `Invite ${id} is already accepted`);
      }
      if (isInviteExpired(invite.data, Date.now())) {
        throw new AppError('invite_expired', `Invite ${id} is past its expiresAt`);
      }

      const batch = firestore.batch();
      addGuardedUpdate(batch, invite, { acceptedAt: Date.now() });
      await addMembership(batch, user, { workspaceId, role, displayName, locale });
      await batch.commit();
      return {};
    }),
});
