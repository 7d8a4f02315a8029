import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { readRecentCalls, type CallFilter, type RecentCall } from '@/services/cache/calls';
import { CALL_PAGE_SIZE, createCallStream } from '@/services/sync/callStream';
import { backfillPage } from '@/services/sync/syncStream';

import { useCallSync } from './useCallSync';
import { useMember } from '../session/useMember';
import { useCacheQuery } from '../useCacheQuery';
import { useServices } from '../useServices';

export interface RecentCalls {
  /** Null until the first page is cached. */
  calls: RecentCall[] | null;
  error: unknown;
  retry: () => void;
  hasOlderCalls: boolean;
  isLoadingOlderCalls: boolean;
  loadOlderCalls: () => void;
}

export function useRecentCalls(filter: CallFilter): RecentCalls {
  const { cache, documents } = useServices();
  const workspaceId = useMember().workspace.id;
  const syncState = useCallSync();
  const [limit, setLimit] = useState(CALL_PAGE_SIZE);
  const backfillController = useRef<AbortController>(null);
  const pageQuery = useCacheQuery({
    queryKey: ['recentCalls', filter, limit],
    tables: ['entries', 'conversations', 'contacts'],
    read: (database) => readRecentCalls(database, filter, limit),
    keepsPreviousData: true,
  });
  const olderCallSource = pageQuery.data?.olderCallSource ?? null;

  const olderCallsMutation = useMutation({
    async mutationFn() {
      if (olderCallSource === 'server') {
        backfillController.current = new AbortController();
        const { signal } = backfillController.current;
        await backfillPage({ cache, documents, signal }, createCallStream(workspaceId));
      }
      setLimit(limit + CALL_PAGE_SIZE);
    },
  });

  useEffect(() => () => backfillController.current?.abort(), []);

  return {
    calls: pageQuery.data?.calls ?? null,
    error: pageQuery.error ?? (pageQuery.isPending ? null : syncState.error),
    retry() {
      syncState.restart();
      void pageQuery.refetch();
    },
    hasOlderCalls: olderCallSource !== null,
    isLoadingOlderCalls: olderCallsMutation.isPending,
    loadOlderCalls: olderCallsMutation.mutate,
  };
}
