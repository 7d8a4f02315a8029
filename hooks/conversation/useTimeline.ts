import { useCallback, useMemo, useState } from 'react';

import { listTimelineConversationIds } from '@/domain/models/conversation';
import { readTimeline } from '@/services/cache/timeline';
import { createTimelineStreams, TIMELINE_PAGE_SIZE } from '@/services/sync/streams';
import { runWithRetry, type SyncContext } from '@/services/sync/syncContext';
import { backfillPage, watchStream } from '@/services/sync/syncStream';

import { createTimelineItems, type TimelineItem } from './timelineItems';
import type { ConversationDetails } from './useConversation';
import { useMember } from '../session/useMember';
import { useCacheQuery } from '../useCacheQuery';
import { useSyncTask } from '../useSyncTask';

export interface TimelineState {
  /** `reading` lasts for one SQLite query; `downloading` means that the timeline is not cached. */
  status: 'reading' | 'downloading' | 'ready';
  items: TimelineItem[];
  hasOlderItems: boolean;
  error: unknown;
  loadOlderItems: () => void;
  retryLoading: () => void;
}

/** The cached timeline. While it is mounted, it listens for changes and pages back on demand. */
export function useTimeline({ conversation, isNew }: ConversationDetails): TimelineState {
  const { agent } = useMember();
  const [entryLimit, setEntryLimit] = useState(TIMELINE_PAGE_SIZE);
  // A string, so that the listeners outlast changes to the conversation's other fields.
  const joinedIds = listTimelineConversationIds(conversation).join();
  const streams = useMemo(
    () => createTimelineStreams(agent.workspaceId, joinedIds.split(',')),
    [agent.workspaceId, joinedIds],
  );

  const timelineQuery = useCacheQuery({
    queryKey: ['timeline', joinedIds, entryLimit],
    tables: ['entries', 'outbox'],
    read: (database) => readTimeline(database, joinedIds.split(','), entryLimit),
    keepsPreviousData: true,
  });
  const timeline = timelineQuery.data;
  const isPageFull = timeline?.entries.length === entryLimit;
  const reachedBoundary = isPageFull || timelineQuery.isPlaceholderData ? null : timeline?.boundary;

  const syncState = useSyncTask(
    useCallback(
      (context: SyncContext) => Promise.all(streams.map((stream) => watchStream(context, stream))),
      [streams],
    ),
  );
  useSyncTask(
    useCallback(
      async (context: SyncContext) => {
        const stream = streams.find(({ key }) => key === reachedBoundary?.streamKey);
        if (stream !== undefined) {
          await runWithRetry(context, `page ${stream.key}`, () => backfillPage(context, stream));
        }
      },
      [streams, reachedBoundary],
    ),
  );

  const items = useMemo(
    () => (timeline ? createTimelineItems(timeline, agent) : []),
    [timeline, agent],
  );
  const cachedStatus = isNew || timeline?.isLoaded ? 'ready' : 'downloading';

  return {
    status: timelineQuery.isPending ? 'reading' : cachedStatus,
    items,
    hasOlderItems:
      isPageFull ||
      timelineQuery.isPlaceholderData ||
      Boolean(timeline?.boundary) ||
      cachedStatus === 'downloading',
    error: timelineQuery.error ?? syncState.error,
    loadOlderItems() {
      if (isPageFull) {
        setEntryLimit(entryLimit + TIMELINE_PAGE_SIZE);
      }
    },
    retryLoading() {
      syncState.restart();
      void timelineQuery.refetch();
    },
  };
}
