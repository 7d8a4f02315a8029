import type { ReactElement } from 'react';

import { useInboxPage } from '@/hooks/inbox/useInboxPage';
import { useWorkspaceSyncState } from '@/hooks/workspace/useWorkspaceSyncState';

import { ConversationList } from './ConversationList';
import { InboxEmptyState } from './InboxEmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { LoadError } from '../ui/LoadError';

export function InboxContent(): ReactElement {
  const { pageQuery, loadMoreRows } = useInboxPage();
  const syncState = useWorkspaceSyncState();

  if (pageQuery.isError) {
    return <LoadError error={pageQuery.error} onRetry={pageQuery.refetch} />;
  }
  if (pageQuery.isPending) {
    return <ListSkeleton />;
  }
  const { rows, missingContactIds, workspaceContent } = pageQuery.data;
  if (workspaceContent === 'unknown' || (rows.length === 0 && missingContactIds.length > 0)) {
    return syncState.error === null ? (
      <ListSkeleton />
    ) : (
      <LoadError error={syncState.error} onRetry={syncState.restart} />
    );
  }
  if (rows.length === 0) {
    return <InboxEmptyState hasConversations={workspaceContent === 'some'} />;
  }
  return <ConversationList rows={rows} onEndReached={loadMoreRows} />;
}
