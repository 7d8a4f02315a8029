import { readWorkspaceContent, type InboxPage } from '@/services/cache/inbox';

import { useCacheQuery } from '../useCacheQuery';

export function useWorkspaceContent(): InboxPage['workspaceContent'] {
  const { data } = useCacheQuery({
    queryKey: ['workspaceContent'],
    tables: ['conversations', 'contacts'],
    read: readWorkspaceContent,
  });
  return data ?? 'unknown';
}
