import { useCallback } from 'react';

import type { Contact } from '@/domain/models/contact';
import { loadMissingContact } from '@/services/sync/refreshContacts';
import type { SyncContext } from '@/services/sync/syncContext';

import { useContact } from './useContact';
import { useMember } from '../session/useMember';
import { useSyncTask } from '../useSyncTask';

export interface LoadedContact {
  contact: Contact | null;
  /** Why `contact` is null; null while it is still loading. */
  error: unknown;
  retry: () => void;
}

/** Like `useContact`, but fetches a contact that is not cached yet. */
export function useLoadedContact(contactId: string): LoadedContact {
  const workspaceId = useMember().workspace.id;
  const contactQuery = useContact(contactId);
  const loadTask = useSyncTask(
    useCallback(
      (context: SyncContext) => loadMissingContact(context, workspaceId, contactId),
      [workspaceId, contactId],
    ),
  );

  return {
    contact: contactQuery.data ?? null,
    error: contactQuery.isSuccess ? loadTask.error : contactQuery.error,
    retry() {
      void contactQuery.refetch();
      loadTask.restart();
    },
  };
}
