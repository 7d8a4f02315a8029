import { subDays } from 'date-fns/subDays';
import type { z } from 'zod';

import { CONTACT_PURGE_DELAY_DAYS } from '@/domain/models/contact';
import { AGENTS_PATH, getWorkspacePath } from '@/domain/paths';

import { prefetchInbox } from './prefetchInbox';
import { createContactStream, createConversationStream } from './streams';
import { consumeListener, parseDocuments, runWithRetry, type SyncContext } from './syncContext';
import { backfillAll, loadFirstPage, watchStream, type SyncStream } from './syncStream';
import type { CollectionSource, SyncedDocument } from '../api/documentApi';
import { clearTables, type Table } from '../cache/cache';
import {
  CACHED_CHANNELS,
  CACHED_TEAM,
  CACHED_TEMPLATES,
  writeCachedDocument,
} from '../cache/documents';
import { CONVERSATION_STREAM_KEY, readSyncState } from '../cache/syncStates';

const STREAM_TABLES: Table[] = ['sync_states', 'contacts', 'conversations', 'entries'];

function watchWholeCollection<T>(
  context: SyncContext,
  source: CollectionSource,
  cachedList: { name: string; schema: z.ZodArray<z.ZodType<T>> },
): Promise<void> {
  return runWithRetry(context, `watch ${cachedList.name}`, () =>
    consumeListener<SyncedDocument[]>(
      context.signal,
      (observer) => context.documents.watchCollection(source, observer),
      (documents) => {
        const items = parseDocuments(cachedList.schema.element, documents).map(({ data }) => data);
        return writeCachedDocument(context.cache, cachedList, items);
      },
    ),
  );
}

/** A device that was away for the whole purge period has missed deletions, and starts again. */
async function resetExpiredStreams(context: SyncContext, workspaceId: string): Promise<void> {
  const state = await context.cache.read((database) =>
    readSyncState(database, CONVERSATION_STREAM_KEY),
  );
  if (
    state === null ||
    state.lastSyncedAt > subDays(Date.now(), CONTACT_PURGE_DELAY_DAYS).getTime()
  ) {
    return;
  }
  // The cached data stays readable until the server proves reachable.
  await context.documents.fetchDocument(getWorkspacePath(workspaceId));
  if (!context.signal.aborted) {
    await clearTables(context.cache, STREAM_TABLES);
  }
}

async function syncList(context: SyncContext, stream: SyncStream): Promise<void> {
  await loadFirstPage(context, stream);
  await Promise.all([watchStream(context, stream), backfillAll(context, stream)]);
}

/** Keeps the cache of everything that the lists show up to date, until the context aborts. */
export async function syncWorkspace(context: SyncContext, workspaceId: string): Promise<void> {
  await runWithRetry(context, 'reset expired streams', () =>
    resetExpiredStreams(context, workspaceId),
  );
  const teamSource = { path: AGENTS_PATH, where: { field: 'workspaceId', equals: workspaceId } };
  await Promise.all([
    syncList(context, createConversationStream(workspaceId)),
    syncList(context, createContactStream(workspaceId)),
    watchWholeCollection(context, teamSource, CACHED_TEAM),
    watchWholeCollection(
      context,
      { path: getWorkspacePath(workspaceId, 'channels') },
      CACHED_CHANNELS,
    ),
    watchWholeCollection(
      context,
      { path: getWorkspacePath(workspaceId, 'templates') },
      CACHED_TEMPLATES,
    ),
    prefetchInbox(context),
  ]);
}
