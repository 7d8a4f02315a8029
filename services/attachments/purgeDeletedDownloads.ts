import { z } from 'zod';

import { deleteUnusedDownloads } from './localFiles';
import { readCachedDocument, writeCachedDocument } from '../cache/documents';
import { countDeletedConversations } from '../cache/downloads';
import type { FilePort } from '../device/files/filePort';
import { runOnCacheChange } from '../sync/runOnCacheChange';
import { runWithRetry, type SyncContext } from '../sync/syncContext';

/** The number of deleted conversations at the last purge. It spares each app start a scan of all messages. */
const CACHED_PURGED_COUNT = { name: 'purgedConversationCount', schema: z.number() };

/** Deletes a conversation's downloads once its deletion is cached, until the context aborts. */
export function purgeDeletedDownloads(context: SyncContext, files: FilePort): Promise<void> {
  const { cache, signal } = context;

  return runWithRetry(context, 'purge deleted downloads', async () => {
    let purgedCount =
      (await cache.read((database) => readCachedDocument(database, CACHED_PURGED_COUNT))) ?? 0;

    await runOnCacheChange(context, 'conversations', async () => {
      const deletedCount = await cache.read(countDeletedConversations);
      if (deletedCount === purgedCount) {
        return;
      }
      await deleteUnusedDownloads({ files, cache });
      purgedCount = deletedCount;
      if (!signal.aborted) {
        await writeCachedDocument(cache, CACHED_PURGED_COUNT, purgedCount);
      }
    });
  });
}
