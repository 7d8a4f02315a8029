import { callLogSchema } from '@/domain/models/callLog';
import { contactSchema } from '@/domain/models/contact';
import { conversationSchema } from '@/domain/models/conversation';
import { messageSchema } from '@/domain/models/message';
import { noteSchema } from '@/domain/models/note';
import { ENTRY_COLLECTION_NAMES, getEntriesPath, getWorkspacePath } from '@/domain/paths';

import { createDocumentWriter, type SyncStream } from './syncStream';
import { storeContacts } from '../cache/contacts';
import { storeConversations } from '../cache/conversations';
import { storeCallLogs, storeMessages, storeNotes } from '../cache/entries';
import {
  CONTACT_STREAM_KEY,
  CONVERSATION_STREAM_KEY,
  getEntryStreamKey,
} from '../cache/syncStates';

export const TIMELINE_PAGE_SIZE = 50;

export const ENTRY_STREAM_SETTINGS = {
  messages: {
    orderField: 'createdAt',
    storeDocuments: createDocumentWriter(messageSchema, storeMessages),
  },
  calls: {
    orderField: 'startedAt',
    storeDocuments: createDocumentWriter(callLogSchema, storeCallLogs),
  },
  notes: { orderField: 'createdAt', storeDocuments: createDocumentWriter(noteSchema, storeNotes) },
};

export function createConversationStream(workspaceId: string): SyncStream {
  return {
    key: CONVERSATION_STREAM_KEY,
    source: { path: getWorkspacePath(workspaceId, 'conversations') },
    orderField: 'lastMessageAt',
    pageSize: 200,
    // Storing a deletion cancels queued sends.
    tables: ['conversations', 'outbox'],
    storeDocuments: createDocumentWriter(conversationSchema, storeConversations),
  };
}

export function createContactStream(workspaceId: string): SyncStream {
  return {
    key: CONTACT_STREAM_KEY,
    source: { path: getWorkspacePath(workspaceId, 'contacts') },
    orderField: 'createdAt',
    pageSize: 500,
    tables: ['contacts'],
    storeDocuments: createDocumentWriter(contactSchema, storeContacts),
  };
}

/** A timeline is the messages, calls and notes of a conversation and of those merged into it. */
export function createTimelineStreams(
  workspaceId: string,
  conversationIds: string[],
): SyncStream[] {
  return conversationIds.flatMap((conversationId) =>
    ENTRY_COLLECTION_NAMES.map((collectionName) => ({
      key: getEntryStreamKey(conversationId, collectionName),
      source: { path: getEntriesPath(workspaceId, conversationId, collectionName) },
      pageSize: TIMELINE_PAGE_SIZE,
      tables: ['entries'],
      ...ENTRY_STREAM_SETTINGS[collectionName],
    })),
  );
}
