import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { readInboxPage, type InboxPage } from '@/services/cache/inbox';
import { useInboxStore } from '@/stores/inboxStore';

import { useMember } from '../session/useMember';
import { useCacheQuery } from '../useCacheQuery';

const INBOX_PAGE_SIZE = 30;

export function useInboxPage(): { pageQuery: UseQueryResult<InboxPage>; loadMoreRows: () => void } {
  const agentId = useMember().agent.id;
  const filter = useInboxStore((state) => state.filter);
  const [paging, setPaging] = useState({ filter, rowLimit: INBOX_PAGE_SIZE });
  const rowLimit = paging.filter === filter ? paging.rowLimit : INBOX_PAGE_SIZE;

  const pageQuery = useCacheQuery({
    queryKey: ['inboxPage', agentId, filter, rowLimit],
    tables: ['conversations', 'contacts', 'drafts', 'outbox'],
    read: (database) => readInboxPage(database, filter, agentId, rowLimit),
    keepsPreviousData: true,
  });

  function loadMoreRows(): void {
    if (pageQuery.data?.rows.length === rowLimit) {
      setPaging({ filter, rowLimit: rowLimit + INBOX_PAGE_SIZE });
    }
  }

  return { pageQuery, loadMoreRows };
}
