import pLimit from 'p-limit';
import type { z } from 'zod';

import { getErrorCode } from '@/domain/errors';
import { logError } from '@/lib/logError';
import { getBackoffMs, sleep } from '@/lib/timers';

import type { DocumentApi, Observer, SyncedDocument } from '../api/documentApi';
import type { Cache } from '../cache/cache';

export interface SyncContext {
  documents: DocumentApi;
  cache: Cache;
  /** Ends the work. Nothing is written to the cache after it aborts. */
  signal: AbortSignal;
  /** Told about each failure before it is retried. */
  onError?: (error: unknown) => void;
  /** Told, with each batch of a stream's listener, whether the server confirms it as current. */
  onSyncStatus?: (isUpToDate: boolean) => void;
}

/** Repeats `task` with backoff until it succeeds or the context aborts. */
export async function runWithRetry(
  context: SyncContext,
  taskName: string,
  task: () => Promise<unknown>,
): Promise<void> {
  for (let retryCount = 0; !context.signal.aborted; retryCount += 1) {
    try {
      await task();
      return;
    } catch (error) {
      if (context.signal.aborted) {
        return;
      }
      if (getErrorCode(error) === 'unexpected') {
        logError(`Sync task ${taskName} failed`, error);
      }
      context.onError?.(error);
      await sleep(getBackoffMs(retryCount), context.signal);
    }
  }
}

/**
 * Passes each value of a listener to `handleData`, one at a time. Resolves when `signal` aborts.
 * Rejects when the listener or `handleData` fails, and then handles no further value.
 */
export async function consumeListener<T>(
  signal: AbortSignal,
  subscribe: (observer: Observer<T>) => () => void,
  handleData: (data: T) => void | Promise<void>,
): Promise<void> {
  if (signal.aborted) {
    return;
  }
  const runInOrder = pLimit(1);
  let hasFailed = false;
  let unsubscribe: (() => void) | undefined;

  async function handleUnlessEnded(data: T): Promise<void> {
    if (signal.aborted || hasFailed) {
      return;
    }
    try {
      await handleData(data);
    } catch (error) {
      hasFailed = true;
      throw error;
    }
  }

  try {
    await new Promise<void>((resolve, reject) => {
      signal.addEventListener('abort', () => resolve());
      unsubscribe = subscribe({
        onData: (data) => void runInOrder(handleUnlessEnded, data).catch(reject),
        onError: reject,
      });
    });
  } finally {
    unsubscribe?.();
  }
}

/** Leaves out documents that do not match `schema`, so that one of them cannot stop a stream. */
export function parseDocuments<T>(
  schema: z.ZodType<T>,
  documents: SyncedDocument[],
): SyncedDocument<T>[] {
  return documents.flatMap((document) => {
    const result = schema.safeParse(document.data);
    if (!result.success) {
      logError(`Document ${document.id} does not match its schema`, result.error);
      return [];
    }
    return [{ ...document, data: result.data }];
  });
}
