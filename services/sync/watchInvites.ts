import { inviteSchema, type Invite } from '@/domain/models/invite';
import { INVITES_PATH } from '@/domain/paths';

import { consumeListener, parseDocuments, type SyncContext } from './syncContext';
import type { SyncedDocument } from '../api/documentApi';

/** Reports the unaccepted invites, newest first. Only admins may read them, so they are not cached. */
export function watchInvites(
  context: SyncContext,
  workspaceId: string,
  onInvites: (invites: Invite[]) => void,
): Promise<void> {
  const source = { path: INVITES_PATH, where: { field: 'workspaceId', equals: workspaceId } };
  return consumeListener<SyncedDocument[]>(
    context.signal,
    (observer) => context.documents.watchCollection(source, observer),
    (documents) => {
      const invites = parseDocuments(inviteSchema, documents)
        .map(({ data }) => data)
        .filter((invite) => invite.acceptedAt === null)
        .sort((first, second) => second.expiresAt - first.expiresAt);
      return Promise.resolve(onInvites(invites));
    },
  );
}
