import { noteSchema, type Note } from '@/domain/models/note';
import { getEntriesPath } from '@/domain/paths';
import { getCollection } from '@/functions/src/core/documents';
import type { CollectionReference } from 'firebase-admin/firestore';

export function getNotes(workspaceId: string, conversationId: string): CollectionReference<Note> {
  return getCollection(getEntriesPath(workspaceId, conversationId, 'notes'), noteSchema);
}
