import {
  inviteAgentContract,
  resendInviteContract,
  revokeInviteContract,
} from '@/domain/callables/team';
import { AppError } from '@/domain/errors';
import type { Invite } from '@/domain/models/invite';

import { getInvites } from './inviteDocuments';
import { issueInvite } from './issueInvite';
import { requireTeamDocument } from './teamDocuments';
import { requireAdmin } from '../core/authorization';
import { defineCallable } from '../core/defineCallable';
import { retryOnConflict, type StoredDocument } from '../core/documents';

async function requireUnacceptedInvite(
  workspaceId: string,
  inviteId: string,
): Promise<StoredDocument<Invite>> {
  const invite = await requireTeamDocument(workspaceId, getInvites().doc(inviteId));
  if (invite.data.acceptedAt !== null) {
    throw new AppError('invite_used', `Invite ${inviteId} is already accepted`);
  }
  return invite;
}

export const inviteAgent = defineCallable({
  contract: inviteAgentContract,
  authorize: requireAdmin,
  handle: issueInvite,
});

export const resendInvite = defineCallable({
  contract: resendInviteContract,
  authorize: requireAdmin,
  handle: async (admin, { inviteId }) => {
    const invite = await requireUnacceptedInvite(admin.workspace.id, inviteId);
    return issueInvite(admin, invite.data);
  },
});

export const revokeInvite = defineCallable({
  contract: revokeInviteContract,
  authorize: requireAdmin,
  handle: ({ workspace }, { inviteId }) =>
    retryOnConflict(async () => {
      const { reference, updateTime } = await requireUnacceptedInvite(workspace.id, inviteId);
      await reference.delete({ lastUpdateTime: updateTime });
      return {};
    }),
});
