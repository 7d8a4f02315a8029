import { dequal } from 'dequal';
import { z } from 'zod';

import { consumeListener, parseDocuments, runWithRetry, type SyncContext } from './syncContext';
import type { ChangeBatch, CollectionSource, SyncedDocument } from '../api/documentApi';
import type { Table } from '../cache/cache';
import type { Database } from '../cache/database';
import { readSyncState, writeSyncState, type SyncState } from '../cache/syncStates';

/** A write's `updatedAt` is set shortly before it commits, so changes are read with an overlap. */
const CHANGE_OVERLAP_MS = 5000;

/**
 * A Firestore collection that is mirrored into SQLite. Paging caches it from newest to oldest, and
 * a listener on `updatedAt` keeps it current. Both cursors persist, so a restart reads only changes.
 */
export interface SyncStream {
  key: string;
  source: CollectionSource;
  orderField: string;
  pageSize: number;
  tables: Table[];
  storeDocuments: (database: Database, documents: SyncedDocument[]) => Promise<void>;
}

export function createDocumentWriter<T>(
  schema: z.ZodType<T>,
  store: (database: Database, documents: SyncedDocument<T>[]) => Promise<void>,
): SyncStream['storeDocuments'] {
  return (database, documents) => store(database, parseDocuments(schema, documents));
}

function getLatestUpdate(documents: SyncedDocument[], initialValue: number): number {
  return documents.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), initialValue);
}

function getBackfillCursor(
  stream: SyncStream,
  page: SyncedDocument[],
): SyncState['backfillCursor'] {
  const lastDocument = page[stream.pageSize - 1];
  return lastDocument === undefined
    ? null
    : { id: lastDocument.id, orderValue: z.number().parse(lastDocument.data[stream.orderField]) };
}

function readStreamState(context: SyncContext, stream: SyncStream): Promise<SyncState | null> {
  return context.cache.read((database) => readSyncState(database, stream.key));
}

/** Caches the page that follows `state`, and returns whether the stream has still older documents. */
async function cachePage(
  context: SyncContext,
  stream: SyncStream,
  state: SyncState | null,
): Promise<boolean> {
  const page = await context.documents.fetchPage(stream.source, {
    orderField: stream.orderField,
    after: state?.backfillCursor ?? null,
    pageSize: stream.pageSize,
  });
  if (context.signal.aborted) {
    return false;
  }

  const backfillCursor = getBackfillCursor(stream, page);
  // Whatever changes after the first page was read is newer than every document in that page.
  const initialState = { changeCursor: getLatestUpdate(page, 0), lastSyncedAt: Date.now() };
  await context.cache.write(stream.tables, async (database) => {
    await stream.storeDocuments(database, page);
    const currentState = await readSyncState(database, stream.key);
    // The prefetch and an open timeline page the same stream. Neither may move the cursor back.
    if (dequal(currentState?.backfillCursor, state?.backfillCursor)) {
      await writeSyncState(database, stream.key, {
        ...(currentState ?? initialState),
        backfillCursor,
      });
    }
  });
  return backfillCursor !== null;
}

/** Caches the next older page, and returns whether the stream has still older documents. */
export async function backfillPage(context: SyncContext, stream: SyncStream): Promise<boolean> {
  const state = await readStreamState(context, stream);
  if (state?.backfillCursor === null) {
    return false;
  }
  return cachePage(context, stream, state);
}

export function backfillAll(context: SyncContext, stream: SyncStream): Promise<void> {
  return runWithRetry(context, `backfill ${stream.key}`, async () => {
    let hasOlderDocuments = true;
    while (hasOlderDocuments) {
      hasOlderDocuments = await backfillPage(context, stream);
    }
  });
}

async function storeChanges(
  context: SyncContext,
  stream: SyncStream,
  { documents, isUpToDate }: ChangeBatch,
): Promise<void> {
  if (context.signal.aborted) {
    return;
  }
  await context.cache.write(documents.length > 0 ? stream.tables : [], async (database) => {
    await stream.storeDocuments(database, documents);
    const state = isUpToDate ? await readSyncState(database, stream.key) : null;
    if (state !== null) {
      const changeCursor = getLatestUpdate(documents, state.changeCursor);
      await writeSyncState(database, stream.key, {
        ...state,
        changeCursor,
        lastSyncedAt: Date.now(),
      });
    }
  });
}

async function readChangeStart(context: SyncContext, stream: SyncStream): Promise<number | null> {
  const state = await readStreamState(context, stream);
  return state && Math.max(0, state.changeCursor - CHANGE_OVERLAP_MS);
}

/** Brings the cached part of `stream` up to date once. */
export async function refreshStream(context: SyncContext, stream: SyncStream): Promise<void> {
  const since = await readChangeStart(context, stream);
  if (since === null) {
    await cachePage(context, stream, null);
    return;
  }
  const documents = await context.documents.fetchChanges(stream.source, since);
  await storeChanges(context, stream, { documents, isUpToDate: true });
}

/** Caches the newest page, unless the stream has been synced before. */
export function loadFirstPage(context: SyncContext, stream: SyncStream): Promise<void> {
  return runWithRetry(context, `load ${stream.key}`, async () => {
    if ((await readStreamState(context, stream)) === null) {
      await cachePage(context, stream, null);
    }
  });
}

/** Keeps the cached part of `stream` up to date until the context aborts. */
export async function watchStream(context: SyncContext, stream: SyncStream): Promise<void> {
  await loadFirstPage(context, stream);
  await runWithRetry(context, `watch ${stream.key}`, async () => {
    const since = (await readChangeStart(context, stream)) ?? 0;
    await consumeListener<ChangeBatch>(
      context.signal,
      (observer) => context.documents.watchChanges(stream.source, since, observer),
      (batch) => {
        context.onSyncStatus?.(batch.isUpToDate);
        return storeChanges(context, stream, batch);
      },
    );
  });
}

/** Caches single documents of `stream` ahead of its paging and its listener. */
export async function refreshDocuments(
  context: SyncContext,
  stream: SyncStream,
  ids: string[],
): Promise<void> {
  const results = await Promise.all(
    ids.map((id) => context.documents.fetchDocument(`${stream.source.path}/${id}`)),
  );
  const documents = results.filter((document) => document !== null);
  if (documents.length > 0) {
    await storeChanges(context, stream, { documents, isUpToDate: false });
  }
}
