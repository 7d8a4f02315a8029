import { inviteSchema, type Invite } from '@/domain/models/invite';
import { INVITES_PATH } from '@/domain/paths';
import type { CollectionReference, Query } from 'firebase-admin/firestore';

import { getCollection } from '../core/documents';

export function getInvites(): CollectionReference<Invite> {
  return getCollection(INVITES_PATH, inviteSchema);
}

export function queryWorkspaceInvites(workspaceId: string): Query<Invite> {
  return getInvites().where('workspaceId', '==', workspaceId);
}
