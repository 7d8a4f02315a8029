import { listTimelineConversationIds } from '@/domain/models/conversation';

import { runOnCacheChange } from './runOnCacheChange';
import { createTimelineStreams } from './streams';
import { runWithRetry, type SyncContext } from './syncContext';
import { refreshStream } from './syncStream';
import { markPrefetched, readPrefetchCandidates, type PrefetchCandidate } from '../cache/prefetch';

const PREFETCHED_CONVERSATION_COUNT = 30;

async function prefetchTimeline(context: SyncContext, candidate: PrefetchCandidate): Promise<void> {
  if (context.signal.aborted) {
    return;
  }
  const { conversation } = candidate;
  const streams = createTimelineStreams(
    conversation.workspaceId,
    listTimelineConversationIds(conversation),
  );
  await Promise.all(streams.map((stream) => refreshStream(context, stream)));
  if (!context.signal.aborted) {
    await context.cache.write([], (database) => markPrefetched(database, candidate));
  }
}

async function prefetchChangedConversations(context: SyncContext): Promise<void> {
  const candidates = await context.cache.read((database) =>
    readPrefetchCandidates(database, PREFETCHED_CONVERSATION_COUNT),
  );
  // One at a time, which leaves the connection and the database free for what the agent opens.
  for (const candidate of candidates) {
    await prefetchTimeline(context, candidate);
  }
}

/** Keeps the first open conversations readable offline, before anyone opens them. */
export function prefetchInbox(context: SyncContext): Promise<void> {
  return runOnCacheChange(context, 'conversations', () =>
    runWithRetry(context, 'prefetch inbox', () => prefetchChangedConversations(context)),
  );
}
