import type { Agent } from '@/domain/models/agent';
import { getWorkspacePath } from '@/domain/paths';

import type { DocumentApi, Observer } from './documentApi';

/** A presence document counts for this long after its last write, so one left behind expires. */
const PRESENCE_LIFETIME_MS = 20_000;
export const PRESENCE_REFRESH_INTERVAL_MS = 8000;

export interface Presence {
  agentId: string;
  expiresAt: number;
}

type PresenceOwner = Pick<Agent, 'id' | 'workspaceId'>;

export function publishPresence(
  documents: DocumentApi,
  owner: PresenceOwner,
  conversationId: string,
): Promise<void> {
  return documents.setDocument(getWorkspacePath(owner.workspaceId, 'presence', owner.id), {
    conversationId,
  });
}

export function deletePresence(documents: DocumentApi, owner: PresenceOwner): Promise<void> {
  return documents.deleteDocument(getWorkspacePath(owner.workspaceId, 'presence', owner.id));
}

export function watchPresence(
  documents: DocumentApi,
  workspaceId: string,
  conversationId: string,
  { onData, onError }: Observer<Presence[]>,
): () => void {
  const source = {
    path: getWorkspacePath(workspaceId, 'presence'),
    where: { field: 'conversationId', equals: conversationId },
  };
  return documents.watchCollection(source, {
    onData: (presenceDocuments) =>
      onData(
        presenceDocuments.map(({ id, updatedAt }) => ({
          agentId: id,
          expiresAt: updatedAt + PRESENCE_LIFETIME_MS,
        })),
      ),
    onError,
  });
}
