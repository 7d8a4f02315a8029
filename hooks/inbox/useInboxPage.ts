import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback, useState } from 'react';

import { readInboxPage, type InboxPage } from '@/services/cache/inbox';
import { createContactStream } from '@/services/sync/streams';
import type { SyncContext } from '@/services/sync/syncContext';
import { refreshDocuments } from '@/services/sync/syncStream';
import { useInboxStore } from '@/stores/inboxStore';

import { useMember } from '../session/useMember';
import { useCacheQuery } from '../useCacheQuery';
import { useSyncTask } from '../useSyncTask';

const INBOX_PAGE_SIZE = 30;

export function useInboxPage(): { pageQuery: UseQueryResult<InboxPage>; loadMoreRows: () => void } {
  const { id: agentId, workspaceId } = useMember().agent;
  const filter = useInboxStore((state) => state.filter);
  const [paging, setPaging] = useState({ filter, rowLimit: INBOX_PAGE_SIZE });
  const rowLimit = paging.filter === filter ? paging.rowLimit : INBOX_PAGE_SIZE;

  const pageQuery = useCacheQuery({
    queryKey: ['inboxPage', agentId, filter, rowLimit],
    tables: ['conversations', 'contacts', 'drafts', 'outbox'],
    read: (database) => readInboxPage(database, filter, agentId, rowLimit),
    keepsPreviousData: true,
  });

  const missingContactIds = pageQuery.data?.missingContactIds;
  useSyncTask(
    useCallback(
      (context: SyncContext) =>
        refreshDocuments(context, createContactStream(workspaceId), missingContactIds ?? []),
      [workspaceId, missingContactIds],
    ),
  );

  function loadMoreRows(): void {
    if (pageQuery.data?.isFull && !pageQuery.isPlaceholderData) {
      setPaging({ filter, rowLimit: rowLimit + INBOX_PAGE_SIZE });
    }
  }

  return { pageQuery, loadMoreRows };
}
