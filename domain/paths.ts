/** Firestore paths, shared by the app and the functions. */

export const AGENTS_PATH = 'agents';
export const INVITES_PATH = 'invites';
export const PHONE_NUMBERS_PATH = 'phoneNumbers';
export const WORKSPACES_PATH = 'workspaces';

export const ENTRY_COLLECTION_NAMES = ['messages', 'calls', 'notes'] as const;

export type EntryCollectionName = (typeof ENTRY_COLLECTION_NAMES)[number];

export function getAgentPath(agentId: string): string {
  return `${AGENTS_PATH}/${agentId}`;
}

/** The path of the workspace document, or of `segments` beneath it. */
export function getWorkspacePath(workspaceId: string, ...segments: string[]): string {
  return [WORKSPACES_PATH, workspaceId, ...segments].join('/');
}

export function getEntriesPath(
  workspaceId: string,
  conversationId: string,
  collectionName: EntryCollectionName,
): string {
  return getWorkspacePath(workspaceId, 'conversations', conversationId, collectionName);
}
